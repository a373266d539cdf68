import { defineScene } from '../support/defineScene'

defineScene('error-boundary', async (app, t) => {
  await app.startApp()
  await app.page.evaluate(() => {
    // React logs the error that the boundary catches.
    console.error = () => undefined
    testHandle.runtime.stores.auction.setState({ histories: null })
  })
  await app.getText(t('common.crashTitle')).waitFor()
})

defineScene('startup-failed', async (app, t) => {
  // In a browser, SQLite runs in a worker.
  await app.page.addInitScript(() => delete globalThis.Worker)
  await app.page.goto('/')
  await app.getText(t('common.startupFailedTitle')).waitFor()
})
