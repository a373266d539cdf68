import type { AppDriver } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'
import { expect } from '../support/fixtures'
import { installMapPack } from '../support/mapPack'

const startDownload = async (app: AppDriver) => {
  await app.openScreen('MapDownload')
  await app.pressButton(/^Download \d/)
}

defineScene('map-download', async (app) => {
  await app.startApp()
  await app.openScreen('MapDownload')
  await expect(app.getButton(/^Download \d/)).toBeVisible()
})

defineScene('map-download-offline', async (app) => {
  await app.startApp({ isOnline: false })
  await app.openScreen('MapDownload')
})

defineScene('map-download-loading', async (app) => {
  await app.stallRequests('**/manifest.json')
  await app.startApp()
  await app.openScreen('MapDownload')
})

defineScene('map-download-error', async (app, t) => {
  await app.page.route('**/manifest.json', (route) => route.fulfill({ status: 500 }))
  await app.startApp()
  await app.openScreen('MapDownload')
  await app.getButton(t('common.tryAgain')).waitFor()
})

defineScene('map-download-running', async (app) => {
  await app.startApp()
  await app.page.route('**/street-labels.pmtiles', () => undefined)
  await Promise.all([app.page.waitForRequest('**/street-labels.pmtiles'), startDownload(app)])
})

defineScene('map-download-interrupted', async (app, t) => {
  await app.startApp()
  await app.page.route('**/terrain.pmtiles', (route) => route.abort())
  await startDownload(app)
  await expect(app.getText(t('mapPack.interrupted'))).toBeVisible()
})

defineScene('map-download-no-space', async (app, t) => {
  await app.startApp({ controls: { mapStorage: { freeBytes: 3_000_000 } } })
  await startDownload(app)
  await expect(app.getButton(t('mapPack.resume'))).toBeVisible()
})

defineScene('map-download-ready', async (app) => {
  await app.startApp()
  await installMapPack(app)
  await app.openScreen('MapDownload')
})

defineScene('map-download-update', async (app) => {
  await app.startApp()
  await installMapPack(app)
  await app.page.route('**/manifest.json', async (route) => {
    const response = await route.fetch()
    await route.fulfill({ response, json: { ...(await response.json()), buildId: 'next' } })
  })
  await app.openScreen('MapDownload')
  await expect(app.getButton(/^Update \d/)).toBeVisible()
})

defineScene('map-download-damaged', async (app, t) => {
  await app.startApp()
  await installMapPack(app)
  await app.page.evaluate(async () => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('map-packs')
    const fileNames = await Array.fromAsync(directory.keys())
    await directory.removeEntry(fileNames.find((fileName) => fileName.endsWith('features.pmtiles')))
  })
  await app.restartApp()
  await app.openTab('Navigator')
  await app.pressButton(t('mapPack.downloadAgain'))
  await expect(app.getButton(/^Download \d/)).toBeVisible()
})

defineScene('map-storage', async (app, t) => {
  await app.startApp()
  await installMapPack(app)
  await app.openScreen('Settings')
  await app.getButton(t('mapPack.removeMap')).evaluate((row) => row.scrollIntoView({ block: 'center' }))
})
