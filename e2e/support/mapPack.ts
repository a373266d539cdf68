import type { AppDriver } from './AppDriver'
import { expect } from './fixtures'

/** Downloads the packs that the server offers, without the download screen. The app must be online. */
export const installMapPack = async (app: AppDriver, { hasStreetNames = true } = {}) => {
  // The camera then jumps. Without a GPU, an animated map takes a whole core.
  await app.page.emulateMedia({ reducedMotion: 'reduce' })
  const status = await app.page.evaluate(async (includesStreetNames) => {
    const { mapPack } = testHandle.runtime.stores
    await mapPack.getState().checkForUpdate()
    await mapPack.getState().startDownload(includesStreetNames)
    return mapPack.getState().status
  }, hasStreetNames)
  expect(status).toBe('ready')
}

/** Leaves every map blank, for a test that does not look at one. Without a GPU, drawing takes most of a test's time. */
export const disableMapRendering = (app: AppDriver) =>
  app.page.route('**/maplibre-gl.mjs', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: 'await new Promise(() => {})' }),
  )

export const getMap = (app: AppDriver) => app.page.getByTestId('map').filter({ visible: true }).last()

/** Waits until the visible map has stopped moving and has drawn every tile. */
export const waitForMap = (app: AppDriver) =>
  expect(getMap(app)).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 })
