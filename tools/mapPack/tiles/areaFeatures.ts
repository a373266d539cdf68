import type { Ring } from '../../../mobile/domain/geo/Polygon'
import type { LandcoverKind } from '../../../mobile/domain/mapStyle/tileSchema'
import type { AreaRings } from '../osm/assembleRings'
import type { OsmData } from '../osm/OsmData'
import type { OsmTags } from '../osm/OsmElement'
import { simplifyLine } from '../simplifyLine'
import { createTagClassifier, type TagClassifier } from './createTagClassifier'
import { getRingAreaM2, getRingLengthM } from './measureRing'
import { readAreas } from './osmShapes'
import { countPositions, type TileFeature, toMultiPolygon } from './TileFeature'

const SURFACES = createTagClassifier<LandcoverKind | 'water'>({
  water: ['natural=water', 'landuse=reservoir|basin', 'waterway=riverbank|dock'],
  wood: ['natural=wood', 'landuse=forest'],
  grass: ['natural=grassland|scrub|heath|wetland', 'landuse=grass|meadow|cemetery|orchard|vineyard'],
  park: ['leisure=park|garden|golf_course', 'landuse=recreation_ground|village_green'],
  pitch: ['leisure=pitch|stadium|playground'],
  farmland: ['landuse=farmland|allotments'],
  residential: ['landuse=residential|commercial|retail'],
  industrial: ['landuse=industrial|railway|quarry|garages', 'aeroway=aerodrome', 'amenity=parking'],
  sand: ['natural=beach|sand'],
  glacier: ['natural=glacier'],
})

const BUILDINGS: TagClassifier<'building'> = {
  keys: ['building'],
  findKind: ({ building, location }) => (building === 'no' || location === 'underground' ? undefined : 'building'),
}

const BUILDING_MIN_ZOOM = 14

/** An area appears at the zoom where it is this many points across. */
const MIN_WATER_SIZE_POINTS = 3
const MIN_LANDCOVER_SIZE_POINTS = 6

/** An outline is simplified by this part of the area's size, so that a lawn keeps its shape and a forest is cheap. */
const TOLERANCE_RATIO = 0.02
const MAX_TOLERANCES_M = { landcover: 30, water: 5 }

/** A driver finds the way by these, so they are never left out. */
const LANDMARK_KINDS: LandcoverKind[] = ['park', 'pitch']

/** A building with a name or a house number ranks like one of this many times its area. */
const DESTINATION_AREA_FACTOR = 8
const PRIORITIES_PER_DOUBLING = 8

/** At Georgia's latitude. */
const METERS_PER_POINT_AT_ZOOM_0 = 58_000

const sumOverRings = (rings: Ring[], measureRing: (ring: Ring) => number): number =>
  rings.reduce((sum, ring) => sum + measureRing(ring), 0)

const getMinZoom = (sizeM: number, minSizePoints: number): number =>
  Math.ceil(Math.log2((minSizePoints * METERS_PER_POINT_AT_ZOOM_0) / sizeM))

const getPriority = (areaM2: number): number => Math.round(PRIORITIES_PER_DOUBLING * Math.log2(1 + areaM2))

const simplifyRings = ({ outerRings, innerRings }: AreaRings, sizeM: number, maxToleranceM: number): AreaRings => {
  const toleranceM = Math.min(maxToleranceM, sizeM * TOLERANCE_RATIO)
  return {
    outerRings: outerRings.map((ring) => simplifyLine(ring, toleranceM)),
    innerRings: innerRings.map((ring) => simplifyLine(ring, toleranceM)),
  }
}

/** Water is measured by its width: simplified at a lower zoom, a river's banks would cross each other. */
const createWater = (rings: AreaRings, areaM2: number): TileFeature => {
  const widthM = (4 * areaM2) / sumOverRings(rings.outerRings, getRingLengthM)
  return {
    layer: 'water',
    minZoom: getMinZoom(widthM, MIN_WATER_SIZE_POINTS),
    areaM2,
    priority: getPriority(areaM2),
    geometry: toMultiPolygon(simplifyRings(rings, widthM, MAX_TOLERANCES_M.water)),
    properties: {},
  }
}

/** Ranks by the area for each position, so that one intricate forest cannot displace all other land cover. */
const createLandcover = (kind: LandcoverKind, rings: AreaRings, areaM2: number): TileFeature => {
  const sizeM = Math.sqrt(areaM2)
  const geometry = toMultiPolygon(simplifyRings(rings, sizeM, MAX_TOLERANCES_M.landcover))
  return {
    layer: 'landcover',
    minZoom: getMinZoom(sizeM, MIN_LANDCOVER_SIZE_POINTS),
    areaM2,
    priority: LANDMARK_KINDS.includes(kind) ? undefined : getPriority(areaM2 / countPositions(geometry)),
    geometry,
    properties: { kind },
  }
}

const createBuilding = (tags: OsmTags, rings: AreaRings): TileFeature => {
  const areaFactor = tags.name || tags['addr:housenumber'] ? DESTINATION_AREA_FACTOR : 1
  return {
    layer: 'building',
    minZoom: BUILDING_MIN_ZOOM,
    priority: getPriority(areaFactor * sumOverRings(rings.outerRings, getRingAreaM2)),
    geometry: toMultiPolygon(rings),
    properties: {},
  }
}

export function* createAreaFeatures(osm: OsmData): Generator<TileFeature> {
  for (const { kind, rings } of readAreas(osm, SURFACES)) {
    const areaM2 = Math.round(sumOverRings(rings.outerRings, getRingAreaM2))
    if (areaM2 > 0) {
      yield kind === 'water' ? createWater(rings, areaM2) : createLandcover(kind, rings, areaM2)
    }
  }
  for (const { tags, rings } of readAreas(osm, BUILDINGS)) {
    yield createBuilding(tags, rings)
  }
}
