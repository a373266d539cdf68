import { expect, test } from '../support/fixtures'
import { installMapPack, waitForMap } from '../support/mapPack'

test('an interrupted download resumes after a restart without repeating a file', async ({ app, page }) => {
  await app.startApp()
  await page.route('**/street-labels.pmtiles', (route) => route.abort())
  await app.openTab('Navigator')
  await app.pressButton('Download map')
  await app.pressButton(/^Download \d/)
  await expect(app.getButton('Resume')).toBeVisible()
  await page.unrouteAll()
  const requestedUrls: string[] = []
  page.on('request', (request) => requestedUrls.push(request.url()))

  await app.restartApp()
  await app.openScreen('MapDownload')

  await expect(app.getText('Ready to use offline')).toBeVisible()
  expect(requestedUrls.join()).not.toContain('features.pmtiles')
})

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
