import { act, screen } from '@testing-library/react-native'
import { openScreen, pressButton, renderApp, selectOption } from '../support/renderApp'
import { flushPromises } from '../support/startRuntime'

const LISTING = {
  id: 'l1',
  make: 'Toyota',
  model: 'Prius',
  year: 2014,
  engineCc: 1800,
  priceGel: 16_000,
  mileageKm: 162_000,
  postedAt: '2027-01-05T08:00:00.000Z',
  url: null,
  fuel: 'hybrid',
  customsCleared: true,
  steeringSide: 'left',
}

const openMarket = async (filters) => {
  const context = await renderApp({ isSubscribed: true })
  const { server } = context.fakes
  server.setHandler('GET /listings', () => ({ body: { listings: [LISTING], nextCursor: null } }))
  server.setHandler('GET /listings/summary', () => ({ body: { listingCount: 3, medianGel: 20_000, histogram: null } }))
  await openScreen('Market', { filters })
  await act(flushPromises)
  return context
}

describe('market', () => {
  it('compares a price with the median of three years of one model', async () => {
    await openMarket({ make: 'Toyota', model: 'Prius', yearFrom: 2013, yearTo: 2015 })

    expect(screen.getByText('20% below median')).toBeOnTheScreen()
  })

  it.each([
    ['four years', { make: 'Toyota', model: 'Prius', yearFrom: 2013, yearTo: 2016 }],
    ['all years', { make: 'Toyota', model: 'Prius' }],
    ['all models', { make: 'Toyota', yearFrom: 2014, yearTo: 2014 }],
  ])('does not compare a price with the median of %s', async (_scope, filters) => {
    await openMarket(filters)

    expect(screen.getByText('16,000 ₾')).toBeOnTheScreen()
    expect(screen.queryByText(/below median/)).not.toBeOnTheScreen()
  })

  it('searches again in the selected order', async () => {
    const { stores } = await openMarket({})

    await pressButton('Sort')
    await selectOption('Cheapest first')

    expect(stores.market.getState().query.sort).toBe('priceAsc')
  })
})
