import type { AppDriver } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'
import { markPoint, openNavigator, rotateMap, searchFor } from '../support/destinations'
import { STEPANTSMINDA } from '../support/guidance'
import { waitForMap } from '../support/mapPack'

const BATUMI = { label: 'Batumi', detail: null, coordinate: { lat: 41.6509, lon: 41.636 } }
const TSKHINVALI = { label: 'Tskhinvali', detail: null, coordinate: { lat: 42.2257, lon: 43.97 } }
const PLACES = [
  { kind: 'home', label: '', detail: 'Kote Abkhazi Street 12, Tbilisi', coordinate: { lat: 41.6915, lon: 44.805 } },
  { kind: 'custom', label: 'Grandmother', detail: 'Kutaisi', coordinate: { lat: 42.2679, lon: 42.6946 } },
]

const openNavigatorWithPlaces = async (app: AppDriver) => {
  await openNavigator(app)
  await app.page.evaluate(
    async ({ places, destinations }) => {
      const { savePlace, addRecentDestination } = testHandle.runtime.stores.places.getState()
      await Promise.all([...places.map((place) => savePlace(place)), ...destinations.map(addRecentDestination)])
    },
    { places: PLACES, destinations: [BATUMI, STEPANTSMINDA] },
  )
}

const openPreview = async (app: AppDriver, destination: object, expectedText: string | RegExp) => {
  await app.openScreen('RoutePreview', { destination })
  await app.getText(expectedText).waitFor()
  await waitForMap(app)
}

defineScene('navigator-missing-map', async (app) => {
  await app.startApp()
  await app.openTab('Navigator')
})

defineScene('navigator', async (app) => {
  await openNavigatorWithPlaces(app)
  await waitForMap(app)
})

defineScene('navigator-nearby', async (app, t) => {
  await openNavigator(app)
  await app.pressButton(t('mapCategories.fuel'))
  await app.getText(t('map.nearestFirst')).waitFor()
  await waitForMap(app)
})

defineScene('navigator-pin', async (app) => {
  await openNavigator(app)
  await rotateMap(app)
  await markPoint(app)
})

defineScene('navigator-search', async (app) => {
  await openNavigatorWithPlaces(app)
  await searchFor(app, '')
})

defineScene('navigator-search-results', async (app) => {
  await openNavigator(app)
  await searchFor(app, 'rusta')
  await app.getText('Rustavi').first().waitFor()
})

defineScene('navigator-search-empty', async (app) => {
  await openNavigator(app, { hasStreetNames: false })
  await searchFor(app, 'qwerty')
  await app.getText('Nothing found').waitFor()
})

defineScene('navigator-link-offline', async (app, t) => {
  await openNavigator(app)
  await app.setOnline(false)
  await app.setControls('shares', { pendingText: 'Mtskheta\nhttps://maps.app.goo.gl/SampleShortLink' })
  await app.getText(t('map.linkOffline')).waitFor()
})

defineScene('navigator-point-picker', async (app) => {
  await openNavigator(app)
  await app.openScreen('PointPicker', { target: { role: 'destination' } })
  await waitForMap(app)
})

defineScene('navigator-location-request', async (app, t) => {
  await openNavigator(app, { locationPermission: 'undetermined' })
  await app.pressButton(t('map.myLocation'))
})

defineScene('navigator-link-missing-map', async (app, t) => {
  await app.startApp()
  await app.setControls('shares', { pendingText: 'geo:42.6575,44.6414' })
  await app.getText(t('map.opensAfterDownload')).waitFor()
})

defineScene('navigator-places-empty', async (app) => {
  await openNavigator(app)
  await app.openScreen('Places')
})

defineScene('navigator-places', async (app) => {
  await openNavigatorWithPlaces(app)
  await app.openScreen('Places')
})

defineScene('navigator-place-form', async (app) => {
  await openNavigatorWithPlaces(app)
  await app.openScreen('Places')
  await app.pressButton(/^Grandmother/)
  await waitForMap(app)
})

defineScene('route-preview', async (app) => {
  await openNavigator(app)
  await openPreview(app, STEPANTSMINDA, 'typical traffic')
})

defineScene('route-preview-loading', async (app) => {
  await openNavigator(app)
  await app.page.evaluate(() =>
    testHandle.runtime.stores.mapPack.setState({ getRouter: () => new Promise(() => undefined) }),
  )
  await app.openScreen('RoutePreview', { destination: BATUMI })
  await app.page.getByRole('progressbar').waitFor()
})

defineScene('route-preview-error', async (app, t) => {
  await openNavigator(app)
  await app.page.evaluate(() =>
    testHandle.runtime.stores.mapPack.setState({ getRouter: () => Promise.reject(new Error('Out of memory')) }),
  )
  await openPreview(app, BATUMI, t('map.readFailed'))
})

defineScene('route-preview-steps', async (app) => {
  await openNavigator(app)
  await openPreview(app, BATUMI, 'typical traffic')
  await app.getText('typical traffic').hover()
  await app.page.mouse.down()
  await app.page.mouse.move(195, 200, { steps: 6 })
  await app.page.mouse.up()
  await app.getButton('Show less').waitFor()
})

defineScene('route-preview-warnings', async (app) => {
  await openNavigator(app)
  await openPreview(app, { label: 'Omalo', detail: null, coordinate: { lat: 42.3705, lon: 45.6336 } }, 'seasonal road')
})

defineScene('route-preview-no-route', async (app, t) => {
  await openNavigator(app)
  await openPreview(app, TSKHINVALI, t('map.noRoute'))
})

defineScene('route-preview-location-denied', async (app, t) => {
  await openNavigator(app, { locationPermission: 'denied' })
  await openPreview(app, BATUMI, t('common.locationDenied'))
})
