import { getMetersPerLonDegree, METERS_PER_LAT_DEGREE, RADIANS_PER_DEGREE } from './distance'
import type { LatLon } from './LatLon'

/** Maps any angle to the range from 0 up to 360. */
export const normalizeBearingDeg = (angleDeg: number): number => ((angleDeg % 360) + 360) % 360

/** Initial great-circle bearing, clockwise from north, from 0 up to 360. */
export const getBearingDeg = (from: LatLon, to: LatLon): number => {
  const fromLat = from.lat * RADIANS_PER_DEGREE
  const toLat = to.lat * RADIANS_PER_DEGREE
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE
  const east = Math.sin(lonDelta) * Math.cos(toLat)
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta)
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE)
}

/** The shorter rotation between two bearings, from -180 up to 180. Positive is clockwise: a turn to the right. */
export const getTurnAngleDeg = (fromBearingDeg: number, toBearingDeg: number): number =>
  normalizeBearingDeg(toBearingDeg - fromBearingDeg + 180) - 180

/** The size of the shorter rotation between two bearings, from 0 to 180. */
export const getBearingDifferenceDeg = (firstDeg: number, secondDeg: number): number =>
  Math.abs(getTurnAngleDeg(firstDeg, secondDeg))

/** Moves `point` in a local plane, so `distanceM` should be at most a few kilometres. */
export const movePoint = (point: LatLon, bearingDeg: number, distanceM: number): LatLon => ({
  lat: point.lat + (distanceM * Math.cos(bearingDeg * RADIANS_PER_DEGREE)) / METERS_PER_LAT_DEGREE,
  lon: point.lon + (distanceM * Math.sin(bearingDeg * RADIANS_PER_DEGREE)) / getMetersPerLonDegree(point.lat),
})
