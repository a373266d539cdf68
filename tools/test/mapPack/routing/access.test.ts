import { TestMap } from '../support/TestMap'

// s - a --- m --- b - t
//     |           |
//     c --------- d
const POSITIONS = { s: [-100, 0], a: [0, 0], m: [200, 0], b: [400, 0], t: [500, 0], c: [0, -200], d: [400, -200] }
const DIRECT = 'sambt'
const DETOUR = 'sacdbt'

const createMap = (directTags = {}) => new TestMap(POSITIONS, { sa: {}, amb: directTags, bt: {}, acdb: {} })

describe('way access', () => {
  it.each([
    {},
    { oneway: 'yes' },
    { access: 'no', motorcar: 'yes' },
    { access: 'unknown' },
    { hgv: 'no' },
    { 'motor_vehicle:backward': 'no' },
  ])('drives through %j', (tags) => {
    expect(createMap(tags).getRouteNodes('s', 't')).toBe(DIRECT)
  })

  it.each([
    { oneway: '-1' },
    { oneway: 'reversible' },
    { access: 'private' },
    { access: 'yes', motor_vehicle: 'no' },
    { 'motor_vehicle:forward': 'no' },
    { motor_vehicle: 'destination' },
    { highway: 'footway' },
    { highway: 'construction' },
    { smoothness: 'impassable' },
  ])('drives around %j', (tags) => {
    expect(createMap(tags).getRouteNodes('s', 't')).toBe(DETOUR)
  })

  it('treats a motorway as one-way', () => {
    expect(createMap({ highway: 'motorway' }).getRouteNodes('t', 's')).toBe('tbdcas')
  })

  it('enters a destination-only road to reach a point on it', () => {
    expect(createMap({ access: 'destination' }).getRouteNodes('s', 'm')).toBe('sam')
  })
})

describe('barriers', () => {
  it.each([{ barrier: 'bollard' }, { barrier: 'gate' }, { barrier: 'toll_booth', motor_vehicle: 'no' }])(
    'drives around %j',
    (tags) => {
      expect(createMap().tagNode('m', tags).getRouteNodes('s', 't')).toBe(DETOUR)
    },
  )

  it.each([{ barrier: 'cattle_grid' }, { barrier: 'gate', access: 'yes' }])('drives through %j', (tags) => {
    expect(createMap().tagNode('m', tags).getRouteNodes('s', 't')).toBe(DIRECT)
  })

  it('passes an untagged gate when there is no other way', () => {
    const map = new TestMap(POSITIONS, { sambt: {} }).tagNode('m', { barrier: 'gate' })

    expect(map.getRouteNodes('s', 't')).toBe(DIRECT)
  })
})

describe('avoided roads', () => {
  const AVOIDED_ROADS = [
    [{ surface: 'gravel' }, 'unpaved'],
    [{ highway: 'track' }, 'unpaved'],
    [{ '4wd_only': 'yes' }, 'fourWheelDrive'],
    [{ seasonal: 'summer' }, 'seasonal'],
    [{ 'motor_vehicle:conditional': 'no @ (Oct-May)' }, 'seasonal'],
  ]

  it.each(AVOIDED_ROADS)('drives around %j', (tags) => {
    expect(createMap(tags).getRouteNodes('s', 't')).toBe(DETOUR)
  })

  it.each(AVOIDED_ROADS)('warns of %j when there is no other way', (tags, type) => {
    const route = new TestMap(POSITIONS, { sa: {}, amb: tags, bt: {} }).getRoute('s', 't')

    expect(route.warnings).toEqual([{ type, lengthM: expect.closeTo(400, 0) }])
  })

  it('does not warn of an unpaved road that starts at the destination', () => {
    expect(new TestMap(POSITIONS, { sa: {}, amb: { surface: 'dirt' } }).getRoute('s', 'a').warnings).toEqual([])
  })

  it('treats an untagged road over Abano Pass as seasonal', () => {
    const map = new TestMap(POSITIONS, { sambt: {} }, { lat: 42.278, lon: 45.5085 })

    expect(map.getRoute('s', 't').warnings).toMatchObject([{ type: 'seasonal' }])
  })
})
