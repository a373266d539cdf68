import { registerHeadlessTasks } from '@/runtime/createRuntime'
import { startTrip } from '@/stores/workflows/trip/startTrip'
import { buildStreetVoiceFile } from '../../../tools/voiceClips/buildStreetVoiceFile'
import { createMapBuild } from '../fakes/mapPack'
import { createCornerRoute, createGridRoute, listMotions } from '../support/drives'
import { flushPromises, startRuntime } from '../support/startRuntime'
import { createDrivingFakes, driveAlong, TRIP_DESTINATION } from '../support/trips'

const ROUTE = createCornerRoute({ streetName: { ka: 'პეკინის გამზირი', en: 'Pekini Avenue', ru: 'проспект Пекина' } })
const DETOUR = createGridRoute([
  [0, 300],
  [1000, 300],
  [1000, 2500],
])

const startDriving = async ({ fakes = null, isSubscribed = true } = {}) => {
  const context = await startRuntime({ fakes: fakes ?? (await createDrivingFakes()), isSubscribed })
  const result = await startTrip(context.runtime, TRIP_DESTINATION, ROUTE)
  await flushPromises()
  return { ...context, result, getTripState: context.stores.trip.getState }
}

const takeDetour = async (fakes) => {
  await driveAlong(fakes, ROUTE, 0, 300)
  await driveAlong(fakes, DETOUR, 15, 75)
}

const listSentences = ({ voicePlayer }) => voicePlayer.playSentence.mock.calls.map(([, sources]) => sources)

describe('the free drive', () => {
  it('is spent by the first fix of a trip', async () => {
    const { fakes, runtime } = await startDriving({ isSubscribed: false })

    await driveAlong(fakes, ROUTE, 0, 0)

    expect(await startTrip(runtime, TRIP_DESTINATION, ROUTE)).toBe('needsSubscription')
  })

  it('is not spent by a trip that never had a signal', async () => {
    const { stores, getTripState } = await startDriving({ isSubscribed: false })

    await getTripState().endTrip()

    expect(stores.entitlement.getState().usedFreeDrive).toBe(false)
  })

  it('runs to its end through a reroute and a restart', async () => {
    const { fakes } = await startDriving({ isSubscribed: false })
    fakes.router.queueResult({ status: 'found', route: DETOUR })
    await takeDetour(fakes)

    const { stores } = await startRuntime({ fakes })
    await driveAlong(fakes, DETOUR, 90, 3200)

    expect(stores.trip.getState().arrival).toMatchObject({
      destination: TRIP_DESTINATION,
      distanceM: expect.closeTo(3500, -2),
    })
  })
})

describe('a trip', () => {
  it('does not start without the location permission', async () => {
    const fakes = await createDrivingFakes()
    fakes.locationProvider.permission.status = 'denied'

    expect((await startDriving({ fakes })).result).toBe('needsLocation')
  })

  it('outlasts the subscription', async () => {
    const { fakes, getTripState } = await startDriving()

    fakes.billing.setSubscription(null)
    await driveAlong(fakes, ROUTE, 3000, 3500)

    expect(getTripState().arrival).not.toBeNull()
  })

  it('resumes near where the app was killed', async () => {
    const { fakes } = await startDriving()
    await driveAlong(fakes, ROUTE, 0, 1100)

    const { stores } = await startRuntime({ fakes })

    expect(stores.trip.getState().guidance.distanceM).toBe(1005)
  })

  it('is not resumed more than a day after its start', async () => {
    const { fakes } = await startDriving()
    fakes.tripClock.advanceTime(25 * 3_600_000)

    const { stores } = await startRuntime({ fakes })

    expect(stores.trip.getState().trip).toBeNull()
  })

  it('runs to its end although it cannot be stored', async () => {
    const { fakes } = await startRuntime({ fakes: await createDrivingFakes() })
    await (await fakes.openSqlConnection()).execAsync('PRAGMA query_only = ON')
    const { getTripState } = await startDriving({ fakes })

    await driveAlong(fakes, ROUTE, 3400, 3500)

    expect(getTripState().arrival).not.toBeNull()
  })

  it.each([
    ['ended', 0, ({ getTripState }) => getTripState().endTrip()],
    ['completed', 1, ({ fakes }) => driveAlong(fakes, ROUTE, 3400, 3500)],
  ])('is recorded and not resumed once it has %s', async (_, completed, finishTrip) => {
    const context = await startDriving()
    await finishTrip(context)

    const { stores, fakes } = await startRuntime({ fakes: context.fakes })

    const connection = await fakes.openSqlConnection()
    expect(await connection.getAllAsync('SELECT completed FROM trips', [])).toEqual([{ completed }])
    expect(stores.trip.getState().trip).toBeNull()
  })

  it('field report 4: keeps its route when rerouting fails', async () => {
    const { fakes, getTripState } = await startDriving()
    fakes.router.queueResult({ status: 'noRoute', reason: 'noRoadNearby', endpoint: 'origin' })

    await takeDetour(fakes)

    expect(getTripState().guidance).toMatchObject({ status: 'offRoute', route: ROUTE })
  })
})

describe('tracking', () => {
  it('field report 7: speaks from the background task, with no screen and no timer', async () => {
    const { fakes, runtime } = await startDriving()
    registerHeadlessTasks(runtime)
    fakes.appLifecycle.setForeground(false)

    for (const motion of listMotions(ROUTE, 2100, 2490)) {
      fakes.tripClock.advanceTime(1000)
      await fakes.backgroundLocation.runTask([{ ...motion, accuracyM: 5, timestampMs: fakes.tripClock.getTimeMs() }])
      await flushPromises()
    }

    expect(listSentences(fakes)).toEqual([['depart'], ['in300', 'turnRight'], ['turnRight']])
  })

  it('field report 8: stops a leftover task before it starts the task of a trip', async () => {
    const { fakes, runtime } = await startDriving()
    const calls = []
    fakes.backgroundLocation.stopUpdates.mockImplementation(async () => calls.push('stop'))
    fakes.backgroundLocation.startUpdates.mockImplementation(async () => calls.push('start'))

    await startTrip(runtime, TRIP_DESTINATION, ROUTE)
    await flushPromises()

    expect(calls).toEqual(['stop', 'start'])
  })

  it('leaves the task running when the system restarts the app in the background', async () => {
    const { fakes } = await startDriving()
    fakes.appLifecycle.setForeground(false)
    fakes.backgroundLocation.stopUpdates.mockClear()

    await startRuntime({ fakes })

    expect(fakes.backgroundLocation.stopUpdates).not.toHaveBeenCalled()
  })

  it('guides in the foreground when background location is refused', async () => {
    const fakes = await createDrivingFakes()
    fakes.backgroundLocation.permission.status = 'denied'
    await startDriving({ fakes })

    await driveAlong(fakes, ROUTE, 2400, 2490)

    expect([fakes.backgroundLocation.isRunning, listSentences(fakes).at(-1)]).toEqual([false, ['turnRight']])
  })

  it('stops on arrival', async () => {
    const { fakes } = await startDriving()

    await driveAlong(fakes, ROUTE, 3400, 3500)

    expect([fakes.backgroundLocation.isRunning, fakes.locationProvider.isWatched()]).toEqual([false, false])
  })
})

describe('the voice', () => {
  it('speaks a street name from the street-names pack in the chosen voice', async () => {
    const synthesizeClip = (_, voice) => Uint8Array.of(voice === 'male' ? 2 : 1)
    const { bytes } = buildStreetVoiceFile(['პეკინის გამზირი'], {
      buildId: 'build-1',
      maxByteLength: 9000,
      synthesizeClip,
    })
    const fakes = await createDrivingFakes({ build: createMapBuild({ streetNames: { 'street-voice.bin': bytes } }) })
    const { stores } = await startDriving({ fakes })
    await stores.guidanceSettings.getState().updateSettings({ voice: 'male' })

    await driveAlong(fakes, ROUTE, 2100, 2250)

    expect(fakes.voicePlayer.playSentence).toHaveBeenLastCalledWith('male', ['in300', 'turnRight', Uint8Array.of(2)])
  })

  it('is silent while muted', async () => {
    const { fakes, stores } = await startDriving()

    await stores.guidanceSettings.getState().updateSettings({ isMuted: true })
    await driveAlong(fakes, ROUTE, 2100, 3500)

    expect(listSentences(fakes)).toEqual([['depart']])
  })

  it('moves on from a sentence that never ends', async () => {
    const fakes = await createDrivingFakes()
    const { playSentence, stopPlayback } = fakes.voicePlayer
    playSentence.mockImplementationOnce(() => new Promise((resolve) => stopPlayback.mockImplementation(resolve)))
    await startDriving({ fakes })

    await driveAlong(fakes, ROUTE, 1700, 2490)

    expect(listSentences(fakes).at(-1)).toEqual(['turnRight'])
  })
})
