import type { LatLon } from './LatLon'

const EARTH_RADIUS_M = 6_371_008.8

export const RADIANS_PER_DEGREE = Math.PI / 180
export const METERS_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

export const getMetersPerLonDegree = (lat: number): number => METERS_PER_LAT_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)

/** Great-circle distance by the haversine formula. */
export const getDistanceM = (from: LatLon, to: LatLon): number => {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2)
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2)
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE)
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}
