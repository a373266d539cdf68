import type { AppDriver } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'

const PRIUS_FILTERS = { make: 'Toyota', model: 'Prius', yearFrom: 2013, yearTo: 2015 }

const openMarket = async (app: AppDriver, filters: object, isOnline = true) => {
  await app.startApp({ subscription: 'active', isOnline })
  await app.openScreen('Market', { filters })
}

const waitForListings = (app: AppDriver) => app.page.getByRole('img', { name: 'Prices run' }).waitFor()

defineScene('market', async (app) => {
  await openMarket(app, {})
  await waitForListings(app)
})

defineScene('market-valuation-pool', async (app, t) => {
  await app.startApp({ subscription: 'active', vehicleCount: 3 })
  await app.openScreen('VehicleDetail', { vehicleId: app.vehicleIds[2] })
  await app.pressButton(t('valuation.viewListings'))
  await waitForListings(app)
})

defineScene('market-loading', async (app) => {
  await app.stallRequests('**/listings?*')
  await openMarket(app, {})
})

defineScene('market-empty', async (app, t) => {
  await openMarket(app, { ...PRIUS_FILTERS, priceTo: 100 })
  await app.getText(t('market.emptyTitle')).waitFor()
})

defineScene('market-offline', (app) => openMarket(app, PRIUS_FILTERS, false))

defineScene('market-error', async (app, t) => {
  await app.page.route('**/listings?*', (route) => route.fulfill({ body: 'not JSON' }))
  await openMarket(app, {})
  await app.getText(t('common.requestFailed')).waitFor()
})

defineScene('market-filters', async (app) => {
  await app.startApp({ subscription: 'active' })
  await app.openScreen('MarketFilters', { filters: PRIUS_FILTERS })
})
