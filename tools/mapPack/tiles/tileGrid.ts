import type { Bounds } from '../../../mobile/domain/geo/bounds'
import { toMercator } from '../../../mobile/domain/geo/mercator'

export interface TileAddress {
  zoom: number
  x: number
  y: number
}

/** The tiles that `bounds` touches, once it is widened on every side by `marginTiles`. */
export const listTiles = (bounds: Bounds, zoom: number, marginTiles = 0): TileAddress[] => {
  const scale = 2 ** zoom
  const northWest = toMercator({ lat: bounds.north, lon: bounds.west })
  const southEast = toMercator({ lat: bounds.south, lon: bounds.east })
  const minX = Math.max(0, Math.floor(northWest.x * scale - marginTiles))
  const minY = Math.max(0, Math.floor(northWest.y * scale - marginTiles))
  const maxX = Math.min(scale - 1, Math.floor(southEast.x * scale + marginTiles))
  const maxY = Math.min(scale - 1, Math.floor(southEast.y * scale + marginTiles))
  const tiles: TileAddress[] = []
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) {
      tiles.push({ zoom, x, y })
    }
  }
  return tiles
}

export const listChildTiles = ({ zoom, x, y }: TileAddress): TileAddress[] =>
  [0, 1, 2, 3].map((index) => ({ zoom: zoom + 1, x: 2 * x + (index % 2), y: 2 * y + (index >> 1) }))
