import { markPoint, openNavigator, searchFor } from '../support/destinations'
import { expect, test } from '../support/fixtures'
import { disableMapRendering } from '../support/mapPack'

test('acceptance 7: a destination beyond the occupation line gives "No route available"', async ({ app }) => {
  await disableMapRendering(app)
  await openNavigator(app)
  await app.setOnline(false)

  await searchFor(app, 'cxinvali')
  await app
    .getButton(/^Tskhinvali/)
    .first()
    .click()

  await expect(app.getText('No route available')).toBeVisible()
  await expect(app.getText('beyond the occupation line')).toBeVisible()
  await expect(app.getButton(/^Start$/)).toHaveCount(0)
})

test('acceptance 12: a shared map link with coordinates opens the route preview to that point', async ({ app }) => {
  await disableMapRendering(app)
  await openNavigator(app)
  await app.openTab('Home')
  await app.setOnline(false)

  await app.setControls('shares', { pendingText: 'https://yandex.com.ge/maps/?ll=41.63942%2C41.65097&z=17' })

  await expect(app.getText(/Arrive at \d\d:\d\d/)).toBeVisible()
  await expect(app.getText(/Batumi/).first()).toBeVisible()
  const params = await app.page.evaluate(() => testHandle.navigationRef.getCurrentRoute().params)
  expect(params.destination.coordinate).toEqual({ lat: 41.65097, lon: 41.63942 })
})

test('a long press saves home, which opens its route with one tap after a restart', async ({ app }) => {
  await openNavigator(app)

  await markPoint(app)
  await app.pressButton(/^Save$/)
  await app.selectOption('Home')
  await app.pressButton('Save place')
  await app.getButton(/^Route$/).waitFor()
  await disableMapRendering(app)
  await app.restartApp()
  await app.openTab('Navigator')
  await app.pressButton(/^Home/)

  await expect(app.getButton(/^Start$/)).toBeVisible()
})
