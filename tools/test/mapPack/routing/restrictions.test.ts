import { TestMap } from '../support/TestMap'

// A dual carriageway with three crossings, and a side street s.
// h <- g <- f <- e
// |    |    |    |
// a -> b -> c -> d
//      s
const createMap = () => {
  const oneWay = { oneway: 'yes' }
  return new TestMap(
    // prettier-ignore
    { a: [0, 0], b: [200, 0], c: [400, 0], d: [600, 0], e: [600, 90], f: [400, 90], g: [200, 90], h: [0, 90], s: [200, -900] },
    { ab: oneWay, bc: oneWay, cdef: oneWay, fg: oneWay, gha: oneWay, bg: {}, cf: {}, sb: {} },
  )
}

const LEFT_TURN_AT_B = { from: 'ab', via: 'b', to: 'bg' }
const U_TURN_VIA_BG = { from: 'ab', via: 'bg', to: 'gha' }

describe('via-node restrictions', () => {
  it.each([
    { restriction: 'no_left_turn' },
    { type: 'restriction:motorcar', restriction: 'no_left_turn' },
    { 'restriction:motorcar': 'no_left_turn' },
    { restriction: 'no_left_turn', except: 'psv' },
    { 'restriction:conditional': 'no_left_turn @ (07:00-19:00)' },
  ])('obeys %j', (tags) => {
    expect(createMap().addRelation(tags, LEFT_TURN_AT_B).getRouteNodes('a', 'h')).toBe('abcfgh')
  })

  it.each([
    { 'restriction:hgv': 'no_left_turn' },
    { type: 'restriction:hgv', restriction: 'no_left_turn' },
    { restriction: 'no_left_turn', except: 'psv;motorcar' },
  ])('ignores %j', (tags) => {
    expect(createMap().addRelation(tags, LEFT_TURN_AT_B).getRouteNodes('a', 'h')).toBe('abgh')
  })

  it('obeys a mandatory direction', () => {
    const map = createMap().addRelation({ restriction: 'only_straight_on' }, { from: 'ab', via: 'b', to: 'bc' })

    expect(map.getRouteNodes('a', 'h')).toBe('abcfgh')
  })

  it('ignores a mandatory turn against a one-way road', () => {
    const map = createMap().addRelation({ restriction: 'only_left_turn' }, { from: 'sb', via: 'b', to: 'ab' })

    expect(map.getRouteNodes('s', 'c')).toBe('sbc')
  })

  describe('with a to way that runs through the junction', () => {
    const map = new TestMap(
      { s: [0, -200], x: [0, 0], w: [-200, 0], e: [200, 0], n: [0, 200] },
      { sx: {}, wxe: {}, enw: {} },
    ).addRelation({ restriction: 'no_left_turn' }, { from: 'sx', via: 'x', to: 'wxe' })

    it('forbids the named turn', () => {
      expect(map.getRouteNodes('s', 'w')).toBe('sxenw')
    })

    it('permits the opposite turn', () => {
      expect(map.getRouteNodes('s', 'e')).toBe('sxe')
    })
  })
})

describe('via-way restrictions', () => {
  const createNoUTurnMap = () => createMap().addRelation({ restriction: 'no_u_turn' }, U_TURN_VIA_BG)

  it('forbids the whole sequence', () => {
    expect(createNoUTurnMap().getRouteNodes('a', 'h')).toBe('abcfgh')
  })

  it('permits the via and to ways from another street', () => {
    expect(createNoUTurnMap().getRouteNodes('s', 'h')).toBe('sbgh')
  })

  it('reaches a destination on the via way', () => {
    expect(createNoUTurnMap().getRoute('a', [200, 50]).distanceM).toBeCloseTo(250, 0)
  })

  it('follows a restriction over two via ways', () => {
    const map = createNoUTurnMap().addRelation({ restriction: 'no_u_turn' }, { from: 'ab', via: 'bc cf', to: 'fg' })

    expect(map.getRouteNodes('a', 'h')).toBe('abcdefgh')
  })

  it('follows a mandatory sequence to its end', () => {
    const map = createMap().addRelation({ restriction: 'only_straight_on' }, { from: 'ab', via: 'bc', to: 'cdef' })

    expect(map.getRouteNodes('a', 'h')).toBe('abcdefgh')
  })

  it('obeys a via-node restriction inside the sequence', () => {
    const map = createNoUTurnMap()
      .addRelation({ restriction: 'no_left_turn' }, { from: 'ab', via: 'bc cdef', to: 'cf' })
      .addRelation({ restriction: 'no_left_turn' }, { from: 'bc', via: 'c', to: 'cf' })

    expect(map.getRouteNodes('a', 'h')).toBe('abcdefgh')
  })
})
