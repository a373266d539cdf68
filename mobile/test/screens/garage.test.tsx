import { act, fireEvent, render, screen } from '@testing-library/react-native'
import App from '@/App'
import { createRuntime } from '@/runtime/createRuntime'
import { createFakes } from '../fakes'
import { selectOption, actAndFlush, openScreen, pressButton, renderApp, typeText } from '../support/renderApp'
import { PRIUS, serveValuation } from '../support/samples'
import { flushPromises } from '../support/startRuntime'

describe('startup', () => {
  it('keeps the language that was selected in Settings', async () => {
    const { fakes } = await renderApp()
    await pressButton('Settings')
    await selectOption('ქართული')
    screen.unmount()

    await renderApp({ fakes })

    expect(screen.getByText('დაამატეთ პირველი მანქანა')).toBeOnTheScreen()
  })

  it('says on Home that stored data could not be read', async () => {
    const { stores } = await renderApp()

    await actAndFlush(() => stores.storageHealth.getState().reportDamagedRow())

    expect(screen.getByText(/^Some saved data could not be read/)).toBeOnTheScreen()
  })

  it('recovers when the database opens on the second attempt', async () => {
    const fakes = createFakes()
    const openSqlConnection = jest.fn().mockRejectedValue(new Error('Disk full'))
    render(<App runtime={createRuntime({ ...fakes, openSqlConnection })} />)
    await act(flushPromises)

    openSqlConnection.mockImplementation(fakes.openSqlConnection)
    await pressButton('Try again')

    expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen()
  })
})

describe('vehicle form', () => {
  const openDecodedForm = async (identifier = 'JTDKN3DU0E1000000') => {
    const context = await renderApp()
    await openScreen('VehicleForm')
    await typeText('VIN or frame number', identifier)
    await pressButton('Decode')
    return context
  }

  it('saves once on a double tap', async () => {
    const { stores } = await openDecodedForm()
    const saveButton = screen.getByRole('button', { name: 'Save vehicle' })

    await actAndFlush(() => {
      fireEvent.press(saveButton)
      fireEvent.press(saveButton)
    })

    expect(stores.garage.getState().vehicles).toHaveLength(1)
  })

  it('shows a failed save and keeps the input', async () => {
    const { fakes } = await openDecodedForm()
    jest.spyOn(await fakes.openSqlConnection(), 'runAsync').mockRejectedValue(new Error('Disk full'))

    await pressButton('Save vehicle')

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue('JTDKN3DU0E1000000')).toBeOnTheScreen()
  })

  it('names the field that prevents saving', async () => {
    await openDecodedForm('NHW20-1234567')

    await pressButton('Save vehicle')

    expect(screen.getByText('Check before saving: Year')).toBeOnTheScreen()
  })

  it('asks before discarding input', async () => {
    await openDecodedForm()

    await pressButton('Back')

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
  })

  it('accepts a model that is not listed', async () => {
    const { stores } = await openDecodedForm()

    await pressButton(/^Model/)
    await typeText('Search', 'Prototype X')
    await selectOption('Use “Prototype X”')
    await pressButton('Save vehicle')

    expect(stores.garage.getState().vehicles).toMatchObject([{ make: 'Toyota', model: 'Prototype X' }])
  })

  it('offers each model that shares a frame prefix', async () => {
    await openDecodedForm('ZRR80-0123456')

    expect(screen.getByLabelText('Which model is it?')).toHaveTextContent('NoahVoxyEsquire')
  })

  it('fills in the model that is tapped among those that share a type code', async () => {
    await openDecodedForm('WAUZZZ4G1GN000001')

    await selectOption('A7')

    expect(screen.getByRole('button', { name: /^Model/ })).toHaveTextContent(/A7/)
  })

  it('does not ask for the model when the VIN determines it', async () => {
    await openDecodedForm()

    expect(screen.queryByText('Which model is it?')).not.toBeOnTheScreen()
  })

  it('decodes the corrected VIN for one typed with O', async () => {
    await renderApp()
    await openScreen('VehicleForm')
    await typeText('VIN or frame number', 'JTDKN3DUOE1OOOOOO')

    await pressButton('Use this VIN')

    expect(screen.getByText('Toyota Prius')).toBeOnTheScreen()
  })

  it('decodes the VIN among the fields of a scanned code', async () => {
    await renderApp()
    await openScreen('VehicleForm')
    await pressButton('Scan the VIN barcode')
    await act(flushPromises)

    await actAndFlush(() => fireEvent(screen.getByTestId('camera'), 'scan', 'JTDKN3DU0E1000000,2014,1F7'))

    expect(screen.getByText('Toyota Prius')).toBeOnTheScreen()
  })
})

describe('garage', () => {
  const SECOND_PRIUS = { ...PRIUS, vin: null, frameNo: 'ZVW30-1234567' }
  const FIT = { ...PRIUS, vin: null, frameNo: 'GE6-1234567', make: 'Honda', model: 'Fit' }

  const openGarage = async () => {
    await renderApp({ isSubscribed: true, vehicles: [PRIUS, SECOND_PRIUS, FIT] })
    await openScreen('Tabs', { screen: 'Garage' })
  }

  const searchGarage = async (query) => {
    await openGarage()
    await pressButton('Search the garage')
    await typeText('Search the garage', query)
  }

  it('shows the identifier only on cars that share a model', async () => {
    await openGarage()

    expect(screen.getByText('ZVW30-1234567')).toBeOnTheScreen()
    expect(screen.queryByText('GE6-1234567')).not.toBeOnTheScreen()
  })

  it('shows only the count while no vehicle has a value', async () => {
    const fakes = createFakes()
    fakes.connectivity.setOnline(false)
    await renderApp({ fakes, vehicles: [PRIUS] })

    await openScreen('Tabs', { screen: 'Garage' })

    expect(screen.getByText('1 vehicle')).toBeOnTheScreen()
  })

  it('totals the values of the search results', async () => {
    await searchGarage('prius')

    expect(screen.getByText('35,000 ₾')).toBeOnTheScreen()
  })

  it('says what can be searched when nothing matches', async () => {
    await searchGarage('tesla')

    expect(screen.getByText('Search by make, model, year or part of the VIN.')).toBeOnTheScreen()
  })
})

describe('vehicle picker', () => {
  it('finds one of many cars of a model by the end of its frame number', async () => {
    const vehicles = Array.from({ length: 8 }, (_, index) => ({ ...PRIUS, vin: null, frameNo: `ZVW30-123456${index}` }))
    await renderApp({ isSubscribed: true, vehicles })
    await openScreen('QrCard')

    await pressButton(/^Vehicle/)
    await typeText('Search', '234565')

    expect(screen.getByRole('radio')).toHaveTextContent('Toyota Prius · 2014 · 234565')
  })
})

describe('a read-only vehicle', () => {
  it('can be edited once it is the main one', async () => {
    const { fakes, vehicleIds } = await renderApp({ isSubscribed: true, vehicles: [PRIUS, { ...PRIUS, vin: null }] })
    await actAndFlush(() => fakes.billing.setSubscription(null))
    await openScreen('VehicleDetail', { vehicleId: vehicleIds[1] })

    await pressButton(/^Make it my main vehicle/)
    await pressButton('Edit')

    expect(screen.getByText('Edit vehicle')).toBeOnTheScreen()
  })
})

describe('value card', () => {
  const refreshValue = async (changes) => {
    const { fakes, vehicleIds } = await renderApp({ vehicles: [PRIUS] })
    await openScreen('VehicleDetail', { vehicleId: vehicleIds[0] })
    serveValuation(fakes.server, changes)
    await pressButton('Refresh the value')
    await act(flushPromises)
  }

  it('shows the change since an earlier valuation', async () => {
    await refreshValue({ medianGel: 17_800, computedAt: '2027-01-20T09:00:00.000Z' })

    expect(screen.getByText('+300 ₾ since 8 Jan')).toBeOnTheScreen()
  })

  it('keeps the value and shows the date of the data when the feed has stalled', async () => {
    await refreshValue({ medianGel: null, isDataStale: true, dataUpdatedAt: '2026-12-01T12:00:00.000Z' })

    expect(screen.getByText('17,500 ₾')).toBeOnTheScreen()
    expect(screen.getByText('Listings were last updated on 1 December 2026.')).toBeOnTheScreen()
  })
})

describe('paywall', () => {
  const openPaywall = async () => {
    const { fakes } = await renderApp()
    await openScreen('Paywall')
    await act(flushPromises)
    return fakes.billing
  }

  it('explains a pending payment', async () => {
    const billing = await openPaywall()
    billing.purchasePlan.mockResolvedValue('pending')

    await pressButton('Start free trial')

    expect(screen.getByText(/^The payment is waiting/)).toBeOnTheScreen()
  })

  it('reports a refused purchase', async () => {
    const billing = await openPaywall()
    billing.purchasePlan.mockRejectedValue(new Error('Card declined'))

    await pressButton('Start free trial')

    expect(screen.getByText(/^The store did not complete/)).toBeOnTheScreen()
  })

  it('says when there is nothing to restore', async () => {
    await openPaywall()

    await pressButton('Restore purchases')

    expect(screen.getByText('This store account has no active subscription.')).toBeOnTheScreen()
  })
})
