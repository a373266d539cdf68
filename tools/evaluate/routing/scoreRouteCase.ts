import { getDistanceM } from '../../../mobile/domain/geo/distance'
import type { DrivingRoute } from '../../../mobile/domain/routing/DrivingRoute'
import type { NoRouteReason, RouteResult } from '../../../mobile/domain/routing/Router'
import type { CaseResult } from '../evaluation'
import type { NoRouteCase, RouteCase } from './routeCases'

const DISTANCE_TOLERANCE = 0.1
const SAME_ENTRY_DISTANCE_M = 2

/** Territorial waters are inside the border, so a point at sea can have either reason. */
const ACCEPTED_REASONS: Record<string, NoRouteReason[] | undefined> = {
  occupied: ['occupiedTerritory'],
  'outside-georgia': ['outsideGeorgia'],
  sea: ['outsideGeorgia', 'noRoadNearby'],
}

/** The cases do not say by which road the reference leaves, so every roundabout with the same entry is compared. */
const listExitDifferences = ({ roundaboutExits }: RouteCase, { maneuvers }: DrivingRoute): string[] =>
  roundaboutExits.flatMap((expected) => {
    const actual = maneuvers.find(
      ({ roundaboutExit, location }) => roundaboutExit && getDistanceM(location, expected) <= SAME_ENTRY_DISTANCE_M,
    )?.roundaboutExit
    return actual && expected.exit && actual.exitNumber !== expected.exit
      ? `exit ${actual.exitNumber} at ${expected.lat},${expected.lon}, expected ${expected.exit}`
      : []
  })

export const scoreRouteCase = (routeCase: RouteCase, result: RouteResult): CaseResult => {
  if (result.status === 'noRoute') {
    return { outcome: 'unanswered', description: `${routeCase.label}: ${result.endpoint} ${result.reason}` }
  }
  const differences = listExitDifferences(routeCase, result.route)
  const { distanceM } = result.route
  if (Math.abs(distanceM - routeCase.distanceM) > routeCase.distanceM * DISTANCE_TOLERANCE) {
    differences.unshift(`${Math.round(distanceM)} m, expected ${Math.round(routeCase.distanceM)} m`)
  }
  return {
    outcome: differences.length === 0 ? 'match' : 'mismatch',
    description: `${routeCase.label}: ${differences.join('; ')}`,
  }
}

export const scoreNoRouteCase = ({ label, reason = '' }: NoRouteCase, result: RouteResult): CaseResult => {
  if (result.status === 'found') {
    return { outcome: 'mismatch', description: `${label}: found a route, expected ${reason}` }
  }
  const isAccepted = ACCEPTED_REASONS[reason]?.includes(result.reason) ?? true
  return { outcome: isAccepted ? 'match' : 'mismatch', description: `${label}: ${result.reason}, expected ${reason}` }
}
