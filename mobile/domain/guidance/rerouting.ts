import { getDistanceM } from '../geo/distance'
import type { DrivingRoute } from '../routing/DrivingRoute'
import { getPoint, getPointAtDistance } from '../routing/routeGeometry'
import { createStatusPrompt } from '../voice/Prompt'
import { hasJoinedRoute, NO_DEVIATION } from './deviation'
import type { GuidanceState, GuidanceStep } from './GuidanceState'
import { getReliableCourseDeg, type LocationFix } from './LocationFix'
import { listRoadAlerts } from './roadAlerts'
import { findSpan } from './routeLookup'

const MIN_REQUEST_INTERVAL_MS = 5000
const MIN_REQUEST_SPACING_M = 30
const SAME_ROUTE_TOLERANCE_M = 5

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

/** True when `route` starts at the point of `previous` that is as many metres and manoeuvres from the end. */
const isRemainderOf = (previous: DrivingRoute, route: DrivingRoute): boolean => {
  const startM = previous.distanceM - route.distanceM
  const separationM = getDistanceM(getPointAtDistance(previous.geometry, startM), getPoint(route.geometry, 0))
  const remainingManeuvers = previous.maneuvers.filter(({ type, distanceM }) => type === 'depart' || distanceM > startM)
  return startM >= 0 && separationM <= SAME_ROUTE_TOLERANCE_M && remainingManeuvers.length === route.maneuvers.length
}

/** Answers `rerouteFrom`. When `route` is null, the old route stays, and the request is repeated later. */
export const applyReroute = (state: GuidanceState, route: DrivingRoute | null): GuidanceStep => {
  // The router found no other road under the car, so it was the position that drifted.
  if (route && isRemainderOf(state.route, route)) {
    const lastMatch = { distanceM: state.route.distanceM - route.distanceM, timeMs: state.timeMs }
    return { state: { ...state, status: 'driving', lastMatch, deviation: NO_DEVIATION }, prompts: [] }
  }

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
