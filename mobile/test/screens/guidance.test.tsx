import { fireEvent, screen } from '@testing-library/react-native'
import { navigationRef } from '@/navigation/RootStack'
import { startTrip } from '@/stores/workflows/trip/startTrip'
import { createCornerRoute, createHazard, getGridPoint } from '../support/drives'
import { actAndFlush, openScreen, pressButton, renderApp, typeText } from '../support/renderApp'
import { startRuntime } from '../support/startRuntime'
import { createDrivingFakes, driveAlong, TRIP_DESTINATION } from '../support/trips'

const ROUTE = createCornerRoute(
  {
    streetName: { ka: 'პეკინის გამზირი', en: 'Pekini Avenue', ru: 'проспект Пекина' },
    lanes: [
      { directions: ['straight'], activeDirection: null },
      { directions: ['straight', 'right'], activeDirection: 'right' },
    ],
  },
  {
    hazards: [createHazard('speedCamera', 2450, 60)],
    elevationProfile: [
      { distanceM: 0, elevationM: 1700 },
      { distanceM: 3500, elevationM: 1900 },
    ],
  },
)

const renderGuidance = async (startM, endM, speedMps?) => {
  const context = await renderApp({ fakes: await createDrivingFakes(), isSubscribed: true })
  await actAndFlush(() => startTrip(context.runtime, TRIP_DESTINATION, ROUTE))
  await actAndFlush(() => driveAlong(context.fakes, ROUTE, startM, endM, speedMps))
  return context
}

const renderPreview = async () => {
  const context = await renderApp({ fakes: await createDrivingFakes() })
  await openScreen('RoutePreview', { destination: TRIP_DESTINATION })
  await actAndFlush(() => context.fakes.locationProvider.sendFix(getGridPoint(0, 0)))
  return context
}

describe('Start', () => {
  it('confirms the free drive and says that road signs take precedence', async () => {
    const { stores } = await renderPreview()

    await pressButton(/^Start/)

    expect(screen.getByText('This is your one free drive')).toBeOnTheScreen()
    expect(screen.getByText('Road signs come first')).toBeOnTheScreen()
    expect(stores.trip.getState().trip).toBeNull()
  })

  it('opens guidance once the free drive is confirmed', async () => {
    await renderPreview()
    await pressButton(/^Start/)

    await pressButton('Use my free drive')

    expect(navigationRef.getCurrentRoute().name).toBe('Guidance')
  })

  it('opens the Paywall after the free drive', async () => {
    const { stores } = await renderPreview()
    await actAndFlush(() => stores.entitlement.getState().markFreeDriveUsed())

    await pressButton(/^Start/)

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'navigator' } })
  })

  it('leads to the phone settings when location is refused', async () => {
    const { fakes } = await renderPreview()
    await pressButton(/^Start/)
    fakes.locationProvider.permission.status = 'denied'

    await pressButton('Use my free drive')

    expect(screen.getByText(/Allow location in the phone’s settings/)).toBeOnTheScreen()
  })
})

describe('the guidance screen', () => {
  it('shows the next manoeuvre with its distance, street and lanes', async () => {
    await renderGuidance(2270, 2300)

    for (const text of ['200 m', 'Turn right', 'Pekini Avenue']) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
    expect(screen.getByLabelText('Use lane 2 of 2, counted from the left')).toBeOnTheScreen()
  })

  it('shows a camera ahead and a speed above the limit', async () => {
    await renderGuidance(2260, 2300, 20)

    expect(screen.getByText('Camera · 150 m')).toBeOnTheScreen()
    expect(screen.getByLabelText('Speed 72 km/h, over the limit')).toBeOnTheScreen()
  })

  it('field report 8: replaces the manoeuvre with a notice when fixes stop', async () => {
    const { fakes } = await renderGuidance(0, 30)

    fakes.tripClock.advanceTime(15_000)
    await actAndFlush(() => fakes.tripClock.sendTick())

    expect(screen.getByText('No GPS signal')).toBeOnTheScreen()
  })

  it('offers to recentre after the map is dragged', async () => {
    await renderGuidance(0, 30)

    await actAndFlush(() => fireEvent(screen.getByTestId('map'), 'userPan'))

    expect(screen.getByRole('button', { name: 'Recentre' })).toBeOnTheScreen()
  })

  it('shows the altitude in the mountains', async () => {
    await renderGuidance(0, 30)

    expect(screen.getByText('Altitude 1,700 m')).toBeOnTheScreen()
  })

  it('asks before the back button ends the trip', async () => {
    await renderGuidance(0, 30)

    await actAndFlush(() => navigationRef.goBack())

    expect(screen.getByText('End this trip?')).toBeOnTheScreen()
  })

  it('lets the screen sleep again on arrival', async () => {
    const { fakes } = await renderGuidance(3450, 3500)

    expect(fakes.keepScreenAwake.mock.results[0].value).toHaveBeenCalled()
  })

  it('returns to the Navigator tab from the arrival summary', async () => {
    await renderGuidance(3450, 3500)

    await pressButton('Done')

    expect(navigationRef.getCurrentRoute().name).toBe('Map')
  })

  it('opens by itself when the app restarts during a trip', async () => {
    const { runtime, fakes } = await startRuntime({ fakes: await createDrivingFakes() })
    await startTrip(runtime, TRIP_DESTINATION, ROUTE)

    await renderApp({ fakes })

    expect(screen.getByText('Looking for GPS…')).toBeOnTheScreen()
  })
})

describe('the voice settings', () => {
  it('play a sample in the chosen voice', async () => {
    const { fakes } = await renderApp()
    await openScreen('Settings')
    await actAndFlush(() => void fireEvent.press(screen.getByRole('radio', { name: 'Male' })))

    await pressButton(/Play a sample/)

    expect(fakes.voicePlayer.playSentence).toHaveBeenCalledWith('male', ['in200', 'turnRight'])
  })
})

describe('trip details', () => {
  const openDetails = async () => {
    const context = await renderGuidance(0, 30)
    await pressButton(/Trip details/)
    return context
  }

  it('list only the steps ahead', async () => {
    await openDetails()

    expect(screen.getByText(/^Destination/)).toBeOnTheScreen()
    expect(screen.queryByText('Start driving')).toBeNull()
  })

  it('share the arrival time', async () => {
    const { fakes } = await openDetails()

    await pressButton(/^Share arrival time/)

    expect(fakes.systemActions.shareText).toHaveBeenCalledWith(expect.stringMatching(/arrive at about \d\d:\d\d/))
  })

  it('lead to guidance towards another destination', async () => {
    const { fakes, stores } = await openDetails()

    await pressButton(/^Go somewhere else/)
    await typeText('Where to?', 'gulf')
    await pressButton(/^Gulf/)
    await actAndFlush(() => driveAlong(fakes, ROUTE, 45, 45))
    await pressButton(/^Start/)
    await pressButton('Continue')

    expect(navigationRef.getCurrentRoute().name).toBe('Guidance')
    expect(stores.trip.getState().trip.destination.label).toBe('Gulf')
  })
})
