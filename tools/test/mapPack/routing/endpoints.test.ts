import { TestMap } from '../support/TestMap'

describe('snapping', () => {
  const BLOCK = { a: [0, 0], b: [400, 0], c: [400, 200], d: [0, 200] }

  it('starts and ends in the middle of an edge', () => {
    expect(new TestMap(BLOCK, { ab: {} }).getRoute([100, 20], [350, -20]).distanceM).toBeCloseTo(250, 0)
  })

  it('loops back to a point behind the car on a one-way road', () => {
    const map = new TestMap(BLOCK, { abcda: { oneway: 'yes' } })

    expect(map.getRoute([300, 0], [100, 0]).distanceM).toBeCloseTo(1000, 0)
  })

  it('sets off in the direction of travel', () => {
    const map = new TestMap({ ...BLOCK, e: [0, 900] }, { abcda: {}, de: {} })

    expect(map.getRouteNodes([300, 0], [100, 0], { headingDeg: 80 })).toBe('bcda')
  })

  it('prefers the carriageway that matches the heading to a nearer one', () => {
    const map = new TestMap({ ...BLOCK, c: [400, 20], d: [0, 20] }, { abcda: { oneway: 'yes' } })

    expect(map.getRoute([100, 15], [300, 0], { headingDeg: 90 }).distanceM).toBeCloseTo(200, 0)
  })

  it('skips a nearer road that is not connected', () => {
    const map = new TestMap({ ...BLOCK, x: [200, -50], y: [300, -50] }, { ab: {}, bc: {}, xy: {} })

    expect(map.getRoute('a', [250, -50]).distanceM).toBeCloseTo(250, 0)
  })

  it('prefers a street to the tunnel under the destination', () => {
    const map = new TestMap({ ...BLOCK, c: [400, 40], d: [0, 40] }, { ab: { tunnel: 'yes' }, adc: {} })

    expect(map.getRouteNodes('a', [200, 0])).toBe('ad')
  })

  it('returns a complete route of zero length for equal endpoints', () => {
    expect(new TestMap(BLOCK, { ab: {} }).getRoute([100, 0], [100, 0])).toMatchObject({
      distanceM: 0,
      geometry: { distancesM: [0, 0], durationsS: [0, 0] },
      maneuvers: [{ type: 'depart' }, { type: 'arrive' }],
    })
  })
})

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
