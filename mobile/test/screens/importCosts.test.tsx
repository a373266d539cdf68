import { act, fireEvent, screen } from '@testing-library/react-native'
import { createFakes } from '../fakes'
import { actAndFlush, openScreen, pressButton, renderApp, typeText } from '../support/renderApp'
import { PRIUS } from '../support/samples'
import { flushPromises, startRuntime } from '../support/startRuntime'

const openSubscribed = async (name, params?, fakes = createFakes()) => {
  const context = await renderApp({ fakes, isSubscribed: true, vehicles: [PRIUS] })
  await openScreen(name, params)
  await act(flushPromises)
  return context
}

describe('customs', () => {
  const AGE_SIX = {
    input: { year: 2021, engineCc: 2000, fuel: 'petrol', steeringSide: 'left', importDate: '2027-01-08' },
  }

  it('shows the arithmetic of a part on a tap', async () => {
    await openSubscribed('Customs', AGE_SIX)

    await pressButton(/Duty/)

    expect(screen.getByText('2,000 cc × 0.05 ₾ × 130%')).toBeOnTheScreen()
  })

  it('uses the production year that the user confirms', async () => {
    await openSubscribed('Customs', AGE_SIX)

    fireEvent.press(screen.getByRole('radio', { name: /^2020/ }))

    expect(screen.getByRole('button', { name: /Excise/ })).toHaveTextContent(/9,000/)
  })

  it('cannot save while the engine size is invalid', async () => {
    await openSubscribed('Customs')

    await typeText('Engine', '18')

    expect(screen.getByRole('button', { name: 'Save estimate' })).toBeDisabled()
  })

  it('reopens a saved estimate in the calculator', async () => {
    await openSubscribed('Customs', AGE_SIX)
    await typeText('Engine', '3500')
    await pressButton('Save estimate')

    await pressButton('Open in the calculator')

    expect(screen.getByRole('button', { name: /Excise/ })).toHaveTextContent(/5,250/)
  })

  it('keeps the vehicle of a reopened estimate', async () => {
    const { vehicleIds } = await renderApp({ isSubscribed: true, vehicles: [PRIUS] })
    await openScreen('Customs', { vehicleId: vehicleIds[0] })
    await pressButton('Save estimate')

    await pressButton('Open in the calculator')

    expect(screen.getByRole('heading', { name: 'Toyota Prius' })).toBeOnTheScreen()
  })

  it('keeps a saved estimate readable after expiry', async () => {
    const { fakes } = await openSubscribed('Customs', AGE_SIX)
    await pressButton('Save estimate')

    await actAndFlush(() => fakes.billing.setSubscription(null))

    expect(screen.getByText(/Rate table 2026.1/)).toBeOnTheScreen()
  })
})

describe('wallet', () => {
  it('fills in a preset budget on a tap', async () => {
    await openSubscribed('Wallet')

    await pressButton(/^30,000/)

    expect(screen.getByDisplayValue('30000')).toBeOnTheScreen()
  })

  it('reopens with the last budget', async () => {
    const { fakes, stores } = await renderApp({ isSubscribed: true })
    fakes.server.setHandler('GET /wallet/local', () => ({ body: [] }))
    await actAndFlush(() => stores.wallet.getState().searchModels({ source: 'local', budgetGel: 25_000 }))

    await openScreen('Wallet')

    expect(screen.getByDisplayValue('25000')).toBeOnTheScreen()
  })
})

describe('auction history', () => {
  const openHistory = (records, vin = PRIUS.vin) => {
    const fakes = createFakes()
    fakes.server.setHandler(`GET /auction/${vin}`, () => ({ body: records }))
    return openSubscribed('AuctionHistory', { vin }, fakes)
  }

  it('names a car that is not in the garage from its VIN', async () => {
    await openHistory([], '4T1BF1FK7GU500001')

    expect(screen.getByText('Toyota Camry 2016')).toBeOnTheScreen()
  })

  it('does not present no records as no damage', async () => {
    await openHistory([])

    expect(screen.getByText(/does not mean that the car was never damaged/)).toBeOnTheScreen()
  })

  it("warns when a recorded odometer exceeds the vehicle's mileage", async () => {
    await openHistory([
      {
        saleDate: '2021-03-18',
        auction: 'Copart',
        primaryDamage: null,
        secondaryDamage: null,
        odometerMiles: 120_000,
        title: null,
        priceUsd: null,
      },
    ])

    expect(screen.getByText(/recorded 193,121 km, more than/)).toBeOnTheScreen()
  })

  it('explains that a frame number has no records', async () => {
    await openSubscribed('AuctionLookup', { identifier: 'NHW20-1234567' })

    expect(screen.getByText(/^A frame number belongs/)).toBeOnTheScreen()
  })
})

describe('price history', () => {
  it('shows the cached index after an offline restart', async () => {
    const { stores, fakes } = await startRuntime()
    fakes.server.setHandler('GET /index', () => ({
      body: [
        { month: '2011-01', value: 100 },
        { month: '2011-02', value: 95 },
      ],
    }))
    await stores.priceIndex.getState().fetchIndex()
    fakes.connectivity.setOnline(false)

    await openSubscribed('PriceHistory', undefined, fakes)

    expect(screen.getByText('−5.0%')).toBeOnTheScreen()
  })
})
