import type { AppDriver } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'

const PRIUS_FILTERS = { make: 'Toyota', model: 'Prius', yearFrom: 2012, yearTo: 2016 }

const openMarket = async (app: AppDriver, filters: object, isOnline = true) => {
  await app.startApp({ subscription: 'active', isOnline })
  await app.openScreen('Market', { filters })
}

defineScene('market', async (app) => {
  await openMarket(app, PRIUS_FILTERS)
  await app
    .getText(/Prius 201/)
    .first()
    .waitFor()
})

defineScene('market-loading', async (app) => {
  await app.page.route('**/listings?*', () => undefined)
  await openMarket(app, {})
})

defineScene('market-empty', async (app, t) => {
  await openMarket(app, { ...PRIUS_FILTERS, priceTo: 100 })
  await app.getText(t('market.emptyTitle')).waitFor()
})

defineScene('market-offline', (app) => openMarket(app, PRIUS_FILTERS, false))

defineScene('market-filters', async (app) => {
  await app.startApp({ subscription: 'active' })
  await app.openScreen('MarketFilters', { filters: PRIUS_FILTERS })
})
