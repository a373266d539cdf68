import { TestMap } from '../support/TestMap'

const PRIMARY = { highway: 'primary' }
const POSITIONS = { a: [0, 0], b: [1000, 0], c: [2000, 0], d: [3000, 0], e: [4000, 0], k: [1500, 12] }

const createMap = (ways = { abcde: PRIMARY }) => new TestMap(POSITIONS, ways)
const closeToM = (distanceM) => expect.closeTo(distanceM, 0)

describe('speed limits', () => {
  it.each([
    [{ ...PRIMARY, maxspeed: '70' }, 70, false],
    [{ ...PRIMARY, maxspeed: 'GE:urban' }, 60, false],
    [{ ...PRIMARY, maxspeed: '70', 'maxspeed:forward': '50' }, 50, false],
    [{ ...PRIMARY, maxspeed: 'signals' }, 90, true],
    [{ highway: 'residential' }, 60, true],
    [{ highway: 'living_street' }, 20, true],
  ])('gives %j the limit %i', (tags, limitKmh, isDefault) => {
    const { speedLimits } = createMap({ abcde: tags }).getRoute('a', 'e')

    expect(speedLimits).toEqual([{ startM: 0, endM: closeToM(4000), limitKmh, isDefault }])
  })

  it('applies the urban default to a main road inside a town', () => {
    const { speedLimits } = createMap().tagNode('c', { place: 'town' }).getRoute('a', 'e')

    expect(speedLimits.map(({ limitKmh }) => limitKmh)).toEqual([90, 60, 90])
  })

  it('does not raise the limit in a short untagged gap', () => {
    const signed = { ...PRIMARY, maxspeed: '50' }
    const map = new TestMap({ ...POSITIONS, c: [1100, 0] }, { ab: signed, bc: PRIMARY, cd: signed })

    expect(map.getRoute('a', 'd').speedLimits.map(({ limitKmh }) => limitKmh)).toEqual([50, 50, 50])
  })
})

describe('hazards', () => {
  const countHazards = (map) => ({
    eastbound: map.getRoute('a', 'e').hazards.length,
    westbound: map.getRoute('e', 'a').hazards.length,
  })

  it.each([
    ['speedCamera', { highway: 'speed_camera', maxspeed: '80' }, { limitKmh: 80 }],
    ['speedBump', { traffic_calming: 'hump' }, {}],
    ['levelCrossing', { railway: 'level_crossing' }, {}],
    ['mountainPass', { mountain_pass: 'yes', ele: '2395' }, { elevationM: 2395 }],
  ])('lists a %s at a junction once', (type, tags, fields) => {
    const { hazards } = createMap({ abc: PRIMARY, cde: PRIMARY }).tagNode('c', tags).getRoute([500, 0], 'e')

    expect(hazards).toMatchObject([{ type, distanceM: closeToM(1500), ...fields }])
  })

  it('omits a camera behind the origin', () => {
    expect(createMap().tagNode('k', { highway: 'speed_camera' }).getRoute([1600, 0], 'e').hazards).toEqual([])
  })

  it.each([
    [undefined, 1, 1],
    ['forward', 1, 0],
    ['backward', 0, 1],
    ['265', 1, 0],
    ['E', 0, 1],
    ['90;270', 1, 1],
    ['0', 1, 1],
  ])(
    'field report 5: warns of a roadside camera with direction=%s %i time eastbound, %i westbound',
    (direction, eastbound, westbound) => {
      const map = createMap().tagNode('k', { highway: 'speed_camera', direction })

      expect(countHazards(map)).toEqual({ eastbound, westbound })
    },
  )

  it.each([
    [['b'], 1, 0],
    [['b', 'c'], 1, 1],
  ])(
    'field report 6: warns once for each direction that the relations from %j enforce',
    (fromNodes, eastbound, westbound) => {
      const map = createMap().tagNode('k', { highway: 'speed_camera' })
      fromNodes.forEach((from) => map.addRelation({ enforcement: 'maxspeed' }, { from, device: 'k' }))

      expect(countHazards(map)).toEqual({ eastbound, westbound })
    },
  )

  it('does not warn on a street beside the road of the camera', () => {
    const map = new TestMap({ ...POSITIONS, p: [1000, 20], q: [2000, 20] }, { abcde: PRIMARY, bpq: {} })

    expect(map.tagNode('k', { highway: 'speed_camera' }).getRoute('p', 'q').hazards).toEqual([])
  })
})

describe('average-speed sections', () => {
  const map = createMap()
    .addRelation({ enforcement: 'average_speed', maxspeed: '70' }, { from: 'k', to: 'c' })
    .addRelation({ enforcement: 'average_speed' }, { from: 'c', to: 'd' })

  it('lists adjoining sections separately, with their own limit or that of the road', () => {
    expect(map.getRoute('a', 'e').averageSpeedSections).toEqual([
      { startM: closeToM(1500), endM: closeToM(2000), limitKmh: 70 },
      { startM: closeToM(2000), endM: closeToM(3000), limitKmh: 90 },
    ])
  })

  it('omits the sections of the other direction', () => {
    expect(map.getRoute('e', 'a').averageSpeedSections).toEqual([])
  })

  it('keeps the rest of a section that the route starts in', () => {
    expect(map.getRoute([2400, 0], 'e').averageSpeedSections).toMatchObject([{ startM: 0, endM: closeToM(600) }])
  })
})

describe('structures and elevation', () => {
  const map = createMap({ ab: { bridge: 'yes' }, bcd: { tunnel: 'yes' }, de: {} })
  const getEastM = ({ lon }) => (4000 * (lon - map.getPoint('a').lon)) / (map.getPoint('e').lon - map.getPoint('a').lon)

  it('lists bridges and tunnels', () => {
    expect(map.getRoute('a', 'e')).toMatchObject({
      bridges: [{ startM: 0, endM: closeToM(1000) }],
      tunnels: [{ startM: closeToM(1000), endM: closeToM(3000) }],
    })
  })

  it('samples the elevation in the direction of travel', () => {
    const route = map.getRoute([3900, 0], [3450, 0], { getElevationM: (point) => getEastM(point) * 0.08 })

    expect(route.elevationProfile.map(({ elevationM }) => elevationM)).toEqual([312, 303, 294, 285, 276])
  })

  it('ignores the mountain above a tunnel', () => {
    const getElevationM = (point) => (Math.abs(getEastM(point) - 2000) < 500 ? 1500 : 700)
    const { elevationProfile } = map.getRoute('a', 'e', { getElevationM })

    expect(Math.max(...elevationProfile.map(({ elevationM }) => elevationM))).toBe(700)
  })

  it('stays level where the model ends', () => {
    const getElevationM = (point) => (getEastM(point) < 3500 ? 700 : null)
    const { elevationProfile } = map.getRoute('a', 'e', { getElevationM })

    expect(elevationProfile.at(-1).elevationM).toBe(700)
  })

  it('has no profile outside the model', () => {
    expect(map.getRoute('a', 'e', { getElevationM: () => null }).elevationProfile).toEqual([])
  })

  it('has no profile in a pack without elevation', () => {
    expect(map.getRoute('a', 'e').elevationProfile).toEqual([])
  })
})
