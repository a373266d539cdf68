import { getBearingDeg, getTurnAngleDeg } from '../geo/bearing'
import { RADIANS_PER_DEGREE } from '../geo/distance'
import { getReliableCourseDeg, type LocationFix } from './LocationFix'
import type { RouteMatch } from './matchToRoute'

const CONFIRMING_FIX_COUNT = 3
/** A car that heads away from the route has left it at this offset. */
const DEPARTURE_OFFSET_M = 20
/** A car on a slip road has left the route at this offset, if its course accounts for `SLIP_ROAD_SHIFT_M` of it. */
const SLIP_ROAD_OFFSET_M = 24
const SLIP_ROAD_SHIFT_M = 18
/** The share of `lateralShiftM` that remains after each fix, so that course noise does not add up. */
const SHIFT_RETENTION_RATIO = 0.9
const FIX_INTERVAL_S = 1
/** Any car has left the route at this offset, as on a parallel street. */
const CORRIDOR_OFFSET_M = 30
/** The offsets above hold up to this accuracy, and grow in proportion beyond it. */
const NOMINAL_ACCURACY_M = 10
/** Guidance continues this far outside the corridor, because a road can be mapped beside where it runs. */
const MAP_ERROR_M = 30
/** The largest angle between the course and the direction straight away from the route. */
const MAX_DEPARTURE_ANGLE_DEG = 78
const MIN_REVERSAL_ANGLE_DEG = 135
/** A route starts on the nearest road, which can be this far from a car in a yard or a car park. */
const MAX_APPROACH_OFFSET_M = 150

export interface Deviation {
  /** Consecutive fixes that disagree with the route. */
  fixCount: number
  /** Recent movement across the route, positive to the right. It comes from speed and course, which do not drift. */
  lateralShiftM: number
  /** The nearest that the car has been to this route, other than against its direction. Offsets count from here. */
  closestOffsetM: number
  isConfirmed: boolean
  isNearRoute: boolean
}

export const NO_DEVIATION: Deviation = {
  fixCount: 0,
  lateralShiftM: 0,
  closestOffsetM: MAX_APPROACH_OFFSET_M,
  isConfirmed: false,
  isNearRoute: true,
}

export const hasJoinedRoute = ({ closestOffsetM }: Deviation): boolean => closestOffsetM <= DEPARTURE_OFFSET_M

const isHeadingAway = (fix: LocationFix, awayDeg: number): boolean => {
  const courseDeg = getReliableCourseDeg(fix)
  return courseDeg !== null && Math.abs(getTurnAngleDeg(awayDeg, courseDeg)) < MAX_DEPARTURE_ANGLE_DEG
}

const getLateralSpeedMps = (fix: LocationFix, routeBearingDeg: number): number => {
  const courseDeg = getReliableCourseDeg(fix) ?? routeBearingDeg
  return (fix.speedMps ?? 0) * Math.sin((courseDeg - routeBearingDeg) * RADIANS_PER_DEGREE)
}

/** `routeBearingDeg` is the direction of the route at `match`. */
export const updateDeviation = (
  previous: Deviation,
  fix: LocationFix,
  match: RouteMatch,
  routeBearingDeg: number,
): Deviation => {
  const isReversed = match.courseErrorDeg > MIN_REVERSAL_ANGLE_DEG
  const closestOffsetM = isReversed ? previous.closestOffsetM : Math.min(previous.closestOffsetM, match.offsetM)
  const excessOffsetM = match.offsetM - closestOffsetM
  const accuracyRatio = Math.max(1, fix.accuracyM / NOMINAL_ACCURACY_M)
  const exceedsOffset = (offsetM: number): boolean => excessOffsetM > offsetM * accuracyRatio

  const awayDeg = getBearingDeg(match.location, fix.location)
  // The direction away from the route is undefined for a car that is exactly on it.
  const isLeaving = excessOffsetM > 1 && isHeadingAway(fix, awayDeg)
  const fixCount = isReversed || isLeaving || exceedsOffset(CORRIDOR_OFFSET_M) ? previous.fixCount + 1 : 0
  const hasTurnedOff = fixCount >= CONFIRMING_FIX_COUNT && (isReversed || exceedsOffset(DEPARTURE_OFFSET_M))

  const lateralShiftM =
    previous.lateralShiftM * SHIFT_RETENTION_RATIO + getLateralSpeedMps(fix, routeBearingDeg) * FIX_INTERVAL_S
  const awayShiftM = lateralShiftM * Math.sign(getTurnAngleDeg(routeBearingDeg, awayDeg))
  const isOnSlipRoad = awayShiftM > SLIP_ROAD_SHIFT_M && exceedsOffset(SLIP_ROAD_OFFSET_M)

  const isConfirmed = hasTurnedOff || isOnSlipRoad
  const isNearRoute = !isConfirmed && match.offsetM <= CORRIDOR_OFFSET_M * accuracyRatio + MAP_ERROR_M
  return { fixCount, lateralShiftM, closestOffsetM, isConfirmed, isNearRoute }
}
