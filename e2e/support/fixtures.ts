import { test as baseTest, expect } from '@playwright/test'
import { AppDriver } from './AppDriver'

/** Provides `app`, and fails a test during which the page throws or logs an error or a warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = []
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message))
    page.on('console', (message) => {
      // Chromium itself logs each failed request, including those that a test causes on purpose.
      if (['error', 'warning'].includes(message.type()) && !message.text().startsWith('Failed to load resource')) {
        errors.push(message.text())
      }
    })
    await runTest(new AppDriver(page))
    expect(errors).toEqual([])
  },
})

export { expect }
