import fc from 'fast-check'
import { movePoint } from '../../../mobile/domain/geo/bearing'
import { getForwardEdge } from '../../../mobile/domain/routing/graph/edges'
import type { RoutingGraph } from '../../../mobile/domain/routing/graph/openRoutingGraph'
import { getPointAtDistance } from '../../../mobile/domain/routing/routeGeometry'
import type { RouteRequest } from '../../../mobile/domain/routing/Router'
import { getTerritoryStatus } from '../../../mobile/domain/routing/territory'
import { DEPARTURE_TIME_MS } from './routeCases'

const SEED = 1
const MAX_ROADSIDE_DISTANCE_M = 60
const MAX_LOCAL_TRIP_M = 3000

/** The same requests on each call, between points beside random roads. Half have a heading, and a third are local. */
export const sampleRouteRequests = ({ geometry, territory }: RoutingGraph, count: number): RouteRequest[] => {
  const bearingDeg = fc.nat(359)
  const point = fc
    .tuple(fc.nat(geometry.roadCount - 1), fc.nat(100), bearingDeg, fc.nat(MAX_ROADSIDE_DISTANCE_M))
    .map(([road, percent, ...displacement]) => {
      const line = geometry.traceEdges([getForwardEdge(road)])
      return movePoint(getPointAtDistance(line, (line.edgeStartsM[1] * percent) / 100), ...displacement)
    })
  const localPair = fc
    .tuple(point, bearingDeg, fc.nat(MAX_LOCAL_TRIP_M))
    .map(([origin, ...displacement]) => [origin, movePoint(origin, ...displacement)])
  const pair = fc
    .oneof({ arbitrary: fc.tuple(point, point), weight: 2 }, { arbitrary: localPair, weight: 1 })
    .filter((points) => points.every((endpoint) => getTerritoryStatus(territory, endpoint) === 'accessible'))

  const request = fc
    .tuple(pair, fc.option(bearingDeg, { nil: undefined, freq: 2 }))
    .map(([[origin, destination], headingDeg]) => ({
      origin,
      destination,
      headingDeg,
      departureTimeMs: DEPARTURE_TIME_MS,
    }))
  return fc.sample(request, { seed: SEED, numRuns: count, unbiased: true })
}
