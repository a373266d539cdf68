import type { AppDriver } from '../support/AppDriver'
import { addDeadline } from '../support/deadlines'
import { defineScene } from '../support/defineScene'

const DAY_MS = 86_400_000
const PRIUS_VALUE = /^17.500.₾$/

const openFirstVehicle = (app: AppDriver) => app.openScreen('VehicleDetail', { vehicleId: app.vehicleIds[0] })

const updateFirstVehicle = (app: AppDriver, changes: object) =>
  app.page.evaluate((vehicleChanges) => {
    const { vehicles, updateVehicle } = testHandle.runtime.stores.garage.getState()
    return updateVehicle(vehicles[0].id, { ...vehicles[0], ...vehicleChanges })
  }, changes)

const searchGarage = async (app: AppDriver, query: string) => {
  await app.startApp({ subscription: 'active', vehicleCount: 11 })
  await app.openTab('Garage')
  await app.pressButton('Search the garage')
  await app.page.getByRole('searchbox').fill(query)
}

defineScene('home-empty', (app) => app.startApp())

defineScene('home', async (app) => {
  await app.startApp({ vehicleCount: 1 })
  await app.getText(PRIUS_VALUE).waitFor()
})

defineScene('home-loading', async (app) => {
  await app.stallRequests('**/valuation/batch')
  await app.startApp({ subscription: 'active', vehicleCount: 1 })
})

defineScene('home-not-enough', async (app, t) => {
  await app.startApp({ vehicleCount: 1 })
  await updateFirstVehicle(app, { make: 'Land Rover', model: 'Range Rover Sport Autobiography', bodyType: 'suv' })
  await app.getText(t('valuation.notEnough')).waitFor()
})

defineScene('home-storage-warning', async (app) => {
  await app.startApp({ vehicleCount: 1 })
  await app.page.evaluate(() => testHandle.runtime.stores.storageHealth.getState().reportDamagedRow())
})

defineScene('garage-empty', async (app, t) => {
  await app.startApp()
  await app.openTab(t('garage.title'))
})

defineScene('garage', async (app, t) => {
  await app.startApp({ subscription: 'active', vehicleCount: 5, now: '2027-01-08T08:00:00Z' })
  await addDeadline(app)
  await app.openTab(t('garage.title'))
  await app.getText(PRIUS_VALUE).first().waitFor()
})

defineScene('garage-offline', async (app, t) => {
  await app.startApp({ vehicleCount: 1, isOnline: false })
  await app.openTab(t('garage.title'))
})

defineScene('garage-read-only', async (app, t) => {
  await app.startApp({ subscription: 'active', vehicleCount: 3 })
  await app.getText(PRIUS_VALUE).waitFor()
  await app.setControls('billing', { subscription: 'expired' })
  await app.openTab(t('garage.title'))
})

defineScene('garage-200-expired', async (app, t) => {
  await app.startApp({ subscription: 'active', vehicleCount: 200 })
  await app.openTab(t('garage.title'))
  await app.getText(/^200 vehicles/).waitFor()
  await app.getText('without a value').waitFor({ state: 'hidden' })
  await app.setControls('billing', { subscription: 'expired' })
})

defineScene('garage-search', (app) => searchGarage(app, 'prius'))

defineScene('garage-search-empty', (app) => searchGarage(app, 'tesla'))

defineScene('garage-picker', async (app, t) => {
  await app.startApp({ subscription: 'active', vehicleCount: 20 })
  await app.openScreen('QrCard')
  await app.pressButton(t('vehicle.vehicle'))
})

defineScene('vehicle-detail-read-only', async (app) => {
  await app.startApp({ subscription: 'active', vehicleCount: 2 })
  await app.openScreen('VehicleDetail', { vehicleId: app.vehicleIds[1] })
  await app.getText(/^Median of/).waitFor()
  await app.setControls('billing', { subscription: 'expired' })
})

defineScene('vehicle-detail-records', async (app, t) => {
  await app.startApp({ vehicleCount: 1 })
  await openFirstVehicle(app)
  await app.getText(t('garage.records')).evaluate((heading) => heading.scrollIntoView())
})

defineScene('vehicle-deleted', (app) =>
  app.startApp({ controls: { links: { pendingUrl: 'carvalue://vehicle/deleted' } } }),
)

defineScene('vehicle-detail', async (app) => {
  await app.startApp({ vehicleCount: 1 })
  await openFirstVehicle(app)
  await app.getText(PRIUS_VALUE).first().waitFor()
})

defineScene('vehicle-detail-loading', async (app) => {
  await app.stallRequests('**/valuation/batch')
  await app.startApp({ vehicleCount: 1 })
  await openFirstVehicle(app)
})

defineScene('vehicle-detail-offline', async (app) => {
  await app.startApp({ vehicleCount: 1 })
  await app.getText(PRIUS_VALUE).waitFor()
  await app.setOnline(false)
  await openFirstVehicle(app)
})

defineScene('vehicle-detail-stale-change', async (app, t) => {
  await app.startApp({ subscription: 'active', vehicleCount: 1 })
  await app.getText(PRIUS_VALUE).waitFor()
  await app.page.route('**/valuation/batch', async (route) => {
    const { valuations } = await (await route.fetch()).json()
    const computedAt = new Date(Date.now() + DAY_MS).toISOString()
    await route.fulfill({
      json: { valuations: [{ ...valuations[0], medianGel: 17_800, computedAt, isDataStale: true }] },
    })
  })
  await openFirstVehicle(app)
  await app.pressButton(t('valuation.refresh'))
  await app.getText('+300').waitFor()
})

defineScene('vehicle-detail-error', async (app, t) => {
  await app.page.route('**/valuation/batch', (route) => route.fulfill({ body: 'not JSON' }))
  await app.startApp({ vehicleCount: 1 })
  await openFirstVehicle(app)
  await app.getText(t('common.requestFailed')).waitFor()
})

defineScene('vehicle-detail-not-enough', async (app, t) => {
  await app.startApp({ vehicleCount: 1 })
  await updateFirstVehicle(app, { year: 1970 })
  await openFirstVehicle(app)
  await app.getText(t('valuation.viewModelListings')).waitFor()
})

defineScene('vehicle-delete', async (app, t) => {
  await app.startApp({ vehicleCount: 1 })
  await openFirstVehicle(app)
  await app.pressButton(t('garage.deleteVehicle'))
})
