import { TestMap } from '../support/TestMap'

const POSITIONS = {
  a: [0, 0],
  b: [1000, 0],
  c: [2000, 0],
  d: [3000, 0],
  e: [4000, 0],
  n: [2000, 3000],
  m: [2000, 3100],
}
const TRACK = { highway: 'track' }
const TBILISI = { lat: 41.72, lon: 44.78 }

describe('duration', () => {
  it.each([
    [{}, 65],
    [{ maxspeed: '40' }, 34],
    [{ surface: 'gravel' }, 30],
    [{ surface: 'sett' }, 46],
    [{ smoothness: 'bad' }, 46],
    [{ lanes: '1' }, 39],
    [{ narrow: 'yes' }, 39],
    [{ lanes: '1', oneway: 'yes' }, 65],
  ])('drives an empty rural main road with %j at %i km/h', (tags, expectedKmh) => {
    const map = new TestMap(POSITIONS, { abcde: { highway: 'primary', ...tags }, ena: TRACK, nm: TRACK })
    const { distanceM, durationS } = map.getRoute('a', 'e')

    expect(distanceM / 1000 / (durationS / 3600)).toBeCloseTo(expectedKmh)
  })

  it('slows down as the morning traffic builds up during the trip', () => {
    const map = new TestMap(POSITIONS, { abcde: { maxspeed: '5' } }, TBILISI)
    const departureTimeMs = Date.parse('2027-01-13T07:00:00+04:00')
    const firstHalfS = map.getRoute('a', 'c', { departureTimeMs }).durationS
    const secondHalfS = map.getRoute('a', 'e', { departureTimeMs }).durationS - firstHalfS

    expect(secondHalfS / firstHalfS).toBeGreaterThan(1.05)
  })
})
