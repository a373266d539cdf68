import { TestMap } from '../support/TestMap'

// The car drives east between a and b, and its destination is behind it.
//       n
// a --- b ------- c ------- d
const POSITIONS = { a: [0, 0], b: [400, 0], c: [1300, 0], d: [9000, 0], n: [400, 3000] }

const getReturnNodes = (ways) => new TestMap(POSITIONS, ways).getRouteNodes([300, 0], 'a', { headingDeg: 90 })

describe('U-turns', () => {
  it('announces one at a dead end', () => {
    expect(new TestMap(POSITIONS, { ab: {} }).getInstructions([300, 0], 'a', { headingDeg: 90 })).toEqual([
      'uTurn uTurn',
    ])
  })

  it('turns round where a main road meets a street', () => {
    expect(getReturnNodes({ abc: { highway: 'primary' }, bn: {} })).toBe('ba')
  })

  it('does not turn round at a service road', () => {
    expect(getReturnNodes({ abc: { highway: 'primary' }, bn: { highway: 'service' } })).toBe('bcba')
  })

  it('turns round on a long country road before its end', () => {
    expect(getReturnNodes({ abcd: { highway: 'unclassified' } })).toBe('bcba')
  })

  it.each([{ highway: 'trunk' }, { highway: 'unclassified', tunnel: 'yes' }])(
    'does not turn round between the junctions of %j',
    (tags) => {
      expect(getReturnNodes({ abcd: tags })).toBe('bcdcba')
    },
  )
})
