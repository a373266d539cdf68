import type { AppDriver, StartOptions } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'

const DEMO_VIN = 'JTDKN3DU6E1800001'
const AGE_SIX_HYBRID = { year: 2020, engineCc: 2500, fuel: 'hybrid', steeringSide: 'left', importDate: '2026-12-20' }

const openSubscribed = async (app: AppDriver, name: string, params?: object, options?: StartOptions) => {
  await app.startApp({ subscription: 'active', vehicleCount: 1, now: '2026-12-20T08:00:00Z', ...options })
  await app.openScreen(name, params)
}

const searchWallet = async (app: AppDriver, source: string, budget = '40 000') => {
  await openSubscribed(app, 'Wallet')
  await app.getField('Budget').fill(budget)
  await app.selectOption(source)
  await app.page.getByRole('progressbar').first().waitFor({ state: 'hidden' })
}

defineScene('customs', (app) => openSubscribed(app, 'Customs'))

defineScene('customs-age-step', async (app) => {
  await openSubscribed(app, 'Customs', { input: AGE_SIX_HYBRID })
  await app.pressButton('Excise')
})

defineScene('customs-invalid', async (app) => {
  await openSubscribed(app, 'Customs', { input: { ...AGE_SIX_HYBRID, year: 2009 } })
  await app.getField('Engine').fill('18')
})

defineScene('customs-chart', async (app) => {
  await openSubscribed(app, 'Customs', { input: AGE_SIX_HYBRID })
  await app.getText('The Revenue Service').scrollIntoViewIfNeeded()
})

defineScene('customs-saved-read-only', async (app) => {
  await openSubscribed(app, 'Customs', { input: AGE_SIX_HYBRID })
  await app.pressButton('Save estimate')
  await app.setControls('billing', { subscription: 'expired' })
})

defineScene('customs-saved-empty', (app) => openSubscribed(app, 'SavedEstimates'))

defineScene('wallet', (app) => openSubscribed(app, 'Wallet'))

defineScene('wallet-local', (app) => searchWallet(app, 'In Georgia'))

defineScene('wallet-auction', (app) => searchWallet(app, 'US auction'))

defineScene('wallet-empty', (app) => searchWallet(app, 'US auction', '5000'))

defineScene('wallet-loading', async (app) => {
  await app.stallRequests('**/wallet/local?*')
  await openSubscribed(app, 'Wallet')
  await app.pressButton('30,000')
})

defineScene('wallet-offline', async (app, t) => {
  await openSubscribed(app, 'Wallet', undefined, { isOnline: false })
  await app.pressButton('GEL')
  await app.pressButton('$12,000')
  await app.getButton(t('common.tryAgain')).waitFor()
})

defineScene('wallet-landed-cost', async (app) => {
  await searchWallet(app, 'US auction')
  await app.getButton('Landed cost').first().click()
})

defineScene('wallet-assumptions', (app) => openSubscribed(app, 'ImportAssumptions'))

defineScene('price-history', async (app) => {
  await openSubscribed(app, 'PriceHistory')
  await app.page.getByRole('img', { name: 'Price index chart' }).click()
})

defineScene('price-history-loading', async (app) => {
  await app.stallRequests('**/index')
  await openSubscribed(app, 'PriceHistory')
})

defineScene('price-history-offline', (app) => openSubscribed(app, 'PriceHistory', undefined, { isOnline: false }))

defineScene('auction-lookup', (app) => openSubscribed(app, 'AuctionLookup'))

defineScene('auction-history', async (app) => {
  await openSubscribed(app, 'AuctionHistory', { vin: DEMO_VIN })
  await app.getText('Copart').waitFor()
})

defineScene('auction-lookup-read-only', async (app) => {
  await openSubscribed(app, 'AuctionHistory', { vin: DEMO_VIN })
  await app.getText('Copart').waitFor()
  await app.setControls('billing', { subscription: 'expired' })
  await app.openScreen('AuctionLookup')
})

defineScene('auction-history-loading', async (app) => {
  await app.stallRequests(`**/auction/${DEMO_VIN}`)
  await openSubscribed(app, 'AuctionHistory', { vin: DEMO_VIN })
})

defineScene('auction-history-offline', (app) =>
  openSubscribed(app, 'AuctionHistory', { vin: DEMO_VIN }, { isOnline: false }),
)

defineScene('auction-no-records', async (app) => {
  await openSubscribed(app, 'AuctionHistory', { vin: '4T1BF1FK7GU500001' })
  await app.getText('We have no records').waitFor()
})
