import { getDistanceM, getMetersPerLonDegree, METERS_PER_LAT_DEGREE } from '../../../mobile/domain/geo/distance'
import type { Ring } from '../../../mobile/domain/geo/Polygon'
import type { LandcoverKind } from '../../../mobile/domain/mapStyle/tileSchema'
import type { OsmData } from '../osm/OsmData'
import { createTagClassifier, type TagClassifier } from './createTagClassifier'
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

/** An area appears at the zoom where it covers a square of this many points a side. */
const MIN_VISIBLE_SIZE = 3

/** At Georgia's latitude. */
const METERS_PER_POINT_AT_ZOOM_0 = 58_000

const getRingAreaM2 = (ring: Ring): number => {
  let doubleArea = 0
  for (let index = 1; index < ring.length; index++) {
    doubleArea += (ring[index].lon - ring[index - 1].lon) * (ring[index].lat + ring[index - 1].lat)
  }
  return (Math.abs(doubleArea) / 2) * METERS_PER_LAT_DEGREE * getMetersPerLonDegree(ring[0].lat)
}

const getRingLengthM = (ring: Ring): number =>
  ring.reduce((sum, point, index) => sum + getDistanceM(ring[index - 1] ?? point, point), 0)

const sumOverRings = (rings: Ring[], measureRing: (ring: Ring) => number): number =>
  rings.reduce((sum, ring) => sum + measureRing(ring), 0)

export function* createAreaFeatures(osm: OsmData): Generator<TileFeature> {
  for (const { kind, rings } of readAreas(osm, SURFACES)) {
    const areaM2 = Math.round(sumOverRings(rings.outerRings, getRingAreaM2))
    if (areaM2 > 0) {
      // Water is measured by its width: simplified at a lower zoom, a river's banks would cross each other.
      const sizeM = kind === 'water' ? (4 * areaM2) / sumOverRings(rings.outerRings, getRingLengthM) : Math.sqrt(areaM2)
      const minZoom = Math.ceil(Math.log2((MIN_VISIBLE_SIZE * METERS_PER_POINT_AT_ZOOM_0) / sizeM))
      const layer = kind === 'water' ? 'water' : 'landcover'
      yield { layer, minZoom, areaM2, geometry: toMultiPolygon(rings), properties: { kind } }
    }
  }
  for (const { rings } of readAreas(osm, BUILDINGS)) {
    yield { layer: 'building', minZoom: BUILDING_MIN_ZOOM, geometry: toMultiPolygon(rings), properties: {} }
  }
}
