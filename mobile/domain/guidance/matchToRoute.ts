import { getBearingDeg, getTurnAngleDeg } from '../geo/bearing'
import type { LatLon } from '../geo/LatLon'
import { projectOnSegment } from '../geo/segment'
import type { RouteSpan } from '../routing/DrivingRoute'
import { findSegmentIndex, getPoint, type MeasuredLine } from '../routing/routeGeometry'

// A candidate's cost is its offset in metres plus these penalties, which tell apart the legs of a hairpin or a loop.
const OPPOSITE_COURSE_PENALTY_M = 40
const PROGRESS_PENALTY_RATIO = 0.2
const MAX_PROGRESS_PENALTY_M = 30

/** A coarse pass finds a low cost first, which lets the exact pass skip most of a long window. */
const SEGMENT_STRIDES = [16, 1]

export interface RouteMatch {
  location: LatLon
  distanceM: number
  /** From the car to `location`. */
  offsetM: number
  /** Between the car's course and the route's, from 0 to 180. It is 0 without a course. */
  courseErrorDeg: number
}

interface SearchWindow extends RouteSpan {
  expectedM: number
}

/** Finds the most likely position on the segments that overlap `window`. */
export const matchToRoute = (
  line: MeasuredLine,
  location: LatLon,
  courseDeg: number | null,
  window: SearchWindow,
): RouteMatch => {
  const matchSegment = (index: number): RouteMatch => {
    const start = getPoint(line, index)
    const end = getPoint(line, index + 1)
    const { point, fraction, distanceM: offsetM } = projectOnSegment(location, start, end)
    return {
      location: point,
      distanceM: line.distancesM[index] + fraction * (line.distancesM[index + 1] - line.distancesM[index]),
      offsetM,
      courseErrorDeg: courseDeg === null ? 0 : Math.abs(getTurnAngleDeg(getBearingDeg(start, end), courseDeg)),
    }
  }
  const getCost = ({ offsetM, courseErrorDeg, distanceM }: RouteMatch): number =>
    offsetM +
    (OPPOSITE_COURSE_PENALTY_M * courseErrorDeg) / 180 +
    Math.min(PROGRESS_PENALTY_RATIO * Math.abs(distanceM - window.expectedM), MAX_PROGRESS_PENALTY_M)

  const firstIndex = findSegmentIndex(line, window.startM)
  const lastIndex = findSegmentIndex(line, window.endM)
  let bestMatch = matchSegment(firstIndex)
  let bestCost = getCost(bestMatch)
  for (const stride of SEGMENT_STRIDES) {
    let skipUntilM = 0
    for (let index = firstIndex + stride; index <= lastIndex; index += stride) {
      const segmentEndM = line.distancesM[index + 1]
      if (segmentEndM < skipUntilM) {
        continue
      }
      const match = matchSegment(index)
      const cost = getCost(match)
      if (cost < bestCost) {
        bestMatch = match
        bestCost = cost
      }
      // The offset falls by at most a metre for each metre of route, so nothing before this point can cost less.
      skipUntilM = segmentEndM + match.offsetM - bestCost
    }
  }
  return bestMatch
}
