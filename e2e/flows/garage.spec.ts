import { expect, test } from '../support/fixtures'

test('acceptance 1: a fresh install prompts for a vehicle, and a VIN is decoded and saved offline', async ({ app }) => {
  await app.startApp({ isOnline: false })
  await expect(app.getText('Add your first vehicle')).toBeVisible()

  await app.pressButton('Add vehicle')
  await app.getField('VIN or frame number').fill('jtdkn3du0e1000000')
  await app.pressButton('Decode')
  await app.pressButton('Save vehicle')
  await app.getText('Delete vehicle').waitFor()
  await app.restartApp()

  await expect(app.getText('Toyota Prius')).toBeVisible()
})

test('acceptance 2: a free user with one vehicle who taps Add sees the Paywall', async ({ app }) => {
  await app.startApp({ vehicleCount: 1 })

  await app.openTab('Garage')
  await app.pressButton('Add vehicle')

  await expect(app.getText('Keep every car in your garage')).toBeVisible()
})

test('acceptance 3: a vehicle with 12 matching listings shows their median, count and time', async ({ app }) => {
  await app.startApp({ vehicleCount: 1 })

  await expect(app.getButton('Toyota Prius')).toContainText(/17,500\s₾12 listings.+\s\d\d:\d\d/)
})

test('acceptance 11: after expiry 3 vehicles stay visible, and editing an extra one opens the Paywall', async ({
  app,
}) => {
  await app.startApp({ subscription: 'active', vehicleCount: 3 })

  await app.setControls('billing', { subscription: 'expired' })
  await app.openTab('Garage')
  await expect(app.getButton(/Prius|Forester|E-Class/)).toHaveCount(3)
  await app.pressButton('Subaru Forester')
  await app.pressButton(/^Edit$/)

  await expect(app.getText('Keep every car in your garage')).toBeVisible()
})

test('a purchase continues to the feature that was tapped', async ({ app }) => {
  await app.startApp({ vehicleCount: 1 })
  await app.pressButton('Toyota Prius')
  await app.pressButton('See these listings')

  await app.pressButton('Start free trial')

  await expect(app.getText('Median 17,500 ₾')).toBeVisible()
})

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true })

  test('a swipe and a confirmation delete a vehicle', async ({ app, page, context }) => {
    await app.startApp({ subscription: 'active', vehicleCount: 2 })
    await app.openTab('Garage')
    await expect(app.getButton('Subaru Forester')).toContainText('₾')
    const cardBox = await app.getButton('Subaru Forester').boundingBox()
    const y = cardBox.y + cardBox.height / 2
    const session = await context.newCDPSession(page)

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 320, y }] })
    for (const x of [290, 260, 220, 180, 140, 100, 60]) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] })
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click()

    await expect(app.getText(/^1 vehicle/)).toBeVisible()
  })
})
