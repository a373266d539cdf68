// A road is a stretch between two junctions. Its two directions are edges: 2 * road along its points, and
// 2 * road + 1 against them. docs/map-packs.md describes each section.
import type { PackId } from '../mapPack/manifest'
import type { SectionLayout } from '../mapPack/sectionFormat'

export const ROUTING_FILE_NAMES: Record<PackId, string> = { base: 'routing.bin', streetNames: 'road-names.bin' }

/** Road coordinates are integers of this many units a degree. */
export const ROAD_COORDINATE_SCALE = 1e6
/** Consecutive roads are neighbours, so this many share one box of the R-tree. */
export const ROADS_PER_INDEX_ITEM = 4
export const NO_ELEVATION = -32768

export const ROAD_GEOMETRY_LAYOUT = {
  roadStartLats: Int32Array,
  roadStartLons: Int32Array,
  /** A road's range in `pointDeltas` ends where the next road's starts. */
  roadDeltaOffsets: Uint32Array,
  /** The latitude and longitude step to each point after a road's first. */
  pointDeltas: Int16Array,
  roadIndex: Uint8Array,
} satisfies SectionLayout

export const PROFILE_LAYOUT = {
  edgeProfileIndexes: Uint16Array,
  profileRoadClasses: Uint8Array,
  profileTrafficZones: Uint8Array,
  profileFlags: Uint16Array,
  profileLimitsKmh: Uint8Array,
  profileSpeedsKmh: Uint8Array,
  profileCostsPerM: Float64Array,
} satisfies SectionLayout

export const HIERARCHY_LAYOUT = {
  /** List 2 * vertex holds its arcs to vertices of higher rank, and list 2 * vertex + 1 its arcs from them. */
  arcListOffsets: Uint32Array,
  /** See arcEncoding.ts. */
  arcWords: Int32Array,
  /** The last vertices are copies of these edges, which a car is on while it is inside a via-way restriction. */
  copiedEdges: Uint32Array,
} satisfies SectionLayout

export const ANNOTATION_LAYOUT = {
  /** Empty in a pack without elevation. */
  edgeStartElevationsM: Int16Array,
  hazardEdges: Uint32Array,
  hazardOffsetsM: Float32Array,
  hazardTypes: Uint8Array,
  /** A camera's limit in km/h or a pass's height in metres; 0 when unknown. */
  hazardValues: Uint16Array,
  /** One record for each edge of each average-speed section. */
  averageSpeedEdges: Uint32Array,
  averageSpeedSectionIds: Uint16Array,
  averageSpeedStartOffsetsM: Float32Array,
  averageSpeedEndOffsetsM: Float32Array,
  averageSpeedLimitsKmh: Uint8Array,
  /** One record a lane, from left to right. */
  laneEdges: Uint32Array,
  laneMasks: Uint16Array,
} satisfies SectionLayout

/** Holds road numbers in the base pack and street names in the street-names pack. */
export const ROAD_NAME_LAYOUT = {
  /** Name 0 is empty. */
  roadNameIndexes: Uint16Array,
  /** A string table with one string for each name and language. */
  nameOffsets: Uint32Array,
  nameCodeUnits: Uint16Array,
} satisfies SectionLayout

const TERRITORY_LAYOUT = {
  countrySegments: Float64Array,
  countryIndex: Uint8Array,
  occupiedSegments: Float64Array,
  occupiedIndex: Uint8Array,
} satisfies SectionLayout

export const ROUTING_LAYOUT = {
  ...ROAD_GEOMETRY_LAYOUT,
  ...PROFILE_LAYOUT,
  ...HIERARCHY_LAYOUT,
  ...ANNOTATION_LAYOUT,
  ...ROAD_NAME_LAYOUT,
  ...TERRITORY_LAYOUT,
}
