import { TestMap } from '../support/TestMap'

const PRIMARY = { highway: 'primary' }
const CROSSROADS = { s: [0, -200], x: [0, 0], n: [0, 200], w: [-200, 0], e: [200, 0] }

describe('turns', () => {
  it.each([
    ['e', ['turn right']],
    ['w', ['turn left']],
    ['n', []],
  ])('gives the route to %s at a crossroads %j', (destination, expected) => {
    expect(new TestMap(CROSSROADS, { sxn: {}, wxe: {} }).getInstructions('s', destination)).toEqual(expected)
  })

  it('says nothing where the road bends and changes name', () => {
    expect(new TestMap(CROSSROADS, { sx: { name: 'A' }, xe: { name: 'B' } }).getInstructions('s', 'e')).toEqual([])
  })

  it('says nothing where a main road bends past a driveway', () => {
    expect(new TestMap(CROSSROADS, { sxe: PRIMARY, xn: { highway: 'service' } }).getInstructions('s', 'e')).toEqual([])
  })

  it('announces a main road that turns where a street goes straight on', () => {
    expect(new TestMap(CROSSROADS, { sxe: PRIMARY, xn: {} }).getInstructions('s', 'e')).toEqual(['turn right'])
  })

  it('announces going straight on where the main road turns away', () => {
    expect(new TestMap(CROSSROADS, { sxe: PRIMARY, xn: {} }).getInstructions('s', 'n')).toEqual(['turn straight'])
  })

  it('announces a corner where a closed street goes straight on', () => {
    const map = new TestMap(CROSSROADS, { sxe: {}, xn: { motor_vehicle: 'no', psv: 'yes' } })

    expect(map.getInstructions('s', 'e')).toEqual(['turn right'])
  })

  it('announces the only possible turn onto a one-way street', () => {
    const map = new TestMap(CROSSROADS, { sx: {}, wxe: { oneway: 'yes' }, enw: {} })

    expect(map.getInstructions('s', 'e')).toEqual(['turn right'])
  })

  it('treats a staggered crossroads as one junction', () => {
    const map = new TestMap({ ...CROSSROADS, y: [10, 0], n: [10, 200] }, { sx: {}, wxye: {}, yn: {} })

    expect(map.getInstructions('s', 'n')).toEqual(['turn straight'])
  })

  it('treats a slip lane as one turn', () => {
    const map = new TestMap(
      { ...CROSSROADS, a: [0, -50], b: [10, -10], c: [50, 0] },
      { saxn: PRIMARY, wxce: PRIMARY, abc: { highway: 'primary_link', oneway: 'yes' } },
    )

    expect(map.getInstructions('s', 'e')).toEqual(['turn right'])
  })

  it('treats two left turns across a median as a U-turn', () => {
    const map = new TestMap(
      { a: [0, 0], b: [200, 0], c: [400, 0], d: [400, 25], e: [200, 25], f: [0, 25] },
      { abcdefa: { ...PRIMARY, oneway: 'yes' }, be: PRIMARY },
    )

    expect(map.getInstructions([50, 0], [50, 25])).toEqual(['uTurn uTurn'])
  })

  it('names the next street and its number in each language', () => {
    const tags = { name: 'კოსტავას ქუჩა', 'name:en': 'Kostava Street', 'name:ru': 'улица Костава', ref: 'ს 1' }

    expect(new TestMap(CROSSROADS, { sxn: {}, wxe: tags }).getRoute('s', 'e').maneuvers[1]).toMatchObject({
      streetName: { ka: 'კოსტავას ქუჩა', en: 'Kostava Street', ru: 'улица Костава' },
      roadNumber: { ka: 'ს1', en: 'S1' },
    })
  })

  it.each([
    [20, 'right'],
    [-20, 'left'],
    [0, 'straight'],
  ])('puts a destination %i m east of a northbound road on side %s', (eastM, direction) => {
    const { maneuvers } = new TestMap(CROSSROADS, { sxn: {} }).getRoute('s', [eastM, 100])

    expect(maneuvers.at(-1)).toMatchObject({ type: 'arrive', direction })
  })
})

describe('forks and ramps', () => {
  const POSITIONS = { s: [0, -500], x: [0, 0], n: [0, 500], l: [-150, 500], r: [150, 500], b: [3000, 0] }
  const RAMP = { highway: 'motorway_link', oneway: 'yes' }

  it.each([
    ['l', 'fork slightLeft'],
    ['n', 'fork straight'],
    ['r', 'fork slightRight'],
  ])('gives the route to %s at a fork of equal roads "%s"', (destination, expected) => {
    expect(new TestMap(POSITIONS, { sxn: {}, xl: {}, xr: {} }).getInstructions('s', destination)).toEqual([expected])
  })

  it.each([
    ['r', ['offRamp slightRight']],
    ['n', []],
  ])('gives the route to %s at a motorway exit %j', (destination, expected) => {
    const map = new TestMap(POSITIONS, { sxn: { highway: 'motorway' }, xr: RAMP, nrbs: {} })

    expect(map.getInstructions('s', destination)).toEqual(expected)
  })

  it('announces a fork where a slightly lesser main road is the straighter branch', () => {
    const map = new TestMap(POSITIONS, { sxr: PRIMARY, xn: { highway: 'secondary' } })

    expect(map.getInstructions('s', 'r')).toEqual(['fork slightRight'])
  })

  it('keeps the side of two forks that are a few metres apart', () => {
    const map = new TestMap({ ...POSITIONS, y: [-1, 10] }, { sxyl: {}, yn: {}, xr: {} })

    expect(map.getInstructions('s', 'l')).toEqual(['fork slightLeft'])
  })

  it('announces a motorway exit that forks at once', () => {
    const map = new TestMap(
      { ...POSITIONS, y: [2, 10], m: [70, 500] },
      { sxn: { highway: 'motorway' }, xyr: RAMP, ym: RAMP, nmrbs: {} },
    )

    expect(map.getInstructions('s', 'r')).toEqual(['offRamp slightRight'])
  })

  it('announces a ramp to a motorway', () => {
    const map = new TestMap(POSITIONS, { sxn: PRIMARY, xr: RAMP, rbs: { highway: 'motorway' } })

    expect(map.getInstructions('s', 'r')).toEqual(['onRamp slightRight'])
  })
})

describe('lanes', () => {
  const getActiveArrows = (ways, destination) =>
    new TestMap(CROSSROADS, { ...ways, wxe: {} })
      .getRoute('s', destination)
      .maneuvers[1].lanes.map(({ activeDirection }) => activeDirection)

  it('marks the lanes that lead along the route', () => {
    const ways = { sx: { 'turn:lanes:forward': 'left|through;right|right' } }

    expect(getActiveArrows(ways, 'e')).toEqual([null, 'right', 'right'])
  })

  it('reads the lanes of the direction of travel', () => {
    const ways = { xs: { 'turn:lanes:forward': 'through', 'turn:lanes:backward': 'left|right' } }

    expect(getActiveArrows(ways, 'w')).toEqual(['left', null])
  })

  it.each([
    { 'access:lanes:forward': 'yes|no' },
    { 'bus:lanes:forward': '|designated' },
    { 'psv:lanes:forward': 'yes|designated' },
  ])('never marks the bus lane of %j', (tags) => {
    const ways = { sx: { 'turn:lanes:forward': 'right|right', ...tags } }

    expect(getActiveArrows(ways, 'e')).toEqual(['right', null])
  })

  it('omits arrows that describe a later junction', () => {
    expect(getActiveArrows({ sxn: { 'turn:lanes:forward': 'left|right' } }, 'e')).toEqual([])
  })
})
