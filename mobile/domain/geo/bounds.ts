import { getMetersPerLonDegree, METERS_PER_LAT_DEGREE } from './distance'
import type { LatLon } from './LatLon'

export interface Bounds {
  west: number
  south: number
  east: number
  north: number
}

/** `points` must not be empty. */
export const getBounds = (points: readonly LatLon[]): Bounds => {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity }
  for (const { lat, lon } of points) {
    bounds.west = Math.min(bounds.west, lon)
    bounds.south = Math.min(bounds.south, lat)
    bounds.east = Math.max(bounds.east, lon)
    bounds.north = Math.max(bounds.north, lat)
  }
  return bounds
}

/** The bounds of the circle of `radiusM` around `center`. */
export const getBoundsAround = (center: LatLon, radiusM: number): Bounds => {
  const latRadius = radiusM / METERS_PER_LAT_DEGREE
  const lonRadius = radiusM / getMetersPerLonDegree(center.lat)
  return {
    west: center.lon - lonRadius,
    south: center.lat - latRadius,
    east: center.lon + lonRadius,
    north: center.lat + latRadius,
  }
}
