import { TestMap } from '../support/TestMap'

describe('territory', () => {
  // The road abcd crosses occupied territory, and bnmd goes around it. The border is 100 m beyond e.
  // prettier-ignore
  const POSITIONS = {
    a: [15_000, 0], b: [19_950, 0], c: [25_000, 0], d: [31_000, 0], e: [49_900, 0], f: [50_500, 0],
    n: [19_600, 5400], m: [31_000, 5400],
  }
  const map = new TestMap(POSITIONS, { abcdef: {}, bnmd: {} })

  it('goes around occupied territory', () => {
    expect(map.getRouteNodes('a', 'e')).toBe('abnmde')
  })

  it('cuts a segment that crosses occupied territory without a node in it', () => {
    expect(new TestMap(POSITIONS, { abde: {}, bnmd: {} }).getRouteNodes('a', 'e')).toBe('abnmde')
  })

  it.each([
    [[20_010, 0], 'occupiedTerritory'],
    [[50_010, 0], 'outsideGeorgia'],
    [[NaN, NaN], 'outsideGeorgia'],
    [[0, -20_000], 'noRoadNearby'],
  ])('refuses the destination %j as %s', (destination, reason) => {
    expect(map.findRoute('a', destination)).toEqual({ status: 'noRoute', reason, endpoint: 'destination' })
  })

  it('refuses an origin beyond the line', () => {
    expect(map.findRoute('c', 'a')).toEqual({ status: 'noRoute', reason: 'occupiedTerritory', endpoint: 'origin' })
  })

  it.each([
    [19_010, [{ type: 'nearOccupationLine' }]],
    [18_990, []],
  ])('gives a destination %i m east the warnings %j', (eastM, expected) => {
    expect(map.getRoute('a', [eastM, 0]).warnings).toEqual(expected)
  })
})
