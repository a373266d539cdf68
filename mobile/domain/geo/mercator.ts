import { RADIANS_PER_DEGREE } from './distance'
import type { LatLon } from './LatLon'

/** Web Mercator, from 0 at the world's west and north edges to 1 at its east and south edges. */
export interface MercatorPoint {
  x: number
  y: number
}

export const toMercator = ({ lat, lon }: LatLon): MercatorPoint => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
})

export const fromMercator = ({ x, y }: MercatorPoint): LatLon => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lon: (x - 0.5) * 360,
})

/** GeoJSON and MapLibre put the longitude first. */
export const toPosition = ({ lat, lon }: LatLon): [number, number] => [lon, lat]

export const fromPosition = ([lon, lat]: readonly number[]): LatLon => ({ lat, lon })
