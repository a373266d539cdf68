import { TestMap } from '../support/TestMap'

jest.mock('../../../../mobile/domain/routing/graph/arcEncoding', () => {
  const arcEncoding = jest.requireActual('../../../../mobile/domain/routing/graph/arcEncoding')
  return { ...arcEncoding, getArcEncoding: () => arcEncoding.getArcEncoding(8_000_000) }
})

describe('a pack with the arc encoding of a graph of 8 million vertices', () => {
  it('gives a route across shortcuts', () => {
    const map = new TestMap(
      { a: [0, 0], b: [200, 0], c: [400, 0], d: [600, 0], e: [800, 0], n: [600, 200] },
      { ab: {}, bc: {}, cd: {}, de: {}, dn: {} },
    )

    expect(map.getRouteNodes('a', 'n')).toBe('abcdn')
  })
})
