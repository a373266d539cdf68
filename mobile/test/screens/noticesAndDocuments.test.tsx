import { fireEvent, screen } from '@testing-library/react-native'
import { actAndFlush, openScreen, pressButton, renderApp } from '../support/renderApp'
import { PRIUS } from '../support/samples'
import { NEWS_ITEM, startWithCard } from '../support/serveNotices'

const INSPECTION = { type: 'inspection', dueDate: '2027-01-15', reminderDays: [7], note: '' }

afterEach(() => jest.clearAllTimers())

/** Restarts, with screens, a subscriber who has a card, after `arrangeState` has changed the phone or the server. */
const renderAfter = async (arrangeState) => {
  const context = await startWithCard()
  await arrangeState(context)
  return { ...context, ...(await renderApp({ fakes: context.fakes })) }
}

const endSubscription = ({ fakes }) => fakes.billing.setSubscription(null)

const addDocument = ({ stores, vehicleId }) =>
  stores.documents.getState().addDocuments(vehicleId, 'insurance', ['file:///cache/a.jpg'])

describe('the bell', () => {
  const renderWithThreeNotices = () =>
    renderAfter(async ({ backend, fakes, stores, vehicleId }) => {
      await stores.deadlines.getState().saveDeadline({ ...INSPECTION, vehicleId })
      fakes.clock.setNow('2027-01-08T10:00:00')
      backend.storeNotice('lightsOn')
      backend.news.push(NEWS_ITEM)
    })

  it('gathers a missed reminder, a QR notice and news, newest first', async () => {
    await renderWithThreeNotices()

    await pressButton('Notifications, 3 unread')

    const buttons = screen.getAllByRole('button', { name: /^Mark as read/ })
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Mark as read: Inspection in 7\u00A0days',
      'Mark as read: Your lights are on',
      'Mark as read: Winter tyres',
    ])
  })

  it('marks one notice read', async () => {
    await renderWithThreeNotices()
    await openScreen('Notices')

    await pressButton('Mark as read: Winter tyres')

    expect(screen.getByText('2 unread')).toBeOnTheScreen()
  })

  it('keeps all notices read after a restart', async () => {
    const { fakes } = await renderWithThreeNotices()
    await openScreen('Notices')
    await pressButton('Mark all read')

    screen.unmount()
    await renderApp({ fakes })

    expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen()
  })

  it('opens from a tap on the system notification', async () => {
    const { localNotifications } = (await renderWithThreeNotices()).fakes

    await actAndFlush(() => localNotifications.tapNotification(...localNotifications.showNotification.mock.lastCall))

    expect(screen.getByText('Your lights are on')).toBeOnTheScreen()
  })
})

describe('the QR card', () => {
  it('opens the Paywall for a free user', async () => {
    await renderApp({ vehicles: [PRIUS] })

    await pressButton(/QR card/)

    expect(screen.getByText('Be reachable without sharing your number')).toBeOnTheScreen()
  })

  it('can be paused after the subscription ends', async () => {
    const { backend } = await renderAfter(endSubscription)
    await pressButton(/QR card/)

    await pressButton(/Pause card/)
    await pressButton('Pause')

    expect(backend.card.isActive).toBe(false)
  })

  it('warns before a pause that needs a subscription to undo', async () => {
    await renderAfter(endSubscription)
    await openScreen('QrCard')

    await pressButton(/Pause card/)

    expect(screen.getByText(/resuming the card needs a subscription/)).toBeOnTheScreen()
  })

  it('lists its recent notices', async () => {
    await renderAfter(({ backend }) => backend.storeNotice('lightsOn'))

    await openScreen('QrCard')

    expect(screen.getByText('Recent notices')).toBeOnTheScreen()
  })

  it('shows when it was saved while offline', async () => {
    await renderAfter(({ fakes }) => fakes.connectivity.setOnline(false))

    await openScreen('QrCard')

    expect(screen.getByText(/^No connection. Showing the copy saved today/)).toBeOnTheScreen()
  })

  it('needs a subscription to be replaced', async () => {
    await renderAfter(endSubscription)
    await openScreen('QrCard')

    await pressButton(/Replace card/)

    expect(screen.getByText('Be reachable without sharing your number')).toBeOnTheScreen()
  })

  it('gets a new address when it is replaced', async () => {
    const { backend, stores } = await renderAfter(() => undefined)
    const oldUrl = backend.card.url
    await openScreen('QrCard')

    await pressButton(/Replace card/)
    await pressButton('Replace')

    expect(stores.qrCards.getState().cards[0].url).not.toBe(oldUrl)
  })

  it('is offered a replacement under the bell of a restored phone', async () => {
    await renderAfter(({ backend }) => (backend.card = null))

    await pressButton('Notifications, 1 unread')
    await actAndFlush(() => fireEvent.press(screen.getByText('Your QR card needs replacing')))
    await pressButton('Replace card')

    expect(screen.getByText('Active')).toBeOnTheScreen()
  })

  it('can be shared offline', async () => {
    const { fakes } = await renderAfter((context) => context.fakes.connectivity.setOnline(false))
    await openScreen('QrCard')

    await pressButton('Share')

    expect(fakes.printer.shareAsPdf).toHaveBeenCalledWith(expect.stringContaining('Contact the owner'), 'QR-card.pdf')
  })
})

describe('documents', () => {
  it('explain a denied camera', async () => {
    const { vehicleId } = await renderAfter(({ fakes }) => (fakes.photoPicker.cameraPermission.status = 'denied'))
    await openScreen('Documents', { vehicleId })

    await pressButton('Add document')

    expect(screen.getByText(/^Allow the camera/)).toBeOnTheScreen()
  })

  it('take a new photo for one that a restore left out', async () => {
    const { vehicleId } = await renderAfter(async (context) => {
      await addDocument(context)
      context.fakes.documentPhotos.photoPaths.clear()
    })
    await openScreen('Documents', { vehicleId })

    await pressButton(/Photo missing/)
    await pressButton('Take a photo')

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen()
  })

  it('need a subscription to be added after it ends', async () => {
    const { vehicleId } = await renderAfter((context) => addDocument(context).then(() => endSubscription(context)))
    await openScreen('VehicleDetail', { vehicleId })
    await pressButton(/1 photo/)

    await pressButton('Add document')

    expect(screen.getByText('Keep your documents at hand')).toBeOnTheScreen()
  })
})

describe('deleting a vehicle', () => {
  it('says what goes with it', async () => {
    const { vehicleId } = await renderAfter(addDocument)
    await openScreen('VehicleDetail', { vehicleId })

    await pressButton('Delete vehicle')

    expect(screen.getByText(/the value history • 1 document photo • the QR card and its notices$/)).toBeOnTheScreen()
  })
})
