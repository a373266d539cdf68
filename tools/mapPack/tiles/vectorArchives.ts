import { TileType } from 'pmtiles'
import { type Bounds, getBounds } from '../../../mobile/domain/geo/bounds'
import { MIN_TILE_ZOOM } from '../../../mobile/domain/mapStyle/tileSchema'
import { BUFFER_TILES, createTileEncoder, type TileEncoder } from './createTileEncoder'
import { DetailBudget } from './DetailBudget'
import { FeatureTable } from './FeatureTable'
import { PmTilesWriter } from './PmTilesWriter'
import type { TileFeature } from './TileFeature'
import { listChildTiles, listTiles, type TileAddress } from './tileGrid'
import { SURROUNDINGS_BOUNDS } from './worldAtlas'

const MAX_DETAIL_ZOOM = 14
const MAX_BACKDROP_ZOOM = 11

/** Covers a tilted view whose centre is on the border. */
const BACKDROP_MARGIN_TILES = 3

/** Each band is cut one tile of its `minZoom` at a time, which bounds the heap by the busiest such tile. */
const ZOOM_BANDS = [
  { minZoom: MIN_TILE_ZOOM, maxZoom: 7 },
  { minZoom: 8, maxZoom: 10 },
  { minZoom: 11, maxZoom: MAX_DETAIL_ZOOM },
]

interface RootTile {
  tile: TileAddress
  maxZoom: number
}

const getFeatureBounds = ({ geometry }: TileFeature): Bounds => {
  if (geometry.type === 'Point') {
    const [lon, lat] = geometry.coordinates
    return getBounds([{ lat, lon }])
  }
  const positions =
    geometry.type === 'LineString' ? geometry.coordinates : geometry.coordinates.flatMap(([outerRing]) => outerRing)
  return getBounds(positions.map(([lon, lat]) => ({ lat, lon })))
}

const describeLayers = (layerNames: Iterable<string>): object => ({
  vector_layers: [...new Set(layerNames)].map((id) => ({ id, fields: {} })),
})

const writeTileTree = (writer: PmTilesWriter, encodeTile: TileEncoder, tile: TileAddress, maxZoom: number): void => {
  const bytes = encodeTile(tile)
  if (bytes?.length) {
    writer.addTile(tile, bytes)
  }
  if (bytes && tile.zoom < maxZoom) {
    listChildTiles(tile).forEach((child) => writeTileTree(writer, encodeTile, child, maxZoom))
  }
}

/** The tiles at which the bands that show `feature` start, each with its band's last zoom. */
const listRootTiles = (feature: TileFeature): RootTile[] => {
  const featureBounds = getFeatureBounds(feature)
  return ZOOM_BANDS.filter(({ maxZoom }) => Math.min(feature.minZoom, MAX_DETAIL_ZOOM) <= maxZoom).flatMap(
    ({ minZoom, maxZoom }) => listTiles(featureBounds, minZoom, BUFFER_TILES).map((tile) => ({ tile, maxZoom })),
  )
}

/** Yields the features that fit `budget`, for one root tile at a time. */
function* groupByRootTile(
  features: Iterable<TileFeature>,
  budget: DetailBudget,
): Generator<RootTile & { features: TileFeature[] }> {
  const table = new FeatureTable()
  const groups = new Map<string, RootTile & { featureIndexes: number[] }>()
  for (const feature of features) {
    const featureIndex = table.addFeature(feature)
    budget.addFeature(feature)
    for (const { tile, maxZoom } of listRootTiles(feature)) {
      const key = `${tile.zoom}/${tile.x}/${tile.y}`
      const group = groups.get(key) ?? { tile, maxZoom, featureIndexes: [] }
      groups.set(key, group)
      group.featureIndexes.push(featureIndex)
    }
  }

  const fitsBudget = budget.createFilter()
  for (const { tile, maxZoom, featureIndexes } of groups.values()) {
    const keptIndexes = featureIndexes.filter((featureIndex) => fitsBudget(table.getAttributes(featureIndex)))
    yield { tile, maxZoom, features: keptIndexes.map((featureIndex) => table.getFeature(featureIndex)) }
  }
}

/** Writes every tile that a feature touches. */
export const writeDetailArchive = (
  filePath: string,
  features: Iterable<TileFeature>,
  bounds: Bounds,
  budget = new DetailBudget(),
): void => {
  const layerNames = new Set<string>()
  const writer = new PmTilesWriter(filePath, {
    tileType: TileType.Mvt,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_DETAIL_ZOOM,
    bounds,
  })
  for (const group of groupByRootTile(features, budget)) {
    group.features.forEach(({ layer }) => layerNames.add(layer))
    writeTileTree(writer, createTileEncoder(group.features, MAX_DETAIL_ZOOM), group.tile, group.maxZoom)
  }
  writer.finishArchive(describeLayers(layerNames))
}

/** Writes the tiles around `bounds` for a few very large features, which would fill 50,000 tiles at the detail zoom. */
export const writeBackdropArchive = (filePath: string, features: TileFeature[], bounds: Bounds): void => {
  const encodeTile = createTileEncoder(features, MAX_BACKDROP_ZOOM)
  const writer = new PmTilesWriter(filePath, {
    tileType: TileType.Mvt,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_BACKDROP_ZOOM,
    bounds: SURROUNDINGS_BOUNDS,
  })
  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_BACKDROP_ZOOM; zoom++) {
    listTiles(bounds, zoom, BACKDROP_MARGIN_TILES).forEach((tile) => writeTileTree(writer, encodeTile, tile, zoom))
  }
  writer.finishArchive(describeLayers(features.map(({ layer }) => layer)))
}
