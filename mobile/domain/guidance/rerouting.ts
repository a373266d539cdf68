import { getDistanceM } from '../geo/distance'
import type { DrivingRoute } from '../routing/DrivingRoute'
import { createStatusPrompt } from '../voice/Prompt'
import { hasJoinedRoute, NO_DEVIATION } from './deviation'
import type { GuidanceState, GuidanceStep } from './GuidanceState'
import { getReliableCourseDeg, type LocationFix } from './LocationFix'
import { listRoadAlerts } from './roadAlerts'
import { findSpan } from './routeLookup'

const MIN_REQUEST_INTERVAL_MS = 5000
const MIN_REQUEST_SPACING_M = 30

/** Asks for a new route, unless it has just asked or the car has not moved since. */
export const requestReroute = (state: GuidanceState, fix: LocationFix): GuidanceStep => {
  const { lastRouteRequest, timeMs } = state
  const origin = fix.location
  if (
    lastRouteRequest &&
    (timeMs - lastRouteRequest.timeMs < MIN_REQUEST_INTERVAL_MS ||
      getDistanceM(lastRouteRequest.origin, origin) < MIN_REQUEST_SPACING_M)
  ) {
    return { state, prompts: [] }
  }
  return {
    state: { ...state, lastRouteRequest: { origin, timeMs } },
    prompts: [],
    rerouteFrom: { origin, headingDeg: getReliableCourseDeg(fix) ?? undefined },
  }
}

/** Answers `rerouteFrom`. When `route` is null, the old route stays, and the request is repeated later. */
export const applyReroute = (state: GuidanceState, route: DrivingRoute | null): GuidanceStep => {
  // A car that never was on the route, as in a large car park, has made no mistake to be told about.
  const isSpoken = hasJoinedRoute(state.deviation) && (route !== null || state.status !== 'offRoute')
  const prompts = isSpoken ? [createStatusPrompt(route ? 'rerouted' : 'offRoute', state.odometerM)] : []
  if (!route) {
    return { state: { ...state, status: 'offRoute' }, prompts }
  }

  const section = findSpan(route.averageSpeedSections, 0)
  return {
    state: {
      ...state,
      route,
      alerts: listRoadAlerts(route),
      distanceM: 0,
      status: 'driving',
      lastMatch: { distanceM: 0, timeMs: state.timeMs },
      deviation: NO_DEVIATION,
      sectionEntry: section && state.sectionEntry && { ...state.sectionEntry, section },
    },
    prompts,
  }
}
