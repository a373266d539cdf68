// The state machine behind the phone screen, the car screen and the background task. Every function is pure.
import type { DrivingRoute } from '../routing/DrivingRoute'
import { createStatusPrompt } from '../voice/Prompt'
import { announceRoadAhead, resetEarlyAnnouncements } from './announcements/announceRoadAhead'
import { updateSectionEntry } from './averageSpeed'
import { estimateDistanceM } from './deadReckoning'
import { NO_DEVIATION, updateDeviation } from './deviation'
import {
  toOdometerM,
  type GuidanceEvent,
  type GuidanceState,
  type GuidanceStep,
  type TripPosition,
} from './GuidanceState'
import { getReliableCourseDeg, type LocationFix } from './LocationFix'
import { matchToRoute, type RouteMatch } from './matchToRoute'
import { requestReroute } from './rerouting'
import { listRoadAlerts } from './roadAlerts'
import { MAX_SPEED_MPS, updateTrack } from './track'

const FIRST_FIX_TIMEOUT_MS = 30_000
/** Fixes arrive once a second, so one or two can be late without a change of state. */
const MAX_FIX_AGE_MS = 2500
const ARRIVAL_DISTANCE_M = 25
/** A car that leaves the route this close to its end is looking for a place to park. */
const PARKING_DISTANCE_M = 60
const MATCH_MARGIN_M = 50
const MAX_MATCH_ADVANCE_M = 30_000
const MAX_STANDSTILL_SPEED_MPS = 0.5
const MAX_STANDSTILL_DRIFT_M = 30

/** `position` is that of a resumed trip. */
export const createGuidance = (
  route: DrivingRoute,
  timeMs: number,
  { distanceM, odometerM }: TripPosition = { distanceM: 0, odometerM: 0 },
): GuidanceState => ({
  route,
  alerts: listRoadAlerts(route),
  distanceM,
  odometerM,
  status: 'driving',
  signal: 'searching',
  timeMs,
  fixTimeMs: timeMs,
  track: null,
  lastMatch: { distanceM, timeMs: null },
  deviation: NO_DEVIATION,
  lastRouteRequest: null,
  sectionEntry: null,
  announced: [],
})

const moveAlongRoute = (state: GuidanceState, distanceM: number): GuidanceState => {
  const moved = { ...state, distanceM, odometerM: toOdometerM(state, distanceM) }
  return { ...moved, sectionEntry: updateSectionEntry(moved) }
}

const matchFix = ({ route, lastMatch, timeMs }: GuidanceState, fix: LocationFix): RouteMatch => {
  const elapsedS = lastMatch.timeMs === null ? null : (timeMs - lastMatch.timeMs) / 1000
  const reachM = elapsedS === null ? MAX_MATCH_ADVANCE_M : Math.min(MAX_SPEED_MPS * elapsedS, MAX_MATCH_ADVANCE_M)
  return matchToRoute(route.geometry, fix.location, getReliableCourseDeg(fix), {
    startM: lastMatch.distanceM - MATCH_MARGIN_M,
    endM: lastMatch.distanceM + reachM + MATCH_MARGIN_M,
    expectedM: lastMatch.distanceM + (fix.speedMps ?? 0) * (elapsedS ?? 0),
  })
}

/** A moving car first completes a turn that lies within the arrival distance. */
const hasArrived = ({ route, distanceM }: GuidanceState, isStanding: boolean): boolean =>
  route.distanceM - distanceM <= ARRIVAL_DISTANCE_M &&
  (isStanding || route.maneuvers.every((maneuver) => maneuver.type === 'arrive' || maneuver.distanceM <= distanceM))

const finishGuidance = (state: GuidanceState): GuidanceStep => ({
  state: { ...state, status: 'arrived' },
  prompts: [createStatusPrompt('arrived', state.odometerM)],
})

const advanceWithFix = (previous: GuidanceState, fix: LocationFix): GuidanceStep => {
  const { timeMs } = previous
  const match = matchFix(previous, fix)
  const deviation = updateDeviation(previous.deviation, fix, match)
  const located: GuidanceState = { ...previous, signal: 'good', fixTimeMs: timeMs, deviation }
  if (deviation.isConfirmed) {
    const isParking = previous.route.distanceM - previous.lastMatch.distanceM <= PARKING_DISTANCE_M
    return isParking ? finishGuidance(located) : requestReroute(located, fix)
  }
  if (!deviation.isNearRoute) {
    return { state: located, prompts: [] }
  }

  // At a red light, noise must not carry the car past its turn.
  const isStanding =
    fix.speedMps !== null &&
    fix.speedMps <= MAX_STANDSTILL_SPEED_MPS &&
    Math.abs(match.distanceM - previous.distanceM) <= MAX_STANDSTILL_DRIFT_M
  const distanceM = isStanding ? previous.distanceM : match.distanceM
  const announced = resetEarlyAnnouncements(previous, distanceM)
  const state = moveAlongRoute(
    { ...located, announced, status: 'driving', lastMatch: { distanceM, timeMs } },
    distanceM,
  )
  return hasArrived(state, isStanding) ? finishGuidance(state) : announceRoadAhead(state)
}

const advanceWithoutFix = (state: GuidanceState): GuidanceStep => {
  const maxAgeMs = state.signal === 'searching' ? FIRST_FIX_TIMEOUT_MS : MAX_FIX_AGE_MS
  if (state.signal === 'lost' || state.timeMs - state.fixTimeMs <= maxAgeMs) {
    return { state, prompts: [] }
  }
  const distanceM = state.signal === 'searching' ? null : estimateDistanceM(state)
  if (distanceM === null) {
    return { state: { ...state, signal: 'lost' }, prompts: [createStatusPrompt('signalLost', state.odometerM)] }
  }
  const estimated = moveAlongRoute({ ...state, signal: 'estimated' }, distanceM)
  return state.deviation.isNearRoute ? announceRoadAhead(estimated) : { state: estimated, prompts: [] }
}

/** An unusable fix counts as a `clockTick`, because a locked phone delivers fixes but runs no timers. */
export const advanceGuidance = (state: GuidanceState, event: GuidanceEvent): GuidanceStep => {
  if (state.status === 'arrived') {
    return { state, prompts: [] }
  }
  if (event.type === 'clockTick') {
    return advanceWithoutFix({ ...state, timeMs: event.timeMs })
  }

  const { track, acceptedFix } = updateTrack(state.track, event.fix)
  const tracked = { ...state, timeMs: event.timeMs, track }
  if (!acceptedFix) {
    return advanceWithoutFix(tracked)
  }
  const step = advanceWithFix(tracked, acceptedFix)
  return state.signal === 'lost'
    ? { ...step, prompts: [createStatusPrompt('signalRestored', step.state.odometerM), ...step.prompts] }
    : step
}
