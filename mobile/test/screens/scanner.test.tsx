import { screen } from '@testing-library/react-native'
import { navigationRef } from '@/navigation/RootStack'
import { selectOption, actAndFlush, openScreen, pressButton, renderApp, typeText } from '../support/renderApp'
import { PRIUS } from '../support/samples'

const POLLING_CYCLE_MS = 200
const ADAPTER_TIMEOUT_MS = 20_000

const openConnectScreen = async (controls = {}) => {
  const context = await renderApp({ isSubscribed: true, vehicles: [PRIUS] })
  context.fakes.scannerControls.setState(controls)
  await openScreen('ObdConnect')
  return context
}

const connectByWifi = async (controls?) => {
  const context = await openConnectScreen(controls)
  await selectOption('Wi-Fi')
  await pressButton('Connect')
  return context
}

describe('Connect', () => {
  it.each([
    ['bluetoothOff', 'Bluetooth is off'],
    ['bluetoothDenied', 'Open phone settings'],
    ['notFound', /may be a Classic Bluetooth adapter/],
  ])('explains the search failure %s', async (link, text) => {
    await openConnectScreen({ link })

    await pressButton('Find my adapter')

    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  it.each([
    [{ link: 'refused' }, 'The adapter refused to connect'],
    [{ link: 'timeout' }, 'The adapter did not answer'],
    [{ scenario: 'ignitionOff' }, 'The car is not answering'],
    [{ scenario: 'dropMidReply' }, 'Connection lost'],
  ])('explains the connection failure %j', async (controls, title) => {
    await connectByWifi(controls)

    expect(screen.getByText(title)).toBeOnTheScreen()
  })

  it('retries with the typed address', async () => {
    const { fakes } = await openConnectScreen({ link: 'refused' })
    await selectOption('Wi-Fi')
    await typeText('Port', '3333')
    await pressButton('Connect')

    await pressButton('Try again')

    expect(fakes.createObdLink.mock.calls.map(([{ port }]) => port)).toEqual([3333, 3333])
  })
})

describe('Scan result', () => {
  it('shows no verdict for a car that offers no PID', async () => {
    await connectByWifi({ scenario: 'noPids' })

    expect(screen.getByText('Could not read the car')).toBeOnTheScreen()
  })

  it('shows a code’s advice to stop although the light is off', async () => {
    await connectByWifi({ scenario: 'overheating' })

    expect(screen.getByText(/The engine may be overheating/)).toBeOnTheScreen()
  })

  it('keeps the scans from before and after clearing', async () => {
    const { stores } = await openConnectScreen()
    await pressButton('Find my adapter')
    await pressButton(/IOS-Vlink/)

    await pressButton('Clear codes')
    await pressButton('Clear now')
    await screen.findByText('OK to drive', {}, { timeout: ADAPTER_TIMEOUT_MS })

    expect(
      stores.scans
        .getState()
        .scans.map(({ verdict }) => verdict)
        .sort(),
    ).toEqual(['caution', 'ok'])
  })

  it('explains a refusal to clear', async () => {
    await connectByWifi({ scenario: 'refusesClear' })

    await pressButton('Clear codes')
    await pressButton('Clear now')

    expect(screen.getByText(/The car did not clear the codes/)).toBeOnTheScreen()
  })

  it('warns when the chosen vehicle has another VIN', async () => {
    await connectByWifi({ scenario: 'usedCar' })

    await pressButton(/Which car is this/)
    await selectOption(/Toyota Prius/)

    expect(screen.getByText(/VIN that was read differs/)).toBeOnTheScreen()
  })

  it('shares the report in the mechanic’s language', async () => {
    const { fakes } = await connectByWifi()

    await pressButton('Share')
    await selectOption('Русский')

    expect(fakes.systemActions.shareText.mock.lastCall[0]).toMatch(
      /JTDKN3DU6E1800001.*2 кода ошибок:\nP0420.*за мастером/s,
    )
  })

  it('is labelled read-only after the subscription ends', async () => {
    const { fakes } = await connectByWifi()

    await actAndFlush(() => fakes.billing.setSubscription(null))

    expect(screen.getByText(/^Read-only/)).toBeOnTheScreen()
  })

  it('disconnects the adapter on leaving', async () => {
    const { stores } = await connectByWifi()
    expect(stores.obdConnection.getState().session).not.toBeNull()

    await actAndFlush(() => navigationRef.goBack())

    expect(stores.obdConnection.getState().session).toBeNull()
  })
})

describe('Scan history', () => {
  it('does not invite driving after a code’s advice to stop', async () => {
    await connectByWifi({ scenario: 'overheating' })

    await openScreen('ScanHistory')

    expect(screen.getByRole('button', { name: /^Caution/ })).toBeOnTheScreen()
  })

  it('of a vehicle without a VIN receives the scan that it starts', async () => {
    const { stores, vehicleIds } = await renderApp({ isSubscribed: true, vehicles: [{ ...PRIUS, vin: null }] })
    await openScreen('ScanHistory', { vehicleId: vehicleIds[0] })

    await pressButton('Scan a car')
    await selectOption('Wi-Fi')
    await pressButton('Connect')

    expect(stores.scans.getState().scans).toMatchObject([{ vehicleId: vehicleIds[0] }])
  })

  it('stays readable after the subscription ends', async () => {
    const { fakes } = await connectByWifi()
    await actAndFlush(() => fakes.billing.setSubscription(null))

    await openScreen('ScanHistory')

    expect(screen.getByRole('button', { name: /^Drive with care/ })).toHaveTextContent(/P0420, P0456, P0171/)
  })
})

describe('Live data', () => {
  it('resumes through the remembered adapter after the connection is lost', async () => {
    const { fakes } = await connectByWifi()
    await pressButton(/Live data/)
    await actAndFlush(() => fakes.scannerControls.setState({ link: 'refused' }))
    await screen.findByText('Connection lost', {}, { timeout: ADAPTER_TIMEOUT_MS })
    fakes.scannerControls.setState({ link: 'available', scenario: 'overheating' })

    await pressButton('Try again')
    await pressButton('Connect')

    expect(await screen.findByText('121', {}, { timeout: ADAPTER_TIMEOUT_MS })).toBeOnTheScreen()
  })

  it.each([
    ['on leaving', () => navigationRef.goBack()],
    ['in the background', (fakes) => fakes.appLifecycle.setForeground(false)],
  ])('stops polling %s', async (_title, leaveScreen) => {
    const { fakes } = await connectByWifi()
    await pressButton(/Live data/)
    expect(screen.getByText('89')).toBeOnTheScreen()

    await actAndFlush(() => leaveScreen(fakes))
    const commandCount = fakes.obdCommands.length
    await actAndFlush(() => jest.advanceTimersByTimeAsync(POLLING_CYCLE_MS))

    expect(fakes.obdCommands).toHaveLength(commandCount)
  })
})

describe('Pre-purchase check', () => {
  it('never shows the distance since clearing as the mileage', async () => {
    await connectByWifi()

    await pressButton(/Pre-purchase check/)

    expect(screen.getByText('This car does not report its mileage')).toBeOnTheScreen()
    expect(screen.getByText('at least 65,535 km')).toBeOnTheScreen()
  })

  it('finds miles listed as kilometres', async () => {
    await connectByWifi({ scenario: 'usedCar' })
    await pressButton(/Pre-purchase check/)

    await typeText('Mileage in the listing', '98 000')
    await pressButton('Compare')

    expect(screen.getByText(/59,716 km more than the listing says \(38%\)/)).toBeOnTheScreen()
    expect(screen.getByText(/given miles as kilometres/)).toBeOnTheScreen()
  })
})
