import type { AppDriver } from '../support/AppDriver'
import { drawDocumentPhoto } from '../support/drawDocumentPhoto'
import { expect, test } from '../support/fixtures'
import { swipeLeft } from '../support/swipeLeft'

const addInsurancePhotos = async (app: AppDriver, photoCount: number) => {
  await app.startApp({ subscription: 'active', vehicleCount: 1, isOnline: false })
  const [, base64] = (await drawDocumentPhoto(app.page, 140)).split(',')
  await app.openScreen('Documents', { vehicleId: app.vehicleIds[0] })
  await app.pressButton('Add document')
  await app.selectOption('Insurance')
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton('Choose from gallery')])
  const file = { name: 'insurance.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') }
  await chooser.setFiles(Array(photoCount).fill(file))
  await app.getText(`${photoCount} photo`).waitFor()
}

test('a picked photo opens after a restart and zooms on a double tap', async ({ app, page }) => {
  await addInsurancePhotos(app, 1)
  await app.restartApp()
  await app.openScreen('Documents', { vehicleId: app.vehicleIds[0] })
  await app.pressButton(/Insurance/)
  const photo = page.getByRole('img', { name: 'Insurance' })
  await photo.waitFor()

  await page.mouse.dblclick(195, 400)

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeCloseTo(975)
})

test('a swipe across a photo shows the next one', async ({ app, page }) => {
  await addInsurancePhotos(app, 2)
  await app
    .getButton(/Insurance/)
    .first()
    .click()
  await app.getButton('Zoom in').hover()

  await swipeLeft(page, 400)

  await expect(app.getText('2 of 2')).toBeVisible()
})
