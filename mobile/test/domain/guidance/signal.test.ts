import { getTripProgress } from '@/domain/guidance/tripProgress'
import { createCornerRoute, createStraightRoute, getGridPoint, listMotions, startDrive } from '../../support/drives'

const FAR_AWAY = { lat: 1.3, lon: 18.5 }
const TUNNEL_ROUTE = createCornerRoute({ type: 'offRamp' }, { tunnels: [{ startM: 1000, endM: 2800 }] })

const enterTunnel = () => startDrive(TUNNEL_ROUTE).followRoute(0, 990)

describe('in a tunnel', () => {
  it('field report 3: moves on at the last speed and marks the position as estimated', () => {
    const { state } = enterTunnel().sendTicks(60)

    expect(state).toMatchObject({ signal: 'estimated', distanceM: expect.closeTo(1890, 0) })
  })

  it('field report 3: announces an exit inside', () => {
    expect(enterTunnel().sendTicks(100).sentences.slice(1)).toEqual([['in300', 'takeExitRight'], ['takeExitRight']])
  })

  it('field report 3: stops estimating soon after the far portal', () => {
    const { state } = enterTunnel().sendTicks(600)

    expect(state).toMatchObject({ signal: 'lost', status: 'driving', distanceM: expect.closeTo(3090, 0) })
  })

  it('moves on with inaccurate fixes alone, as on a locked phone', () => {
    const drive = enterTunnel()

    for (let second = 0; second < 100; second++) {
      drive.sendFix({ location: getGridPoint(0, 1000), accuracyM: 900 })
    }

    expect(drive.sentences.at(-1)).toEqual(['takeExitRight'])
  })

  it('announces an exit again when the estimate passed it before the car did', () => {
    const drive = enterTunnel().sendTicks(105).followRoute(2350, 2490)

    expect(drive.sentences.filter(([clipId]) => clipId === 'takeExitRight')).toHaveLength(2)
  })

  it('does not repeat an exit when the estimate was right', () => {
    const drive = enterTunnel().sendTicks(96).followRoute(2445, 2490)

    expect(drive.sentences.filter(([clipId]) => clipId === 'takeExitRight')).toHaveLength(1)
  })

  it('returns to the true position when the car was slower than estimated', () => {
    const { state } = enterTunnel()
      .sendTicks(60)
      .sendFix({ location: getGridPoint(0, 1300) })

    expect(state).toMatchObject({ signal: 'good', distanceM: expect.closeTo(1300, 0) })
  })
})

describe('impossible fixes', () => {
  it('field report 4: rejects a fix 5,200 km away after a tunnel', () => {
    const drive = enterTunnel().sendTicks(120).sendFix({ location: FAR_AWAY }).followRoute(2820, 3500)

    expect([drive.state.status, drive.rerouteRequests]).toEqual(['arrived', []])
  })

  it('recovers when it was the first fix that was wrong', () => {
    const { state } = startDrive(createStraightRoute()).sendFix({ location: FAR_AWAY }).followRoute(0, 300)

    expect(state.distanceM).toBeCloseTo(300, 0)
  })

  it('rejects three jumps in a row that are each delivered twice', () => {
    const drive = startDrive(createStraightRoute()).followRoute(0, 300)

    for (let jumpIndex = 0; jumpIndex < 3; jumpIndex++) {
      drive.sendFix({ location: FAR_AWAY })
      drive.sendFix({ location: FAR_AWAY, timestampMs: drive.timeMs })
    }

    expect(drive.state.track.fix.location).not.toEqual(FAR_AWAY)
  })

  it('counts a fix that is delivered twice once', () => {
    const drive = startDrive(createStraightRoute()).followRoute(0, 300)
    const { track } = drive.state

    drive.sendFix({ location: getGridPoint(0, 300), timestampMs: drive.timeMs })

    expect(drive.state.track).toBe(track)
  })
})

describe('on the open road', () => {
  it('field report 8: tells the driver once when fixes stop', () => {
    const drive = startDrive(createStraightRoute()).followRoute(0, 300).sendTicks(60)

    expect([drive.state.signal, drive.listSentencesWith('signalLost')]).toEqual(['lost', [['signalLost']]])
  })

  it('field report 8: tells the driver when no fix ever arrives', () => {
    expect(startDrive(createStraightRoute()).sendTicks(31).sentences).toEqual([['signalLost']])
  })

  it('says when the signal is back', () => {
    const drive = startDrive(createStraightRoute()).followRoute(0, 300).sendTicks(60).followRoute(1200, 1300)

    expect(drive.sentences.at(-1)).toEqual(['signalRestored'])
  })

  it('derives the speed when the receiver reports none', () => {
    const drive = startDrive(createStraightRoute())

    listMotions(drive.state.route, 0, 300, 20).forEach(({ location }) =>
      drive.sendFix({ location, speedMps: null, courseDeg: null }),
    )

    expect(getTripProgress(drive.state).speedKmh).toBeCloseTo(72, 0)
  })
})
