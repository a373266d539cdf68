import { TileType } from 'pmtiles'
import { PNG } from 'pngjs'
import type { Bounds } from '../../../mobile/domain/geo/bounds'
import { fromMercator } from '../../../mobile/domain/geo/mercator'
import { MIN_TILE_ZOOM, TERRAIN_TILE_SIZE } from '../../../mobile/domain/mapStyle/tileSchema'
import type { ElevationModel } from '../BuildStep'
import { PmTilesWriter } from './PmTilesWriter'
import { listTiles, type TileAddress } from './tileGrid'

/** About 230 m a pixel. */
const MAX_TERRAIN_ZOOM = 9

// Terrain-RGB: a pixel's 24 bits count decimetres above -10,000 m.
const BASE_ELEVATION_M = -10_000
const UNITS_PER_METER = 10

/** Steps of 3.2 m are invisible at this scale and compress much better. */
const STEP_UNITS = 32
const PAETH_FILTER = 4
const RGB_COLOR_TYPE = 2

const encodeTerrainTile = (getElevationM: ElevationModel, { zoom, x, y }: TileAddress): Buffer => {
  const image = new PNG({ width: TERRAIN_TILE_SIZE, height: TERRAIN_TILE_SIZE })
  // The tile's diagonal gives each row's latitude and each column's longitude.
  const diagonal = Array.from({ length: TERRAIN_TILE_SIZE }, (_, index) => {
    const offset = (index + 0.5) / TERRAIN_TILE_SIZE
    return fromMercator({ x: (x + offset) / 2 ** zoom, y: (y + offset) / 2 ** zoom })
  })
  let byteOffset = 0
  for (const { lat } of diagonal) {
    for (const { lon } of diagonal) {
      const units = ((getElevationM({ lat, lon }) ?? 0) - BASE_ELEVATION_M) * UNITS_PER_METER
      byteOffset = image.data.writeUIntBE(Math.round(units / STEP_UNITS) * STEP_UNITS, byteOffset, 3)
    }
  }
  return PNG.sync.write(image, { colorType: RGB_COLOR_TYPE, inputColorType: RGB_COLOR_TYPE, filterType: PAETH_FILTER })
}

/** Writes the elevation tiles from which the map shades its relief. */
export const writeTerrainArchive = (filePath: string, getElevationM: ElevationModel, bounds: Bounds): void => {
  const writer = new PmTilesWriter(filePath, {
    tileType: TileType.Png,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TERRAIN_ZOOM,
    bounds,
  })
  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TERRAIN_ZOOM; zoom++) {
    listTiles(bounds, zoom).forEach((tile) => writer.addTile(tile, encodeTerrainTile(getElevationM, tile)))
  }
  writer.finishArchive()
}
