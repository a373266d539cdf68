import { expect, test } from '../support/fixtures'
import { installMapPack, waitForMap } from '../support/mapPack'

test('the map draws from the downloaded files alone', async ({ app, page }) => {
  await app.startApp()
  await installMapPack(app)
  await page.route('**/map-packs/**', (route) => route.abort())
  const consoleTexts: string[] = []
  page.on('console', (message) => consoleTexts.push(message.text()))

  await app.openTab('Navigator')
  await waitForMap(app)

  await expect(app.getText('© OpenStreetMap')).toBeVisible()
  expect(consoleTexts.join()).not.toMatch(/Drawing the map failed|could not be loaded/)
})
