import type { DrivingRoute } from '../DrivingRoute'
import type { RoutingGraph } from '../graph/openRoutingGraph'
import type { Path } from '../graph/PathFinder'
import type { RouteRequest } from '../Router'
import { getAverageSpeedSections } from './getAverageSpeedSections'
import { getDurationsS } from './getDurationsS'
import { getElevationProfile } from './getElevationProfile'
import { getHazards } from './getHazards'
import { getManeuvers } from './getManeuvers'
import { getSpeedLimits } from './getSpeedLimits'
import { getProfileSpans, getRoadWarnings, joinSpans } from './profileSpans'
import { tracePath } from './tracePath'

const OCCUPATION_LINE_WARNING_DISTANCE_M = 1000

export const buildRoute = (
  graph: RoutingGraph,
  path: Path,
  { destination, departureTimeMs }: RouteRequest,
): DrivingRoute => {
  const tracedPath = tracePath(graph.geometry, path)
  const spans = getProfileSpans(graph.profiles, tracedPath)
  const durationsS = getDurationsS(tracedPath.line.distancesM, spans, departureTimeMs)
  const warnings = getRoadWarnings(spans)
  if (graph.territory.occupied.isNearBoundary(destination, OCCUPATION_LINE_WARNING_DISTANCE_M)) {
    warnings.unshift({ type: 'nearOccupationLine' })
  }

  return {
    distanceM: tracedPath.distanceM,
    durationS: durationsS[durationsS.length - 1],
    geometry: { ...tracedPath.line, durationsS },
    maneuvers: getManeuvers(graph, tracedPath, destination),
    speedLimits: getSpeedLimits(spans),
    hazards: getHazards(graph.annotations, tracedPath),
    bridges: joinSpans(spans.filter(({ profile }) => profile.isBridge)),
    tunnels: joinSpans(spans.filter(({ profile }) => profile.isTunnel)),
    averageSpeedSections: getAverageSpeedSections(graph.annotations, tracedPath),
    elevationProfile: getElevationProfile(graph.annotations, tracedPath),
    warnings,
  }
}
