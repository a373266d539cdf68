import fc from 'fast-check'
import { TestMap } from './TestMap'

const GRID_SIZE = 10
const STEPS = [1, GRID_SIZE, -1, -GRID_SIZE]
const RESTRICTION_SAMPLE_COUNT = 150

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
export const createGridMap = (seed) => {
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
  for (const { value, startNode, steps } of fc.sample(restriction, {
    seed,
    numRuns: RESTRICTION_SAMPLE_COUNT,
    unbiased: true,
  })) {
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
