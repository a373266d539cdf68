import { fromGeojsonVt } from '@maplibre/vt-pbf'
import type { LineString } from 'geojson'
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt'
import type { TileLayerName } from '../../../mobile/domain/mapStyle/tileSchema'
import { groupBy } from '../groupBy'
import { joinLines } from './joinLines'
import { GEOMETRY_TYPES, reduceResolution } from './reduceResolution'
import type { TileFeature } from './TileFeature'
import type { TileAddress } from './tileGrid'

/** A tile is drawn 512 points wide, so a point is 8 units. */
const TILE_EXTENT = 4096
const BUFFER_UNITS = 64

/** How far a tile's geometry reaches into its neighbours. */
export const BUFFER_TILES = BUFFER_UNITS / TILE_EXTENT

interface Precision {
  /** Below the last zoom, geometry is simplified by this much. */
  toleranceUnits: number
  /** Coordinates are rounded to a multiple of this. */
  gridUnits: number
  /** The map enlarges the tiles of the last zoom for all higher zooms. */
  lastZoomGridUnits: number
}

const DEFAULT_PRECISION: Precision = { toleranceUnits: 6, gridUnits: 4, lastZoomGridUnits: 1 }

/** Nature is most of a complete extract's geometry, and nobody steers by its outlines. */
const LAYER_PRECISIONS: Partial<Record<TileLayerName, Precision>> = {
  landcover: { toleranceUnits: 12, gridUnits: 8, lastZoomGridUnits: 2 },
  waterway: { toleranceUnits: 8, gridUnits: 4, lastZoomGridUnits: 4 },
}

/** Returns null when no feature touches the tile, and no bytes when none is visible at its zoom. */
export type TileEncoder = (tile: TileAddress) => Uint8Array | null

const isLine = (feature: TileFeature): feature is TileFeature & { geometry: LineString } =>
  feature.geometry.type === 'LineString'

/** A road is mapped in many short ways. Joined, it survives simplification and has room for its label. */
const joinEqualLines = (features: TileFeature[]): TileFeature[] => {
  const lineGroups = groupBy(features.filter(isLine), ({ minZoom, properties }) =>
    JSON.stringify([minZoom, properties]),
  )
  const joinedLines = lineGroups.flatMap((group) => {
    const lines = group.map(({ geometry }) => geometry.coordinates)
    return joinLines(lines, 'isOneWay' in group[0].properties).map((coordinates): TileFeature => ({
      ...group[0],
      geometry: { type: 'LineString', coordinates },
    }))
  })
  return [...features.filter((feature) => !isLine(feature)), ...joinedLines]
}

/**
 * Makes one feature of consecutive shapes that share their properties, which saves a third of a building's bytes.
 * Named lines stay apart, because MapLibre may label only the first line of a feature.
 */
const mergeEqualShapes = (features: LegacyFeature[]): LegacyFeature[] => {
  const mergedFeatures: LegacyFeature[] = []
  for (const feature of features) {
    const previous = mergedFeatures.at(-1)
    const isUnnamedShape = feature.type !== GEOMETRY_TYPES.points && !feature.tags?.ka
    if (isUnnamedShape && previous?.type === feature.type && previous.tags === feature.tags) {
      previous.geometry.push(...feature.geometry)
    } else {
      mergedFeatures.push(feature)
    }
  }
  return mergedFeatures
}

/** All of `layerFeatures` have the same layer. */
const createLayerEncoder = (layerFeatures: TileFeature[], maxZoom: number): TileEncoder => {
  const { layer } = layerFeatures[0]
  const precision = LAYER_PRECISIONS[layer] ?? DEFAULT_PRECISION
  const features = joinEqualLines(layerFeatures).sort((left, right) => (right.areaM2 ?? 0) - (left.areaM2 ?? 0))
  const index = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ geometry, properties }, id) => ({ type: 'Feature', id, geometry, properties })),
    },
    { maxZoom, indexMaxZoom: 0, extent: TILE_EXTENT, buffer: BUFFER_UNITS, tolerance: precision.toleranceUnits },
  )

  return ({ zoom, x, y }) => {
    const tile = index.getTileRaw(zoom, x, y)
    if (!tile) {
      return null
    }
    const gridUnits = zoom === maxZoom ? precision.lastZoomGridUnits : precision.gridUnits
    const visibleFeatures = tile.features
      .filter(({ id }) => zoom >= Math.min(features[Number(id)].minZoom, maxZoom))
      .map((feature) => reduceResolution(feature, gridUnits))
      .filter(({ geometry }) => geometry.length > 0)
    if (visibleFeatures.length === 0) {
      return new Uint8Array()
    }
    const layers = { [layer]: { features: mergeEqualShapes(visibleFeatures) } }
    return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT / gridUnits })
  }
}

/** `maxZoom` is the archive's last zoom. A vector tile is its encoded layers, one after another. */
export const createTileEncoder = (features: TileFeature[], maxZoom: number): TileEncoder => {
  const layerEncoders = groupBy(features, ({ layer }) => layer).map((group) => createLayerEncoder(group, maxZoom))
  return (tile) => {
    const encodedLayers = layerEncoders.map((encodeLayer) => encodeLayer(tile)).filter((bytes) => bytes !== null)
    return encodedLayers.length > 0 ? Buffer.concat(encodedLayers) : null
  }
}
