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
