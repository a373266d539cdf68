import type { Page } from '@playwright/test'

/** Drags across the screen at the vertical position `y`. */
export const swipeLeft = async (page: Page, y: number) => {
  await page.mouse.move(320, y)
  await page.mouse.down()
  await page.mouse.move(80, y, { steps: 8 })
  await page.mouse.up()
}
