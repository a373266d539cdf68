import { addSeconds } from 'date-fns/addSeconds'
import { format } from 'date-fns/format'
import { createRuntime, registerHeadlessTasks } from '@/runtime/createRuntime'
import { startTrip } from '@/stores/workflows/trip/startTrip'
import { TEST_NOW } from '../fakes/core'
import { connectCar, createCarDriver } from '../support/carScreen'
import { createCornerRoute, createStraightRoute } from '../support/drives'
import { flushPromises, startRuntime } from '../support/startRuntime'
import { createDrivingFakes, driveAlong, TRIP_DESTINATION } from '../support/trips'

const LANES = [
  { directions: ['straight'], activeDirection: null },
  { directions: ['straight', 'right'], activeDirection: 'right' },
]
const ROUTE = createCornerRoute({ lanes: LANES, streetName: { ka: 'ვაკე', en: 'Vake Street', ru: 'Ваке' } })

const startTripOnPhone = async (options?) => {
  const app = await connectCar(options)
  await startTrip(app.runtime, TRIP_DESTINATION, ROUTE)
  await driveAlong(app.fakes, ROUTE, 0, 0)
  return app
}

const missTurn = (fakes) => driveAlong(fakes, createStraightRoute(), 15, 2700)

/** Only registers the headless tasks, as an entry point does when no phone screen mounts. */
const launchFromCar = async (fakes) => {
  const runtime = createRuntime(fakes)
  registerHeadlessTasks(runtime)
  const car = createCarDriver(fakes)
  await car.setConnected(true)
  return car
}

afterEach(() => jest.restoreAllMocks())

describe('guidance in the car', () => {
  it('shows the next manoeuvre with its lanes', async () => {
    const { car, fakes } = await startTripOnPhone()

    await driveAlong(fakes, ROUTE, 15, 2100)

    expect(car.getView().guidance.banner.next).toMatchObject({
      instruction: 'Turn right',
      roadName: 'Vake Street',
      distance: { value: 400, unit: 'meters' },
      lanes: LANES,
    })
  })

  it('shows the arrival time', async () => {
    const { car } = await startTripOnPhone()

    expect(car.getView().guidance.route.arrivalTime).toBe(format(addSeconds(TEST_NOW, 210), 'HH:mm'))
  })

  it('follows the language and the unit of the app', async () => {
    const { car, stores } = await startTripOnPhone()

    await stores.settings.getState().updateSettings({ language: 'ru', distanceUnit: 'mi' })

    expect(car.getView().guidance.banner.next).toMatchObject({
      roadName: 'Ваке',
      distance: { value: 1.6, unit: 'miles' },
    })
  })

  it('closes an open page when a trip starts on the phone', async () => {
    const { car, runtime } = await connectCar()
    await car.pressButtons('Where to?')

    await startTrip(runtime, TRIP_DESTINATION, ROUTE)

    expect(car.getView().page).toBeNull()
  })

  it('mutes the voice', async () => {
    const { car, stores } = await startTripOnPhone()

    await car.pressButtons('Mute voice')

    expect(stores.guidanceSettings.getState().isMuted).toBe(true)
  })

  it('says that it is rerouting, and then shows the new route', async () => {
    const { car, fakes, stores } = await startTripOnPhone()
    const texts = new Set()
    stores.trip.subscribe(() => {
      const { banner } = car.getView().guidance
      texts.add(banner.title ?? banner.next.instruction)
    })

    await missTurn(fakes)

    expect([...texts].slice(-2)).toEqual(expect.arrayContaining(['Finding a new route…', 'Destination ahead']))
  })

  it('says that the car is off the route when no other route exists', async () => {
    const { car, fakes } = await startTripOnPhone()
    jest
      .spyOn(fakes.router, 'findRoute')
      .mockReturnValue({ status: 'noRoute', reason: 'noRoadNearby', endpoint: 'origin' })

    await missTurn(fakes)

    expect(car.getView().guidance.banner.title).toBe('Off the route')
  })

  it('says that the signal is lost', async () => {
    const { car, fakes } = await startTripOnPhone()

    fakes.tripClock.advanceTime(120_000)
    fakes.tripClock.sendTick()

    expect(car.getView().guidance.banner.title).toBe('No GPS signal')
  })
})

describe('the end of a trip', () => {
  it('announces the arrival', async () => {
    const { car, fakes } = await startTripOnPhone()

    await driveAlong(fakes, ROUTE, 15, ROUTE.distanceM)

    expect(car.getView()).toMatchObject({
      guidance: null,
      page: { title: 'You have arrived', text: 'Vake Park, Tbilisi' },
    })
  })

  it('leaves the arrival summary on the phone, with its offer to save the parking spot', async () => {
    const { car, fakes, stores } = await startTripOnPhone()
    await driveAlong(fakes, ROUTE, 15, ROUTE.distanceM)

    await car.pressButtons('Done')

    expect(stores.trip.getState().arrival).not.toBeNull()
  })

  it('ends the trip on the phone after a confirmation in the car', async () => {
    const { car, stores } = await startTripOnPhone()

    await car.pressButtons('End trip', 'End trip')

    expect(stores.trip.getState().trip).toBeNull()
  })

  it('warns before the free drive is ended', async () => {
    const { car } = await startTripOnPhone({ isSubscribed: false })

    await car.pressButtons('End trip')

    expect(car.getView().page.text).toBe('Guidance stops, and the next trip needs a subscription.')
  })

  it('stops guidance in the car when the trip ends on the phone', async () => {
    const { car, stores } = await startTripOnPhone()

    await stores.trip.getState().endTrip()

    expect(car.getView().guidance).toBeNull()
  })
})

describe('the connection', () => {
  it('shows the same trip after a reconnection', async () => {
    const { car, stores } = await startTripOnPhone()
    const { id } = stores.trip.getState().trip

    await car.setConnected(false)
    await car.setConnected(true)

    expect(car.getView().guidance.tripId).toBe(id)
  })

  it('stops following the position when the car disconnects', async () => {
    const { car, fakes } = await connectCar()

    await car.setConnected(false)

    expect(fakes.locationProvider.isWatched()).toBe(false)
  })

  it('stops following the position when the car shows another app', async () => {
    const { car, fakes } = await connectCar()

    await car.sendCommand({ type: 'setVisible', isVisible: false })

    expect(fakes.locationProvider.isWatched()).toBe(false)
  })

  it('guides from a new subscription when the phone is locked without background location', async () => {
    const fakes = await createDrivingFakes()
    fakes.backgroundLocation.permission.status = 'denied'
    const { stores } = await startTripOnPhone({ fakes })
    const subscribeToFixes = jest.spyOn(fakes.locationProvider, 'subscribeToFixes')
    const firstFix = stores.trip.getState().guidance.track.fix
    const nextFix = { ...firstFix, timestampMs: firstFix.timestampMs + 1000 }

    fakes.appLifecycle.setForeground(false)
    subscribeToFixes.mock.calls[0][0](nextFix)

    expect(stores.trip.getState().guidance.track.fix.timestampMs).toBe(nextFix.timestampMs)
  })

  it('resumes a trip when the car launches the app', async () => {
    const { runtime, fakes } = await startRuntime({ fakes: await createDrivingFakes(), isSubscribed: true })
    await startTrip(runtime, TRIP_DESTINATION, ROUTE)

    const car = await launchFromCar(fakes)

    expect(car.getView().guidance.route.destination).toEqual(TRIP_DESTINATION)
  })

  it('lets the driver retry a failed startup', async () => {
    const { fakes } = await startRuntime()
    jest.spyOn(console, 'warn').mockImplementation()
    jest.spyOn(fakes, 'openSqlConnection').mockRejectedValueOnce(new Error('Disk full'))
    const car = await launchFromCar(fakes)

    await car.pressButtons('Try again')
    await flushPromises()

    expect(car.getView().page).toBeNull()
  })
})
