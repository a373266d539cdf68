import type { AppDriver } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'
import { connectByWifi, openScanner } from '../support/scanner'

const runScan = async (app: AppDriver, scenario: string, entryButton?: string) => {
  await openScanner(app, { scenario })
  await connectByWifi(app, entryButton)
}

const searchDevices = async (app: AppDriver, link: string) => {
  await openScanner(app, { link })
  await app.pressButton('Scan a car')
  await app.pressButton('Find my adapter')
}

const compareListing = async (app: AppDriver, scenario: string, mileage: string) => {
  await runScan(app, scenario, 'Pre-purchase check')
  await app.getField('Mileage in the listing').fill(mileage)
  await app.pressButton(/^Compare$/)
}

const storeScans = async (app: AppDriver, scenarios: string[]) => {
  await openScanner(app)
  for (const scenario of scenarios) {
    await app.setControls('scanner', { scenario })
    await connectByWifi(app)
    await app.getText('Scan result').waitFor()
    await app.pressButton('Back')
  }
}

defineScene('scanner', async (app) => {
  await app.startApp({ vehicleCount: 1 })
  await app.openTab('Scanner')
})

defineScene('scanner-last-scan', (app) => storeScans(app, ['catalyst']))

defineScene('scanner-connect-wifi', async (app) => {
  await openScanner(app)
  await app.pressButton('Scan a car')
  await app.selectOption('Wi-Fi')
})

defineScene('scanner-connect-devices', (app) => searchDevices(app, 'available'))
defineScene('scanner-connect-not-found', (app) => searchDevices(app, 'notFound'))
defineScene('scanner-connect-denied', (app) => searchDevices(app, 'bluetoothDenied'))
defineScene('scanner-connect-ignition-off', (app) => runScan(app, 'ignitionOff'))

defineScene('scanner-connect-searching', async (app) => {
  await openScanner(app)
  await app.pressButton('Scan a car')
  await app.page.evaluate(() => testHandle.runtime.stores.bleSearch.setState({ isSearching: true }))
})

defineScene('scanner-connect-progress', async (app) => {
  await openScanner(app)
  await app.pressButton('Scan a car')
  await app.page.evaluate(() => testHandle.runtime.stores.obdConnection.setState({ step: 'protocol' }))
})

defineScene('scanner-result-sample', async (app) => {
  await openScanner(app)
  await app.pressButton('Try a sample scan')
})

defineScene('scanner-result-ok', (app) => runScan(app, 'healthy'))
defineScene('scanner-result-stop', (app) => runScan(app, 'misfire'))
defineScene('scanner-result-overheating', (app) => runScan(app, 'overheating'))
defineScene('scanner-result-unreadable', (app) => runScan(app, 'noPids'))

defineScene('scanner-result-read-only', async (app) => {
  await storeScans(app, ['japaneseMarket'])
  await app.setControls('billing', { subscription: 'expired' })
  await app.pressButton('Drive with care')
})

defineScene('scanner-readiness', async (app) => {
  await runScan(app, 'catalyst')
  await app.pressButton('Self-tests')
})

defineScene('scanner-clear', async (app) => {
  await runScan(app, 'catalyst')
  await app.pressButton('Clear codes')
})

defineScene('scanner-cleared', async (app) => {
  await runScan(app, 'catalyst')
  await app.pressButton('Clear codes')
  await app.pressButton('Clear now')
  await app.getText('The codes were cleared').waitFor()
})

defineScene('scanner-live-data', async (app) => {
  await runScan(app, 'overheating', 'Live data')
  await app.page.waitForFunction(() => testHandle.runtime.stores.liveData.getState().histories.engineSpeed?.length > 10)
})

defineScene('scanner-pre-purchase', (app) => compareListing(app, 'usedCar', '98000'))
defineScene('scanner-pre-purchase-no-odometer', (app) => compareListing(app, 'healthy', '45000'))

defineScene('scanner-history', async (app) => {
  await storeScans(app, ['misfire', 'usedCar', 'catalyst', 'healthy'])
  await app.pressButton('Show all')
})

defineScene('scanner-history-empty', async (app) => {
  await openScanner(app)
  await app.openScreen('ScanHistory', { vehicleId: app.vehicleIds[0] })
})
