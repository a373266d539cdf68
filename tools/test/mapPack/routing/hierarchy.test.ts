import { createMemoryReader } from '../../../../mobile/domain/mapPack/ByteRangeReader'
import { openRoutingGraph } from '../../../../mobile/domain/routing/graph/openRoutingGraph'
import { buildRoute } from '../../../../mobile/domain/routing/route/buildRoute'
import { snapToRoad } from '../../../../mobile/domain/routing/snapToRoad'
import { findAccessViolations, findRestrictionViolations } from '../../../evaluate/routing/findViolations'
import { sampleRouteRequests } from '../../../evaluate/routing/sampleRouteRequests'
import { readBoundaries } from '../../../mapPack/boundaries'
import { OsmData } from '../../../mapPack/osm/OsmData'
import { buildTurnGraph } from '../../../mapPack/routing/turns/buildTurnGraph'
import { DijkstraSearch } from '../../../mapPack/routing/turns/DijkstraSearch'
import { createGridMap } from '../support/createGridMap'

const REQUEST_COUNT = 150

const isAscendingFromZero = (values) => values.every((value, index) => value >= (values[index - 1] ?? 0))

describe.each([1, 2, 3])('the hierarchy of random grid %i', (seed) => {
  const map = createGridMap(seed)
  const osm = OsmData.fromElements(map.elements)
  const turnGraph = buildTurnGraph(osm, readBoundaries(osm).territory)
  const pack = openRoutingGraph(createMemoryReader(map.buildFiles().base), null)
  const searches = sampleRouteRequests(pack, REQUEST_COUNT).map((request) => {
    const positions = [snapToRoad(pack, request.origin, request.headingDeg), snapToRoad(pack, request.destination)]
    return { request, positions, path: pack.pathFinder.findPath(...positions) }
  })

  it('finds the same cost as plain Dijkstra', () => {
    const dijkstra = new DijkstraSearch(turnGraph)

    expect(searches.map(({ path }) => path.cost)).toEqual(
      searches.map(({ positions }) => dijkstra.findPath(...positions).cost),
    )
  })

  it('returns connected paths that obey one-way streets', () => {
    expect(searches.flatMap(({ path }) => findAccessViolations(osm, turnGraph.network, path.edges))).toEqual([])
  })

  it('breaks no restriction', () => {
    expect(searches.flatMap(({ path }) => findRestrictionViolations(osm, turnGraph.network, path.edges))).toEqual([])
  })

  it('has restrictions that a search without them breaks', () => {
    const unrestrictedOsm = OsmData.fromElements(map.elements.filter(({ tags }) => !tags?.restriction))
    const dijkstra = new DijkstraSearch(buildTurnGraph(unrestrictedOsm, pack.territory))
    const paths = searches.map(({ positions }) => dijkstra.findPath(...positions))

    expect(paths.flatMap(({ edges }) => findRestrictionViolations(osm, turnGraph.network, edges))).not.toEqual([])
  })

  it.each([
    ['distances', ({ geometry }) => geometry.distancesM],
    ['durations', ({ geometry }) => geometry.durationsS],
    ['manoeuvres', ({ maneuvers }) => maneuvers.map(({ distanceM }) => distanceM)],
  ])('returns routes whose %s ascend', (_, listValues) => {
    const sequences = searches.map(({ path, request }) => listValues(buildRoute(pack, path, request)))

    expect(sequences.filter((values) => !isAscendingFromZero(values))).toEqual([])
  })
})
