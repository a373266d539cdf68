import type { Page } from '@playwright/test'
import jsQR from 'jsqr'
import { PNG } from 'pngjs'
import { expect, test } from '../support/fixtures'
import { SERVER_URL, startWithCard } from '../support/qrCards'

const decodeQrCode = (screenshot: Buffer) => {
  const { data, width, height } = PNG.sync.read(screenshot)
  return jsQR(new Uint8ClampedArray(data), width, height)?.data
}

const sendFromPage = async (page: Page, cardUrl: string, reason: string) => {
  await page.goto(cardUrl)
  await page.getByLabel(reason).check()
  await page.getByRole('button', { name: 'Send notice' }).click()
  await expect(page.getByText('may see it later')).toBeVisible()
}

test('a notice from the page of a scanned card reaches the bell with push failing', async ({ app, page, context }) => {
  await app.startApp({ subscription: 'active', vehicleCount: 1 })
  await app.pressButton('QR card')
  const pendingPoll = page.waitForRequest(/waitSeconds=25/)
  await app.pressButton('Create card')
  const { authorization } = (await pendingPoll).headers()
  await page.request.put(`${SERVER_URL}/dev/push-failure`, { headers: { authorization }, failOnStatusCode: true })
  const cardUrl = decodeQrCode(await page.getByRole('img', { name: 'Windscreen card' }).screenshot())

  await sendFromPage(await context.newPage(), cardUrl, 'The lights are on')
  await page.bringToFront()
  await app.restartApp()
  await app.pressButton('Notifications, 1 unread')

  await expect(app.getText(/^Your lights are on$/)).toBeVisible()
})

test('a running app shows one notice from a page that is reloaded without JavaScript', async ({ app, browser }) => {
  const cardUrl = await startWithCard(app)
  const senderPage = await browser.newPage({ javaScriptEnabled: false })

  await sendFromPage(senderPage, cardUrl, 'It is being towed')
  await senderPage.reload()
  await senderPage.close()
  await app.pressButton(/Notifications, \d unread/)

  await expect(app.getText('Your car is being towed')).toHaveCount(1)
})

test("the printed page holds the card's address", async ({ app, page }) => {
  const cardUrl = await startWithCard(app)
  await app.openScreen('QrCard')

  const [printedPage] = await Promise.all([page.waitForEvent('popup'), app.pressButton('Print')])
  await printedPage.setViewportSize({ width: 794, height: 1123 })
  await printedPage.getByText('Связаться с владельцем').waitFor()

  expect(decodeQrCode(await printedPage.screenshot())).toBe(cardUrl)
})
