import { connectCar } from '../support/carScreen'
import { createCornerRoute, getGridPoint } from '../support/drives'
import { flushPromises, startRuntime } from '../support/startRuntime'
import { TRIP_DESTINATION } from '../support/trips'

const pressStartWithoutAccess = async () => {
  const app = await connectCar({ isSubscribed: false })
  await app.stores.entitlement.getState().markFreeDriveUsed()
  await app.car.openPreview()
  await app.car.pressButtons('Start')
  return app
}

describe('starting a trip in the car', () => {
  it('starts the trip on the phone too', async () => {
    const { car, stores } = await connectCar()
    await car.openPreview()

    await car.pressButtons('Start')

    expect(stores.trip.getState().trip.destination).toEqual(TRIP_DESTINATION)
  })

  it('starts one trip for a double press', async () => {
    const { car, fakes, stores } = await connectCar()
    await car.openPreview()
    const tripIds = new Set()
    stores.trip.subscribe(({ trip }) => tripIds.add(trip.id))

    fakes.carDisplay.sendCommand({ type: 'startTrip' })
    await car.sendCommand({ type: 'startTrip' })

    expect(tripIds.size).toBe(1)
  })

  it('puts the destination first among the recent ones', async () => {
    const { car, stores } = await connectCar()
    await stores.places
      .getState()
      .addRecentDestination({ label: 'Zoo', detail: null, coordinate: getGridPoint(0, 900) })
    await car.openPreview()

    await car.pressButtons('Start')

    expect(stores.places.getState().recentDestinations.map(({ label }) => label)).toEqual(['Vake Park', 'Zoo'])
  })

  it('asks for the location permission when it was withdrawn after the preview', async () => {
    const { car, fakes } = await connectCar()
    await car.openPreview()
    fakes.locationProvider.permission.status = 'denied'

    await car.pressButtons('Start')

    expect(car.getView().page.title).toBe('Location is off for this app')
  })

  it('warns of a destination near the occupation line', async () => {
    const { car } = await connectCar()
    await car.openPreview(createCornerRoute({}, { warnings: [{ type: 'nearOccupationLine' }] }))

    await car.pressButtons('Start')

    expect(car.getView()).toMatchObject({ guidance: null, page: { title: 'Occupation line nearby' } })
  })
})

describe('the safety notice', () => {
  it('precedes the first drive', async () => {
    const { car } = await connectCar({ hasSeenDriveNotice: false })
    await car.openPreview()

    await car.pressButtons('Start')

    expect(car.getView()).toMatchObject({ guidance: null, page: { title: 'Road signs come first' } })
  })

  it('does not precede the second drive', async () => {
    const { car } = await connectCar({ hasSeenDriveNotice: false })
    await car.openPreview()
    await car.pressButtons('Start', 'Continue', 'End trip', 'End trip')
    await car.openPreview()

    await car.pressButtons('Start')

    expect(car.getView().guidance).not.toBeNull()
  })

  it('is remembered after a restart', async () => {
    const { car, fakes } = await connectCar({ hasSeenDriveNotice: false })
    await car.openPreview()
    await car.pressButtons('Start', 'Continue')

    const { stores } = await startRuntime({ fakes })

    expect(stores.carScreen.getState().hasSeenSignsNotice).toBe(true)
  })
})

describe('the free drive', () => {
  it('needs a confirmation of its own after the safety notice', async () => {
    const { car } = await connectCar({ isSubscribed: false, hasSeenDriveNotice: false })
    await car.openPreview()

    await car.pressButtons('Start', 'Continue')

    expect(car.getView()).toMatchObject({ guidance: null, page: { title: 'This is your one free drive' } })
  })

  it.each([
    ['Use my free drive', true],
    ['Cancel', false],
  ])('after "%s" and a fix, usedFreeDrive is %s', async (label, expected) => {
    const { car, stores } = await connectCar({ isSubscribed: false })
    await car.openPreview()

    await car.pressButtons('Start', label)
    await car.sendFix()

    expect(stores.entitlement.getState().usedFreeDrive).toBe(expected)
  })

  it('once spent, tells the driver to subscribe on the phone', async () => {
    const { car } = await pressStartWithoutAccess()

    expect(car.getView()).toMatchObject({
      guidance: null,
      page: { text: 'When parked, subscribe in the app on your phone.' },
    })
  })

  it('returns to the preview when the driver has subscribed', async () => {
    const { car, fakes, stores } = await pressStartWithoutAccess()

    fakes.billing.setSubscription({ plan: 'yearly', expiresAt: null })
    await stores.entitlement.getState().refreshEntitlement()
    await flushPromises()

    expect(car.getView().page.kind).toBe('preview')
  })
})
