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
  const toIndex = (value: number): number => Math.max(0, Math.min(scale - 1, Math.floor(value)))
  const tiles: TileAddress[] = []
  for (let x = toIndex(northWest.x * scale - marginTiles); x <= toIndex(southEast.x * scale + marginTiles); x++) {
    for (let y = toIndex(northWest.y * scale - marginTiles); y <= toIndex(southEast.y * scale + marginTiles); y++) {
      tiles.push({ zoom, x, y })
    }
  }
  return tiles
}

export const listChildTiles = ({ zoom, x, y }: TileAddress): TileAddress[] =>
  [0, 1, 2, 3].map((index) => ({ zoom: zoom + 1, x: 2 * x + (index % 2), y: 2 * y + (index >> 1) }))
