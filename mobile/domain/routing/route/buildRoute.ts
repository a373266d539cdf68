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
import { getWarnings } from './getWarnings'
import { getFlaggedSpans, getProfileSpans } from './profileSpans'
import { tracePath } from './tracePath'

export const buildRoute = (
  graph: RoutingGraph,
  path: Path,
  { destination, departureTimeMs }: RouteRequest,
): DrivingRoute => {
  const tracedPath = tracePath(graph.geometry, path)
  const spans = getProfileSpans(graph.profiles, tracedPath)
  const durationsS = getDurationsS(tracedPath.line.distancesM, spans, departureTimeMs)

  return {
    distanceM: tracedPath.distanceM,
    durationS: durationsS[durationsS.length - 1],
    geometry: { ...tracedPath.line, durationsS },
    maneuvers: getManeuvers(graph, tracedPath, destination),
    speedLimits: getSpeedLimits(spans),
    hazards: getHazards(graph.annotations, tracedPath),
    bridges: getFlaggedSpans(spans, 'isBridge'),
    tunnels: getFlaggedSpans(spans, 'isTunnel'),
    averageSpeedSections: getAverageSpeedSections(graph.annotations, tracedPath),
    elevationProfile: getElevationProfile(graph.annotations, tracedPath),
    warnings: getWarnings(graph.territory, spans, destination),
  }
}
