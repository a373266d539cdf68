import type { Ring } from '../../../mobile/domain/geo/Polygon'
import type { LandcoverKind } from '../../../mobile/domain/mapStyle/tileSchema'
import type { AreaRings } from '../osm/assembleRings'
import type { OsmData } from '../osm/OsmData'
import { simplifyLine } from '../simplifyLine'
import { createTagClassifier, type TagClassifier } from './createTagClassifier'
import { getRingAreaM2, getRingLengthM } from './measureRing'
import { readAreas } from './osmShapes'
import { type TileFeature, toMultiPolygon } from './TileFeature'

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

/** Land cover is simplified by this part of its size, so that a lawn keeps its shape and a forest loses its fringe. */
const LANDCOVER_TOLERANCE_RATIO = 0.02
const MAX_LANDCOVER_TOLERANCE_M = 10

/** At Georgia's latitude. */
const METERS_PER_POINT_AT_ZOOM_0 = 58_000

const sumOverRings = (rings: Ring[], measureRing: (ring: Ring) => number): number =>
  rings.reduce((sum, ring) => sum + measureRing(ring), 0)

const getMinZoom = (sizeM: number, minSizePoints: number): number =>
  Math.ceil(Math.log2((minSizePoints * METERS_PER_POINT_AT_ZOOM_0) / sizeM))

/** Water is measured by its width: simplified at a lower zoom, a river's banks would cross each other. */
const createWater = (rings: AreaRings, areaM2: number): TileFeature => {
  const widthM = (4 * areaM2) / sumOverRings(rings.outerRings, getRingLengthM)
  const minZoom = getMinZoom(widthM, MIN_WATER_SIZE_POINTS)
  return { layer: 'water', minZoom, areaM2, geometry: toMultiPolygon(rings), properties: {} }
}

const createLandcover = (kind: LandcoverKind, rings: AreaRings, areaM2: number): TileFeature => {
  const sizeM = Math.sqrt(areaM2)
  const toleranceM = Math.min(MAX_LANDCOVER_TOLERANCE_M, sizeM * LANDCOVER_TOLERANCE_RATIO)
  const simplifyRing = (ring: Ring): Ring => simplifyLine(ring, toleranceM)
  const geometry = toMultiPolygon({
    outerRings: rings.outerRings.map(simplifyRing),
    innerRings: rings.innerRings.map(simplifyRing),
  })
  const minZoom = getMinZoom(sizeM, MIN_LANDCOVER_SIZE_POINTS)
  return { layer: 'landcover', minZoom, areaM2, geometry, properties: { kind } }
}

export function* createAreaFeatures(osm: OsmData): Generator<TileFeature> {
  for (const { kind, rings } of readAreas(osm, SURFACES)) {
    const areaM2 = Math.round(sumOverRings(rings.outerRings, getRingAreaM2))
    if (areaM2 > 0) {
      yield kind === 'water' ? createWater(rings, areaM2) : createLandcover(kind, rings, areaM2)
    }
  }
  for (const { rings } of readAreas(osm, BUILDINGS)) {
    yield { layer: 'building', minZoom: BUILDING_MIN_ZOOM, geometry: toMultiPolygon(rings), properties: {} }
  }
}
