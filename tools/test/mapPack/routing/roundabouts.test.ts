import { TestMap } from '../support/TestMap'

// The ring is abcd, anticlockwise from the south. Its arms lead south, east, north and west.
// prettier-ignore
const POSITIONS = {
  a: [0, -30], b: [30, 0], c: [0, 30], d: [-30, 0],
  s: [0, -300], e: [300, 0], n: [0, 300], w: [-300, 0], f: [50, 0], z: [3000, -3000],
}

const createMap = (eastWays) =>
  new TestMap(POSITIONS, { abcda: { junction: 'roundabout' }, sa: {}, cn: {}, dw: {}, ...eastWays })

describe('roundabouts', () => {
  it.each([
    ['e', 1, 'right'],
    ['n', 2, 'straight'],
    ['w', 3, 'left'],
  ])('leaves for %s by exit %i, which is %s', (destination, exitNumber, direction) => {
    const { maneuvers } = createMap({ be: {} }).getRoute('s', destination)

    expect(maneuvers.slice(1, -1)).toMatchObject([{ type: 'roundabout', direction, roundaboutExit: { exitNumber } }])
  })

  it('field report 2: counts a service road', () => {
    expect(createMap({ be: { highway: 'service' } }).getInstructions('s', 'w')).toEqual(['roundabout 3'])
  })

  it('counts a long service road that is drawn as several ways', () => {
    const map = createMap({ bf: { highway: 'service' }, fe: { highway: 'service', bridge: 'yes' } })

    expect(map.getInstructions('s', 'w')).toEqual(['roundabout 3'])
  })

  it('counts a short service road that leaves at the entry', () => {
    expect(createMap({ af: { highway: 'service' } }).getInstructions('s', 'w')).toEqual(['roundabout 3'])
  })

  it('counts two exits at one node', () => {
    expect(createMap({ be: {}, bz: {} }).getInstructions('s', 'w')).toEqual(['roundabout 4'])
  })

  it.each([
    ['a one-way entrance', { szeb: { oneway: 'yes' } }],
    ['a footpath', { be: { highway: 'footway' } }],
    ['a private road', { be: { access: 'private' } }],
    ['a short service road', { bf: { highway: 'service' } }],
    ['a driveway', { be: { highway: 'service', service: 'driveway' } }],
    ['a service road that returns to the ring', { bec: { highway: 'service', oneway: 'yes' } }],
  ])('does not count %s', (_, eastWays) => {
    expect(createMap(eastWays).getInstructions('s', 'w')).toEqual(['roundabout 2'])
  })

  it('counts from the car when the route starts on the ring', () => {
    expect(createMap({ be: {} }).getInstructions([15, 15], 'w')).toEqual(['roundabout 2'])
  })

  it('names no exit when the route ends on the ring', () => {
    expect(createMap({ be: {} }).getInstructions('s', [15, 15])).toEqual([])
  })
})
