import { fromGeojsonVt } from '@maplibre/vt-pbf'
import type { Position } from 'geojson'
import GeoJSONVT, { type LegacyTile } from 'geojson-vt'
import { joinLines } from './joinLines'
import type { TileFeature } from './TileFeature'
import type { TileAddress } from './tileGrid'

const TILE_EXTENT = 4096
const BUFFER_UNITS = 64
const SIMPLIFY_TOLERANCE_UNITS = 6

/** How far a tile's geometry reaches into its neighbours. */
export const BUFFER_TILES = BUFFER_UNITS / TILE_EXTENT

/** Returns null when no feature touches the tile, and no bytes when none is visible at its zoom. */
export type TileEncoder = (tile: TileAddress) => Uint8Array | null

/** A road is mapped in many short ways. Joined, it survives simplification and has room for its label. */
const joinEqualLines = (features: TileFeature[]): TileFeature[] => {
  const result: TileFeature[] = []
  const groups = new Map<string, { feature: TileFeature; lines: Position[][] }>()
  for (const feature of features) {
    if (feature.geometry.type === 'LineString') {
      const key = JSON.stringify([feature.layer, feature.minZoom, feature.properties])
      const group = groups.get(key) ?? { feature, lines: [] }
      groups.set(key, group)
      group.lines.push(feature.geometry.coordinates)
    } else {
      result.push(feature)
    }
  }
  for (const { feature, lines } of groups.values()) {
    for (const coordinates of joinLines(lines, 'isOneWay' in feature.properties)) {
      result.push({ ...feature, geometry: { type: 'LineString', coordinates } })
    }
  }
  return result
}

/** Tiles of `maxZoom` are not simplified, because the map enlarges them for all higher zooms. */
export const createTileEncoder = (sourceFeatures: TileFeature[], maxZoom: number): TileEncoder => {
  const features = joinEqualLines(sourceFeatures).sort((left, right) => (right.areaM2 ?? 0) - (left.areaM2 ?? 0))
  const index = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ geometry, properties }) => ({ type: 'Feature', geometry, properties })),
    },
    {
      maxZoom,
      indexMaxZoom: 0,
      extent: TILE_EXTENT,
      buffer: BUFFER_UNITS,
      tolerance: SIMPLIFY_TOLERANCE_UNITS,
      generateId: true,
    },
  )

  return ({ zoom, x, y }) => {
    const tile = index.getTile(zoom, x, y)
    if (!tile) {
      return null
    }
    const layers: Record<string, LegacyTile> = {}
    for (const { id, ...clippedFeature } of tile.features) {
      const { layer, minZoom } = features[Number(id)]
      if (zoom >= Math.min(minZoom, maxZoom)) {
        layers[layer] ??= { features: [] }
        layers[layer].features.push(clippedFeature)
      }
    }
    return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT })
  }
}
