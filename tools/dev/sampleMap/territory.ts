import polygonClipping, { type MultiPolygon, type Ring } from 'polygon-clipping'
import { toPosition } from '../../../mobile/domain/geo/mercator'
import { BOUNDARY_RELATION_IDS } from '../../mapPack/boundaries'
import { readGeorgiaOutline } from '../../mapPack/tiles/worldAtlas'
import { parsePoints, smoothLine } from './geometry'
import type { SampleOsm } from './SampleOsm'

const COAST = `43.385,40.01 43.32,40.22 43.25,40.27 43.145,40.34 43.16,40.43 43.09,40.6 43.08,40.82 42.99,40.96
  42.985,41.04 42.87,41.11 42.8,41.19 42.78,41.35 42.7,41.46 42.55,41.52 42.39,41.555 42.27,41.625 42.15,41.645
  42.07,41.705 41.99,41.752 41.9,41.765 41.82,41.768 41.72,41.72 41.678,41.682 41.658,41.655 41.66,41.635 41.63,41.595
  41.6,41.57 41.52,41.544`

const COASTAL_WATERS = '43.385,40.01 43.3,40.6 42.7,41.9 41.8,42 41.52,41.62 41.515,41.544 41.55,41.2 43.2,39.85'

// Coarse, and drawn past the national border, where the outline cuts them.
const ABKHAZIA =
  '42.4,41.55 42.42,41.63 42.47,41.72 42.52,41.8 42.58,41.85 42.66,41.98 42.8,42 42.9,41.95 43,42.1 43.2,42.13 43.9,42.1 43.9,39.5 42.4,39.5'
const TSKHINVALI_REGION = `42.195,43.99 42.23,44.06 42.22,44.15 42.13,44.22 42.04,44.25 42.02,44.31 42.06,44.38
  42.04,44.48 42.08,44.57 42.25,44.58 42.39,44.47 42.48,44.36 42.58,44.22 42.9,44.2 42.9,43.85 42.6,43.72 42.52,43.58
  42.38,43.62 42.28,43.7 42.15,43.72 42.12,43.84 42.19,43.9`

const parsePolygon = (text: string): Ring[] => [parsePoints(text).map(toPosition)]

const addBoundary = (osm: SampleOsm, relationId: number, area: MultiPolygon): void => {
  const members = area.map(([ring]) => ({
    type: 'way' as const,
    role: 'outer',
    ref: osm.addWay(ring.map(([lon, lat]) => ({ lat, lon }))),
  }))
  osm.addRelation(members, { type: 'boundary', boundary: 'administrative' }, relationId)
}

export const addTerritory = (osm: SampleOsm): void => {
  const georgia = polygonClipping.union([readGeorgiaOutline() as Ring], parsePolygon(COASTAL_WATERS))
  addBoundary(osm, BOUNDARY_RELATION_IDS.georgia, georgia)
  addBoundary(osm, BOUNDARY_RELATION_IDS.abkhazia, polygonClipping.intersection(georgia, parsePolygon(ABKHAZIA)))
  addBoundary(
    osm,
    BOUNDARY_RELATION_IDS.tskhinvaliRegion,
    polygonClipping.intersection(georgia, parsePolygon(TSKHINVALI_REGION)),
  )
  osm.addWay(smoothLine(parsePoints(COAST), 500), { natural: 'coastline' })
}
