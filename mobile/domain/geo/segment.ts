import { getMetersPerLonDegree, METERS_PER_LAT_DEGREE } from './distance'
import type { LatLon } from './LatLon'

export interface SegmentProjection {
  /** The point of the segment that is nearest to the projected point. */
  point: LatLon
  /** 0 at the segment's start and 1 at its end. */
  fraction: number
  distanceM: number
}

export const interpolatePoint = (start: LatLon, end: LatLon, fraction: number): LatLon => ({
  lat: start.lat + (end.lat - start.lat) * fraction,
  lon: start.lon + (end.lon - start.lon) * fraction,
})

/** Projects in a plane that is tangent at `point`. A segment of zero length gives fraction 0. */
export const projectOnSegment = (point: LatLon, start: LatLon, end: LatLon): SegmentProjection => {
  const metersPerLonDegree = getMetersPerLonDegree(point.lat)
  const pointX = (point.lon - start.lon) * metersPerLonDegree
  const pointY = (point.lat - start.lat) * METERS_PER_LAT_DEGREE
  const endX = (end.lon - start.lon) * metersPerLonDegree
  const endY = (end.lat - start.lat) * METERS_PER_LAT_DEGREE
  const squaredLength = endX * endX + endY * endY
  const fraction = squaredLength === 0 ? 0 : Math.max(0, Math.min(1, (pointX * endX + pointY * endY) / squaredLength))
  return {
    point: interpolatePoint(start, end, fraction),
    fraction,
    distanceM: Math.hypot(pointX - endX * fraction, pointY - endY * fraction),
  }
}

/** Positive when `point` is to the left of the line from `start` to `end`. */
const getOrientation = (start: LatLon, end: LatLon, point: LatLon): number =>
  Math.sign((end.lon - start.lon) * (point.lat - start.lat) - (end.lat - start.lat) * (point.lon - start.lon))

/** True when the segments cross or touch at one point. */
export const doSegmentsIntersect = (startA: LatLon, endA: LatLon, startB: LatLon, endB: LatLon): boolean =>
  getOrientation(startA, endA, startB) !== getOrientation(startA, endA, endB) &&
  getOrientation(startB, endB, startA) !== getOrientation(startB, endB, endA)
