import fc from 'fast-check'
import { createNoisyReceiver } from '@/dev/simulation/gpsNoise'
import { simulateDrive } from '@/dev/simulation/simulateDrive'
import { applyReroute } from '@/domain/guidance/rerouting'
import { createCornerRoute, createGridRoute, createStraightRoute, getGridPoint, startDrive } from '../../support/drives'

const SIDE_STREET = createGridRoute([
  [0, 1000],
  [-1000, 1000],
])

const createRemainder = (fields?) =>
  createGridRoute(
    [
      [0, 1000],
      [0, 5000],
    ],
    fields,
  )

const turnIntoSideStreet = (durationS) =>
  startDrive(createStraightRoute())
    .followRoute(500, 1000, 10)
    .followRoad(SIDE_STREET, 10, 10 * durationS, 10)

describe('deviation', () => {
  it('arrives without a reroute under 10 m of noise', () => {
    const route = createCornerRoute()
    const cars = [...simulateDrive(route)]

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e6 }), (seed) => {
        const receiveFix = createNoisyReceiver({ jitterM: 10, driftM: 3 }, seed)
        const drive = startDrive(route)

        cars.forEach((car, second) => drive.sendFix(receiveFix(car, second * 1000)))

        expect([drive.state.status, drive.rerouteRequests]).toEqual(['arrived', []])
      }),
      { numRuns: 25 },
    )
  })

  it('asks for a route along the new course within 5 s of a wrong turn', () => {
    expect(turnIntoSideStreet(5).rerouteRequests).toEqual([
      { origin: expect.anything(), headingDeg: expect.closeTo(270, 0) },
    ])
  })

  it('field report 4: waits for several fixes before it asks', () => {
    expect(turnIntoSideStreet(2).rerouteRequests).toEqual([])
  })

  it('asks within 5 s of a missed turn', () => {
    const drive = startDrive(createCornerRoute()).followRoad(createStraightRoute(), 2000, 2550, 10)

    expect(drive.rerouteRequests).toHaveLength(1)
  })

  it('asks when the car drives back along the route', () => {
    const drive = startDrive(createStraightRoute()).followRoute(500, 1000, 10)

    drive.followRoad(
      createGridRoute([
        [0, 1000],
        [0, 0],
      ]),
      10,
      50,
      10,
    )

    expect(drive.rerouteRequests).toHaveLength(1)
  })

  it('lets a car leave a car park that is 100 m from the route', () => {
    const drive = startDrive(createStraightRoute()).followRoad(
      createGridRoute([
        [100, 0],
        [0, 0],
        [0, 100],
      ]),
      0,
      200,
      4,
    )

    expect(drive.rerouteRequests).toEqual([])
  })

  it('arrives when the car turns into a car park just before the destination', () => {
    const drive = startDrive(
      createGridRoute([
        [0, 0],
        [0, 1050],
      ]),
    )

    drive.followRoute(500, 1000, 10).followRoad(SIDE_STREET, 10, 50, 10)

    expect([drive.state.status, drive.rerouteRequests]).toEqual(['arrived', []])
  })

  it('ignores inaccurate fixes', () => {
    const drive = startDrive(createStraightRoute()).followRoute(0, 300)

    for (let second = 0; second < 8; second++) {
      drive.sendFix({ location: getGridPoint(150, 300), accuracyM: 200 })
    }

    expect(drive.rerouteRequests).toEqual([])
  })

  it('does not arrive at the start of a loop that ends nearby', () => {
    const loop = createGridRoute([
      [0, 0],
      [0, 300],
      [200, 300],
      [200, -200],
      [0, -200],
      [0, -20],
    ])

    expect(startDrive(loop).sendFix({ location: getGridPoint(0, -15), speedMps: 0 }).state.status).toBe('driving')
  })
})

describe('applyReroute', () => {
  it('announces the new route', () => {
    const drive = turnIntoSideStreet(5)

    expect(drive.applyStep(applyReroute(drive.state, SIDE_STREET)).sentences.at(-1)).toEqual(['rerouted'])
  })

  it('keeps the route without a word when the new one is its remainder', () => {
    const { state } = turnIntoSideStreet(5)

    expect(applyReroute(state, createRemainder())).toMatchObject({ state: { route: state.route }, prompts: [] })
  })

  it('takes the remainder of the route when it opens with a U-turn', () => {
    const route = createRemainder({ maneuvers: [{ type: 'uTurn', direction: 'uTurn', distanceM: 0 }] })

    expect(applyReroute(turnIntoSideStreet(5).state, route).state.route).toBe(route)
  })

  it('asks once for the U-turn that opens a route, while the car drives on', () => {
    const createRouteBack = (westM) =>
      createGridRoute(
        [
          [-westM, 1000],
          [0, 1000],
          [0, 2000],
        ],
        { maneuvers: [{ type: 'uTurn', direction: 'uTurn', distanceM: 0 }] },
      )
    const drive = turnIntoSideStreet(5)

    drive.applyStep(applyReroute(drive.state, createRouteBack(50))).followRoad(SIDE_STREET, 60, 100, 10)
    drive.applyStep(applyReroute(drive.state, createRouteBack(100))).followRoad(SIDE_STREET, 110, 150, 10)

    expect(drive.sentences.slice(1)).toEqual([['rerouted'], ['makeUTurn']])
  })

  it('keeps counting the distance driven', () => {
    const drive = turnIntoSideStreet(5)

    drive.applyStep(applyReroute(drive.state, SIDE_STREET)).followRoute(60, 500, 10)

    expect(drive.state.odometerM).toBeCloseTo(1500, -1)
  })

  it('field report 4: keeps the old route when no new one is found, and resumes on it', () => {
    const drive = turnIntoSideStreet(5)

    drive.applyStep(applyReroute(drive.state, null)).followRoute(1000, 5000)

    expect(drive.state.status).toBe('arrived')
  })

  it('tries again after a failure, and reports the failure once', () => {
    const drive = turnIntoSideStreet(5)

    drive.applyStep(applyReroute(drive.state, null)).followRoad(SIDE_STREET, 60, 100, 10)
    drive.applyStep(applyReroute(drive.state, null))

    expect(drive.rerouteRequests).toHaveLength(2)
    expect(drive.listSentencesWith('offRoute')).toHaveLength(1)
  })
})
