import { getBearingDeg } from '../geo/bearing'
import type { DrivingRoute, Maneuver, RouteSpan } from '../routing/DrivingRoute'
import { findSegmentIndex, getPointAtDistance, type MeasuredLine } from '../routing/routeGeometry'

/** Two manoeuvres are presented together when the second follows within this distance or time. */
const CHAIN_DISTANCE_M = 100
const CHAIN_TIME_S = 8
const U_TURN_LENGTH_M = 15

export interface UpcomingManeuvers {
  maneuver: Maneuver
  /** The one after it, if it follows too soon to be presented on its own. */
  chainedManeuver: Maneuver | null
}

/** A roundabout lasts until its exit, and a U-turn, which can open a route, until the car is on its way back. */
export const getManeuverEndM = ({ type, distanceM, roundaboutExit }: Maneuver): number =>
  roundaboutExit?.distanceM ?? distanceM + (type === 'uTurn' ? U_TURN_LENGTH_M : 0)

export const findUpcomingManeuvers = (
  { maneuvers }: DrivingRoute,
  distanceM: number,
  speedMps: number,
): UpcomingManeuvers => {
  const index = maneuvers.findIndex((maneuver) => maneuver.type === 'arrive' || getManeuverEndM(maneuver) > distanceM)
  const maneuver = maneuvers[index]
  const following = maneuvers.at(index + 1)
  const chainEndM = getManeuverEndM(maneuver) + Math.max(CHAIN_DISTANCE_M, CHAIN_TIME_S * speedMps)
  return { maneuver, chainedManeuver: following && following.distanceM <= chainEndM ? following : null }
}

export const findSpan = <Span extends RouteSpan>(spans: Span[], distanceM: number): Span | null =>
  spans.find(({ startM, endM }) => startM <= distanceM && distanceM < endM) ?? null

/** The bearing of the chord between two distances along `line`. */
export const getChordBearingDeg = (line: MeasuredLine, startM: number, endM: number): number =>
  getBearingDeg(getPointAtDistance(line, startM), getPointAtDistance(line, endM))

export const getRemainingDurationS = ({ geometry, durationS }: DrivingRoute, distanceM: number): number => {
  const { distancesM, durationsS } = geometry
  const index = findSegmentIndex(geometry, distanceM)
  const lengthM = distancesM[index + 1] - distancesM[index]
  const fraction = lengthM === 0 ? 0 : (distanceM - distancesM[index]) / lengthM
  return durationS - durationsS[index] - fraction * (durationsS[index + 1] - durationsS[index])
}
