import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec'
import { TILE_LAYER_SOURCES, type TileLayerName, type TileSourceId } from './tileSchema'

type ZoomStop = [zoom: number, value: number | string | ExpressionSpecification]

/** Interpolates between `stops`. A `base` above 1 puts more of the change near the higher zoom. */
export const interpolateByZoom = (stops: ZoomStop[], base = 1): ExpressionSpecification =>
  ['interpolate', ['exponential', base], ['zoom'], ...stops.flat()] as ExpressionSpecification

/** Selects a value by the feature's `kind`. An unlisted kind gets the first value. */
export const selectByKind = (values: Record<string, number | string>): ExpressionSpecification => {
  const [[firstKind, firstValue], ...otherEntries] = Object.entries(values)
  return ['match', ['get', 'kind'], firstKind, firstValue, ...otherEntries.flat(), firstValue]
}

export const matchKinds = (...kinds: string[]): ExpressionSpecification => [
  'match',
  ['get', 'kind'],
  kinds,
  true,
  false,
]

export const selectTileLayer = (name: TileLayerName): { source: TileSourceId; 'source-layer': TileLayerName } => ({
  source: TILE_LAYER_SOURCES[name],
  'source-layer': name,
})
