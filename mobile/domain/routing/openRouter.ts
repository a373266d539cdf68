import type { LatLon } from '../geo/LatLon'
import type { ByteRangeReader } from '../mapPack/ByteRangeReader'
import type { EdgePosition } from './graph/findEdgePositions'
import { openRoutingGraph, type RoutingGraph } from './graph/openRoutingGraph'
import { buildRoute } from './route/buildRoute'
import type { NoRouteReason, Router, RouteRequest, RouteResult } from './Router'
import { snapToRoad } from './snapToRoad'
import { getTerritoryStatus } from './territory'

/** The territory is checked first, so that a point beyond the line never snaps to a legal road nearby. */
const locateEndpoint = (graph: RoutingGraph, point: LatLon, headingDeg?: number): EdgePosition[] | NoRouteReason => {
  const territoryStatus = getTerritoryStatus(graph.territory, point)
  if (territoryStatus !== 'accessible') {
    return territoryStatus
  }
  const positions = snapToRoad(graph, point, headingDeg)
  return positions.length > 0 ? positions : 'noRoadNearby'
}

const findRoute = (graph: RoutingGraph, request: RouteRequest): RouteResult => {
  const destinations = locateEndpoint(graph, request.destination)
  if (typeof destinations === 'string') {
    return { status: 'noRoute', reason: destinations, endpoint: 'destination' }
  }
  const origins = locateEndpoint(graph, request.origin, request.headingDeg)
  if (typeof origins === 'string') {
    return { status: 'noRoute', reason: origins, endpoint: 'origin' }
  }
  const path = graph.pathFinder.findPath(origins, destinations)
  return path
    ? { status: 'found', route: buildRoute(graph, path, request) }
    : { status: 'noRoute', reason: 'notConnected', endpoint: 'destination' }
}

/** Opens the files named in `ROUTING_FILE_NAMES`, and keeps reading from `baseReader`. Throws `MapPackError`. */
export const openRouter = (baseReader: ByteRangeReader, streetNamesReader: ByteRangeReader | null): Router => {
  const graph = openRoutingGraph(baseReader, streetNamesReader)
  return { findRoute: (request) => findRoute(graph, request) }
}
