import { test as baseTest, expect, type ConsoleMessage } from '@playwright/test'
import { AppDriver } from './AppDriver'

/** Chromium itself logs each failed request, and each screenshot that stalls WebGL. */
const CHROMIUM_MESSAGE = /^Failed to load resource|GL Driver Message/
/** The warning of `logError`, about a failure that the app has handled. Tests cause these on purpose. */
const HANDLED_FAILURE_WARNING = /^[^:\n]+ failed /

const isUnexpected = (message: ConsoleMessage) =>
  !CHROMIUM_MESSAGE.test(message.text()) &&
  (message.type() === 'error' || (message.type() === 'warning' && !HANDLED_FAILURE_WARNING.test(message.text())))

/** Provides `app`, and fails a test during which the page throws, or logs an error or a warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = []
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message))
    page.on('console', (message) => {
      if (isUnexpected(message)) {
        errors.push(message.text())
      }
    })
    await runTest(new AppDriver(page))
    expect(errors).toEqual([])
  },
})

export { expect }
