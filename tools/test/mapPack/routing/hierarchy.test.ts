import fc from 'fast-check'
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
import { TestMap } from '../support/TestMap'

const GRID_SIZE = 10
const STEPS = [1, GRID_SIZE, -1, -GRID_SIZE]
const REQUEST_COUNT = 150

const wayTags = fc.record({
  highway: fc.constantFrom('primary', 'tertiary', 'residential', 'service'),
  oneway: fc.constantFrom('no', 'no', 'no', 'yes', '-1'),
})
const restriction = fc.record({
  value: fc.constantFrom('no_left_turn', 'no_left_turn', 'only_straight_on'),
  startNode: fc.nat(GRID_SIZE ** 2 - 1),
  steps: fc.array(fc.constantFrom(...STEPS), { minLength: 2, maxLength: 4 }),
})

const getNodeName = (node) => `(${node})`
const getWayName = (...nodes) => getNodeName(Math.min(...nodes)) + getNodeName(Math.max(...nodes))

/** A street grid with random classes, one-way streets, and via-node and via-way restrictions. */
const createGridMap = (seed) => {
  const nodes = [...Array(GRID_SIZE ** 2).keys()]
  const getPosition = (node) => [(node % GRID_SIZE) * 170, Math.floor(node / GRID_SIZE) * 110]
  const map = new TestMap(Object.fromEntries(nodes.map((node) => [getNodeName(node), getPosition(node)])))
  const streets = [
    ...nodes.filter((node) => node % GRID_SIZE > 0).map((node) => [node - 1, node]),
    ...nodes.slice(GRID_SIZE).map((node) => [node - GRID_SIZE, node]),
  ]
  const tags = fc.sample(wayTags, { seed, numRuns: streets.length, unbiased: true })
  streets.forEach((street, index) => map.addWay(street.map(getNodeName), tags[index]))

  const wayNames = streets.map((street) => getWayName(...street))
  const usedFromWays = new Set()
  for (const { value, startNode, steps } of fc.sample(restriction, { seed, numRuns: 150, unbiased: true })) {
    const path = steps.reduce((visited, step) => [...visited, visited.at(-1) + step], [startNode])
    const ways = steps.map((_, index) => getWayName(path[index], path[index + 1]))
    if (
      new Set(path).size === path.length &&
      ways.every((way) => wayNames.includes(way)) &&
      !usedFromWays.has(ways[0])
    ) {
      usedFromWays.add(ways[0])
      const via = ways.slice(1, -1).join(' ') || getNodeName(path[1])
      map.addRelation({ restriction: value }, { from: ways[0], via, to: ways.at(-1) })
    }
  }
  return map
}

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

  it('returns routes whose distances, durations and manoeuvres ascend', () => {
    const sequences = searches
      .map(({ path, request }) => buildRoute(pack, path, request))
      .flatMap(({ geometry, maneuvers }) => [
        geometry.distancesM,
        geometry.durationsS,
        maneuvers.map(({ distanceM }) => distanceM),
      ])

    expect(sequences.filter((values) => !values.every((value, index) => value >= (values[index - 1] ?? 0)))).toEqual([])
  })
})
