import { getBearingDeg } from '../geo/bearing'
import type { LatLon } from '../geo/LatLon'
import { interpolatePoint } from '../geo/segment'
import type { RouteGeometry } from './DrivingRoute'

/** A line with the cumulative distance of each point. */
export type MeasuredLine = Omit<RouteGeometry, 'durationsS'>

export const getPoint = (line: MeasuredLine, pointIndex: number): LatLon => ({
  lat: line.lats[pointIndex],
  lon: line.lons[pointIndex],
})

/** The index of the first point of the segment that contains `distanceM`, clamped to the line. */
export const findSegmentIndex = ({ distancesM }: MeasuredLine, distanceM: number): number => {
  let lowIndex = 0
  let highIndex = distancesM.length - 2
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1
    if (distancesM[middleIndex] <= distanceM) {
      lowIndex = middleIndex
    } else {
      highIndex = middleIndex - 1
    }
  }
  return lowIndex
}

/** `distanceM` is clamped to the line. */
export const getPointAtDistance = (line: MeasuredLine, distanceM: number): LatLon => {
  const index = findSegmentIndex(line, distanceM)
  const lengthM = line.distancesM[index + 1] - line.distancesM[index]
  const fraction = lengthM === 0 ? 0 : Math.max(0, Math.min(1, (distanceM - line.distancesM[index]) / lengthM))
  return interpolatePoint(getPoint(line, index), getPoint(line, index + 1), fraction)
}

export const getLineBearingDeg = (line: MeasuredLine, startM: number, endM: number): number =>
  getBearingDeg(getPointAtDistance(line, startM), getPointAtDistance(line, endM))
