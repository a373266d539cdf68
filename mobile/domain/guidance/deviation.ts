import { getBearingDeg, getTurnAngleDeg } from '../geo/bearing'
import { getReliableCourseDeg, type LocationFix } from './LocationFix'
import type { RouteMatch } from './matchToRoute'

const CONFIRMING_FIX_COUNT = 3
/** A car that heads away from the route has left it at this offset. */
const DEPARTURE_OFFSET_M = 20
/** Any car has left the route at this offset, as on a parallel street. */
const CORRIDOR_OFFSET_M = 30
/** Guidance continues this far outside the corridor, because a road can be mapped beside where it runs. */
const MAP_ERROR_M = 30
/** The largest angle between the course and the direction straight away from the route. */
const MAX_DEPARTURE_ANGLE_DEG = 75
const MIN_REVERSAL_ANGLE_DEG = 135
/** A route starts on the nearest road, which can be this far from a car in a yard or a car park. */
const MAX_APPROACH_OFFSET_M = 150

export interface Deviation {
  /** Fixes that have disagreed with the route since the car was last near it. */
  fixCount: number
  /** The nearest that the car has been to this route, other than against its direction. Offsets count from here. */
  closestOffsetM: number
  isConfirmed: boolean
  isNearRoute: boolean
}

export const NO_DEVIATION: Deviation = {
  fixCount: 0,
  closestOffsetM: MAX_APPROACH_OFFSET_M,
  isConfirmed: false,
  isNearRoute: true,
}

export const hasJoinedRoute = ({ closestOffsetM }: Deviation): boolean => closestOffsetM <= DEPARTURE_OFFSET_M

const isHeadingAway = (fix: LocationFix, match: RouteMatch): boolean => {
  const courseDeg = getReliableCourseDeg(fix)
  const awayDeg = getBearingDeg(match.location, fix.location)
  return courseDeg !== null && Math.abs(getTurnAngleDeg(awayDeg, courseDeg)) < MAX_DEPARTURE_ANGLE_DEG
}

export const updateDeviation = (previous: Deviation, fix: LocationFix, match: RouteMatch): Deviation => {
  const isReversed = match.courseErrorDeg > MIN_REVERSAL_ANGLE_DEG
  const closestOffsetM = isReversed ? previous.closestOffsetM : Math.min(previous.closestOffsetM, match.offsetM)
  const excessOffsetM = match.offsetM - closestOffsetM
  const corridorM = Math.max(CORRIDOR_OFFSET_M, 3 * fix.accuracyM)
  // The direction away from the route is undefined for a car that is exactly on it.
  const isLeaving = excessOffsetM > 1 && isHeadingAway(fix, match)
  // A slip road heads away and then runs parallel, so the count is kept until the car is back near the route.
  const retainedFixCount = excessOffsetM > DEPARTURE_OFFSET_M / 2 ? previous.fixCount : 0
  const fixCount = isReversed || isLeaving || excessOffsetM > corridorM ? previous.fixCount + 1 : retainedFixCount
  const hasLeft = isReversed || excessOffsetM > Math.max(DEPARTURE_OFFSET_M, 2 * fix.accuracyM)
  const isConfirmed = hasLeft && fixCount >= CONFIRMING_FIX_COUNT
  const isNearRoute = !isConfirmed && match.offsetM <= corridorM + MAP_ERROR_M
  return { fixCount, closestOffsetM, isConfirmed, isNearRoute }
}
