import type { AppDriver } from '../support/AppDriver'
import { drawDocumentPhoto } from '../support/drawDocumentPhoto'
import { expect, test } from '../support/fixtures'

const addInsurancePhoto = async (app: AppDriver) => {
  await app.startApp({ subscription: 'active', vehicleCount: 1, isOnline: false })
  const [, base64] = (await drawDocumentPhoto(app.page, 140)).split(',')
  await app.openScreen('Documents', { vehicleId: app.vehicleIds[0] })
  await app.pressButton('Add document')
  await app.selectOption('Insurance')
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton('Choose from gallery')])
  await chooser.setFiles({ name: 'insurance.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') })
  await app.getText('1 photo').waitFor()
}

test('a picked photo opens after a restart and zooms on a double tap', async ({ app, page }) => {
  await addInsurancePhoto(app)
  await app.restartApp()
  await app.openScreen('Documents', { vehicleId: app.vehicleIds[0] })
  await app.pressButton(/Insurance/)
  const photo = page.getByRole('img', { name: 'Insurance' })
  await photo.waitFor()

  await page.mouse.dblclick(195, 400)

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeCloseTo(975)
})
