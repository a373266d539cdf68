import {
  findAccessViolations,
  findRestrictionViolations,
  findTerritoryViolations,
} from '../../../evaluate/routing/findViolations'
import { readBoundaries } from '../../../mapPack/boundaries'
import { OsmData } from '../../../mapPack/osm/OsmData'
import { RoadNetwork } from '../../../mapPack/routing/network/RoadNetwork'
import { TestMap } from '../../mapPack/support/TestMap'

// A bollard stands at c, and the left turn from a to n is forbidden.
//       n
// a --- b --- c --> d
const map = new TestMap(
  { a: [0, 0], b: [100, 0], c: [200, 0], d: [300, 0], n: [100, 100] },
  { ab: {}, bc: {}, cd: { oneway: 'yes' }, bn: {} },
)
  .tagNode('c', { barrier: 'bollard' })
  .addRelation({ restriction: 'no_left_turn' }, { from: 'ab', via: 'b', to: 'bn' })
const osm = OsmData.fromElements(map.elements)
const { territory } = readBoundaries(osm)
const network = new RoadNetwork(osm, territory)

const getNodeIndex = (name) => osm.findNode(map.findElement(name).id).nodeIndex

/** `edgeNames` is such as `ab bc`. */
const findEdges = (edgeNames) =>
  edgeNames
    .split(' ')
    .map(([start, end]) =>
      network.getEdgesFrom(getNodeIndex(start)).find((edge) => network.getEndNode(edge) === getNodeIndex(end)),
    )

describe('findAccessViolations', () => {
  it.each([
    ['dc', 'drives a closed direction'],
    ['ab nb', 'jumps'],
    ['bc cd', 'passes a barrier'],
  ])('reports that the path %s %s', (edgeNames, expected) => {
    expect(findAccessViolations(osm, network, findEdges(edgeNames))).toEqual([expect.stringContaining(expected)])
  })

  it('accepts a U-turn in front of a barrier', () => {
    expect(findAccessViolations(osm, network, findEdges('bc cb'))).toEqual([])
  })
})

describe('findRestrictionViolations', () => {
  it.each([
    ['ab bn', 1],
    ['cb bn', 0],
  ])('finds that the path %s breaks %i', (edgeNames, expectedCount) => {
    expect(findRestrictionViolations(osm, network, findEdges(edgeNames))).toHaveLength(expectedCount)
  })
})

describe('findTerritoryViolations', () => {
  it('reports a line across occupied territory', () => {
    const points = [map.getPoint('a'), map.getPoint([35_000, 0])]
    const line = { lats: points.map(({ lat }) => lat), lons: points.map(({ lon }) => lon) }

    expect(findTerritoryViolations(territory, line)).toEqual(['leaves the territory'])
  })
})
