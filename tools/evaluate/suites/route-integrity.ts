import type { RoadGeometry } from '../../../mobile/domain/routing/graph/RoadGeometry'
import type { RouteRequest } from '../../../mobile/domain/routing/Router'
import { getPointAtDistance } from '../../../mobile/domain/routing/routeGeometry'
import { snapToRoad } from '../../../mobile/domain/routing/snapToRoad'
import { readBoundaries } from '../../mapPack/boundaries'
import { readOsmPbf } from '../../mapPack/osm/readOsmPbf'
import { getPackDirectory } from '../../mapPack/packDirectory'
import { openPackGraph } from '../../mapPack/routing/openPackRouter'
import { buildTurnGraph } from '../../mapPack/routing/turns/buildTurnGraph'
import { DijkstraSearch } from '../../mapPack/routing/turns/DijkstraSearch'
import { readRestrictions, type TurnRestriction } from '../../mapPack/routing/turns/readRestrictions'
import { type CaseResult, type EvaluationSuite, printCaseResults } from '../evaluation'
import { findAccessViolations, findRestrictionViolations, findTerritoryViolations } from '../routing/findViolations'
import { DEPARTURE_TIME_MS } from '../routing/routeCases'
import { sampleRouteRequests } from '../routing/sampleRouteRequests'

const RANDOM_REQUEST_COUNT = 1000
const ENDPOINT_INSET_M = 1

/** From the start of the restriction's first edge to the end of its last. */
const createRequestAcross = (geometry: RoadGeometry, { edges }: TurnRestriction): RouteRequest => {
  const line = geometry.traceEdges(edges)
  return {
    origin: getPointAtDistance(line, ENDPOINT_INSET_M),
    destination: getPointAtDistance(line, line.edgeStartsM[edges.length] - ENDPOINT_INSET_M),
    departureTimeMs: DEPARTURE_TIME_MS,
  }
}

/**
 * Checks the pack against the extract that it was built from, on random pairs and one pair across each restriction:
 * the cost must equal that of plain Dijkstra, and the path must break no rule of the road and cross no boundary.
 */
const evaluateRouteIntegrity: EvaluationSuite = async (extractPath) => {
  const pack = openPackGraph(getPackDirectory())
  const { osm } = await readOsmPbf(extractPath)
  const { territory } = readBoundaries(osm)
  const turnGraph = buildTurnGraph(osm, territory)
  const { network } = turnGraph
  if (network.roads.length !== pack.geometry.roadCount) {
    throw new Error(
      `The pack in ${getPackDirectory()} was not built from ${extractPath} by this version of the builder`,
    )
  }
  const dijkstra = new DijkstraSearch(turnGraph)

  const checkRequest = (request: RouteRequest): CaseResult => {
    const origins = snapToRoad(pack, request.origin, request.headingDeg)
    const destinations = snapToRoad(pack, request.destination)
    const path = pack.pathFinder.findPath(origins, destinations)
    if (!path) {
      return { outcome: 'unanswered', description: JSON.stringify(request) }
    }
    const expectedCost = dijkstra.findPath(origins, destinations)?.cost
    const violations = [
      ...(path.cost === expectedCost ? [] : [`cost ${path.cost}, expected ${expectedCost}`]),
      ...findAccessViolations(osm, network, path.edges),
      ...findRestrictionViolations(osm, network, path.edges),
      ...findTerritoryViolations(territory, pack.geometry.traceEdges(path.edges)),
    ]
    return {
      outcome: violations.length === 0 ? 'match' : 'mismatch',
      description: `${JSON.stringify(request)}: ${violations.join('; ')}`,
    }
  }

  const restrictionRequests = readRestrictions(osm, network).map((restriction) =>
    createRequestAcross(pack.geometry, restriction),
  )
  printCaseResults([...sampleRouteRequests(pack, RANDOM_REQUEST_COUNT), ...restrictionRequests].map(checkRequest))
}

export default evaluateRouteIntegrity
