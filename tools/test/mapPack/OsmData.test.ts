import { assembleRings } from '../../mapPack/osm/assembleRings'
import { OsmData } from '../../mapPack/osm/OsmData'

const NODES = [1, 2, 3, 4, 5].map((id) => ({ type: 'node', id, lat: id, lon: id % 2 }))

const createOsm = (...wayRefs) =>
  OsmData.fromElements([...wayRefs.map((refs, id) => ({ type: 'way', id, refs })), ...NODES])
const listLats = (points) => points.map(({ lat }) => lat)

describe('OsmData', () => {
  it('does not bridge a missing node of a clipped way', () => {
    const osm = createOsm([1, 2, 99, 3, 4, 5])

    expect(listLats(osm.getPoints(osm.findWay(0).nodeIndexes))).toEqual([3, 4, 5])
  })

  it('rejects ids that do not ascend', () => {
    expect(() => createOsm().addElement(NODES[0])).toThrow('node 1 follows 5')
  })
})

describe('assembleRings', () => {
  const relation = { members: [0, 1, 2].map((ref) => ({ type: 'way', ref, role: 'outer' })) }

  it('joins ways of any order and direction', () => {
    const { outerRings } = assembleRings(createOsm([3, 2], [1, 4, 3], [1, 2]), relation)

    expect(outerRings.map(listLats)).toEqual([[1, 2, 3, 4, 1]])
  })

  it('returns null when a member is missing', () => {
    expect(assembleRings(createOsm([1, 2, 3], [3, 1]), relation)).toBeNull()
  })
})
