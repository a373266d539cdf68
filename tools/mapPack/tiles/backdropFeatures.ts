import type { Position } from 'geojson'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { toPosition } from '../../../mobile/domain/geo/mercator'
import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import { MIN_TILE_ZOOM, type RegionKind, type TileLayerName } from '../../../mobile/domain/mapStyle/tileSchema'
import type { BuildContext } from '../BuildStep'
import { createSea, toBoundsRing } from './createSea'
import { type TileFeature, type TileProperties, toLineString, toMultiPolygon, toPoint } from './TileFeature'
import { readSurroundings, SURROUNDINGS_BOUNDS } from './worldAtlas'

const REGION_LABELS: (LatLon & LocalizedName & { kind: RegionKind; minZoom?: number })[] = [
  { kind: 'sea', lat: 42.1, lon: 40.35, ka: 'შავი\nზღვა', en: 'Black\nSea', ru: 'Чёрное\nморе' },
  { kind: 'sea', lat: 42.3, lon: 50, ka: 'კასპიის ზღვა', en: 'Caspian Sea', ru: 'Каспийское море' },
  { kind: 'country', lat: 44, lon: 44, ka: 'რუსეთი', en: 'Russia', ru: 'Россия' },
  { kind: 'country', lat: 40.4, lon: 41.7, ka: 'თურქეთი', en: 'Türkiye', ru: 'Турция' },
  { kind: 'country', lat: 40.5, lon: 44.6, ka: 'სომხეთი', en: 'Armenia', ru: 'Армения' },
  { kind: 'country', lat: 40.5, lon: 47.7, ka: 'აზერბაიჯანი', en: 'Azerbaijan', ru: 'Азербайджан' },
  {
    kind: 'occupied',
    minZoom: 6,
    lat: 43.28,
    lon: 41.05,
    ka: 'აფხაზეთი\n(ოკუპირებული)',
    en: 'Abkhazia\n(occupied)',
    ru: 'Абхазия\n(оккупирована)',
  },
  {
    kind: 'occupied',
    minZoom: 7,
    lat: 42.45,
    lon: 44.03,
    ka: 'ცხინვალის რეგიონი\n(ოკუპირებული)',
    en: 'Tskhinvali region\n(occupied)',
    ru: 'Цхинвальский регион\n(оккупирован)',
  },
]

const createFeature = (
  layer: TileLayerName,
  geometry: TileFeature['geometry'],
  properties: TileProperties = {},
): TileFeature => ({
  layer,
  minZoom: MIN_TILE_ZOOM,
  geometry,
  properties,
})

/** The seas, the other countries, the occupied regions and their names. */
export const createBackdropFeatures = ({ osm, boundaries }: BuildContext): TileFeature[] => {
  const { land, foreignBorders } = readSurroundings()
  const coastlines: Position[][] = []
  for (const { tags, nodeIndexes } of osm.getWays(['natural'])) {
    if (tags.natural === 'coastline') {
      coastlines.push(osm.getPoints(nodeIndexes).map(toPosition))
    }
  }
  const borderRings = boundaries.georgia.outerRings
  const abroadRings = [toBoundsRing(SURROUNDINGS_BOUNDS), ...borderRings.map((ring) => ring.map(toPosition))]

  return [
    createFeature('sea', { type: 'MultiPolygon', coordinates: createSea(coastlines, land) }),
    createFeature('abroad', { type: 'MultiPolygon', coordinates: [abroadRings] }),
    createFeature('occupied', toMultiPolygon(boundaries.abkhazia)),
    createFeature('occupied', toMultiPolygon(boundaries.tskhinvaliRegion)),
    ...borderRings.map((ring) => createFeature('border', toLineString(ring), { kind: 'national' })),
    ...foreignBorders.map((coordinates) =>
      createFeature('border', { type: 'LineString', coordinates }, { kind: 'foreign' }),
    ),
    ...REGION_LABELS.map(({ lat, lon, minZoom = MIN_TILE_ZOOM, ...properties }) => ({
      ...createFeature('region', toPoint({ lat, lon }), properties),
      minZoom,
    })),
  ]
}
