import fc from 'fast-check'
import { getTripProgress } from '@/domain/guidance/tripProgress'
import { createCornerRoute, createStraightRoute, getGridPoint, startDrive } from '../../support/drives'

const createRoundaboutRoute = (exitNumber, exitM = 2540) =>
  createCornerRoute({
    type: 'roundabout',
    roundaboutExit: { exitNumber, distanceM: exitM, location: getGridPoint(exitM - 2500, 2500) },
  })

const createLane = (direction, isActive) => ({ directions: [direction], activeDirection: isActive ? direction : null })

describe('manoeuvre prompts', () => {
  it('speaks a whole town drive', () => {
    const drive = startDrive(createCornerRoute()).followRoute(0, 3500)

    expect(drive.sentences).toEqual([['in300', 'turnRight'], ['turnRight'], ['in300', 'arriveAhead'], ['arrived']])
  })

  it('starts earlier and adds a stage at highway speed', () => {
    const drive = startDrive(createCornerRoute()).followRoute(0, 2490, 30)

    expect(drive.sentences).toEqual([['in2000', 'turnRight'], ['in700', 'turnRight'], ['turnRight']])
  })

  it('gives the final prompt once, at least 4 s before the turn, at any speed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 3, max: 40 }), (speedMps) => {
        const drive = startDrive(createCornerRoute()).followRoute(1500, 2500 - 4 * speedMps, speedMps)

        expect(drive.sentences.filter((sentence) => sentence.length === 1)).toEqual([['turnRight']])
      }),
    )
  })

  it('names the street and the lane in the advance notice', () => {
    const streetName = { ka: 'პეკინის გამზირი', en: 'Pekini Avenue', ru: 'проспект Пекина' }
    const lanes = [createLane('straight', false), createLane('right', true)]

    const drive = startDrive(createCornerRoute({ streetName, lanes })).followRoute(2000, 2300)

    expect(drive.sentences).toEqual([['in300', 'turnRight', { streetName: 'პეკინის გამზირი' }, 'useRightLane']])
  })

  it('names no lane when every lane leads along the route', () => {
    const lanes = [createLane('right', true), createLane('right', true)]

    expect(startDrive(createCornerRoute({ lanes })).followRoute(2000, 2300).sentences).toEqual([['in300', 'turnRight']])
  })

  it('adds a manoeuvre that follows at once', () => {
    const maneuvers = [
      { type: 'turn', direction: 'right', distanceM: 1000 },
      { type: 'uTurn', direction: 'uTurn', distanceM: 1060 },
    ]

    const drive = startDrive(createStraightRoute({ maneuvers })).followRoute(600, 990)

    expect(drive.sentences.at(-1)).toEqual(['turnRight', 'afterThat', 'makeUTurn'])
  })

  it('does not repeat the middle one of three manoeuvres in a row', () => {
    const maneuvers = ['right', 'left', 'slightRight'].map((direction, index) => ({
      type: 'turn',
      direction,
      distanceM: 1000 + 20 * index,
    }))

    const drive = startDrive(createStraightRoute({ maneuvers })).followRoute(930, 1010)

    expect(drive.sentences).toEqual([
      ['turnRight', 'afterThat', 'turnLeft'],
      ['afterThat', 'turnSlightRight'],
    ])
  })

  it('says how long to follow a long road', () => {
    expect(startDrive(createStraightRoute()).followRoute(100, 1000).sentences).toEqual([['followRoad', 'over3Km']])
  })

  it('field reports 1 and 2: screen and voice use the exit number of the route', () => {
    const drive = startDrive(createRoundaboutRoute(3)).followRoute(2000, 2300)

    expect(getTripProgress(drive.state).maneuver.roundaboutExit.exitNumber).toBe(3)
    expect(drive.sentences).toEqual([['in300', 'exit3']])
  })

  it('speaks no number for an exit that has no clip', () => {
    expect(startDrive(createRoundaboutRoute(9)).followRoute(2000, 2300).sentences).toEqual([
      ['in300', 'enterRoundabout'],
    ])
  })

  it('repeats the exit inside a long roundabout', () => {
    const drive = startDrive(createRoundaboutRoute(4, 2800)).followRoute(2400, 2790)

    expect(drive.sentences).toEqual([['exit4'], ['exit4']])
  })

  it('does not arrive before a turn that is just short of the destination', () => {
    const route = createStraightRoute({ maneuvers: [{ type: 'turn', direction: 'right', distanceM: 4990 }] })

    expect(startDrive(route).followRoute(4955, 4985).state.status).toBe('driving')
  })

  it('keeps the turn on screen while the car waits just before it', () => {
    const drive = startDrive(createCornerRoute()).followRoute(2400, 2490)

    for (let second = 0; second < 20; second++) {
      drive.sendFix({ location: getGridPoint(8, 2503), speedMps: 0 })
    }

    expect(getTripProgress(drive.state).maneuver.type).toBe('turn')
  })
})
