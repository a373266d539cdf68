import fc from 'fast-check'
import { movePoint } from '../../../mobile/domain/geo/bearing'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { getForwardEdge } from '../../../mobile/domain/routing/graph/edges'
import type { RoutingGraph } from '../../../mobile/domain/routing/graph/openRoutingGraph'
import type { RoadGeometry } from '../../../mobile/domain/routing/graph/RoadGeometry'
import { getPointAtDistance } from '../../../mobile/domain/routing/routeGeometry'
import type { RouteRequest } from '../../../mobile/domain/routing/Router'
import { getTerritoryStatus } from '../../../mobile/domain/routing/territory'
import { DEPARTURE_TIME_MS } from './routeCases'

const SEED = 1
const MAX_ROADSIDE_DISTANCE_M = 60
const MAX_LOCAL_TRIP_M = 3000

const anyBearingDeg = fc.nat(359)

const generateNearbyPoint = (center: LatLon, maxDistanceM: number): fc.Arbitrary<LatLon> =>
  fc
    .record({ bearingDeg: anyBearingDeg, distanceM: fc.nat(maxDistanceM) })
    .map(({ bearingDeg, distanceM }) => movePoint(center, bearingDeg, distanceM))

const generateRoadsidePoint = (geometry: RoadGeometry): fc.Arbitrary<LatLon> =>
  fc.record({ road: fc.nat(geometry.roadCount - 1), percent: fc.nat(100) }).chain(({ road, percent }) => {
    const line = geometry.traceEdges([getForwardEdge(road)])
    const lengthM = line.edgeStartsM[1]
    return generateNearbyPoint(getPointAtDistance(line, (lengthM * percent) / 100), MAX_ROADSIDE_DISTANCE_M)
  })

/** The same requests on each call, between points beside random roads. Half have a heading, and a third are local. */
export const sampleRouteRequests = ({ geometry, territory }: RoutingGraph, count: number): RouteRequest[] => {
  const isAccessible = (point: LatLon): boolean => getTerritoryStatus(territory, point) === 'accessible'
  const roadsidePoint = generateRoadsidePoint(geometry).filter(isAccessible)
  const request = roadsidePoint.chain((origin) =>
    fc.record({
      origin: fc.constant(origin),
      destination: fc.oneof(
        { arbitrary: roadsidePoint, weight: 2 },
        { arbitrary: generateNearbyPoint(origin, MAX_LOCAL_TRIP_M).filter(isAccessible), weight: 1 },
      ),
      headingDeg: fc.option(anyBearingDeg, { nil: undefined, freq: 2 }),
      departureTimeMs: fc.constant(DEPARTURE_TIME_MS),
    }),
  )
  return fc.sample(request, { seed: SEED, numRuns: count, unbiased: true })
}
