import { expect, test } from '../support/fixtures'
import { connectByWifi, openScanner } from '../support/scanner'

test('acceptance 9: a free user sees a sample scan labelled Sample, and a real scan opens the Paywall', async ({
  app,
}) => {
  await app.startApp({ vehicleCount: 1, isOnline: false })
  await app.openTab('Scanner')

  await app.pressButton('Try a sample scan')
  await expect(app.getText('Drive with care')).toBeVisible()
  await expect(app.getText(/^Sample$/)).toBeVisible()
  await expect(app.getButton('P0420')).toBeVisible()
  await app.pressButton('Back')
  await expect(app.getText('Recent scans')).toBeHidden()
  await app.pressButton('Scan a car')

  await expect(app.getText('Find out what the warning light means')).toBeVisible()
})

test('a Bluetooth scan and its clearing stay in the vehicle’s history after a restart and expiry', async ({ app }) => {
  await openScanner(app)
  await app.pressButton('Scan a car')
  await app.pressButton('Find my adapter')
  await app.pressButton('IOS-Vlink')

  await app.pressButton('Clear codes')
  await app.pressButton('Clear now')
  await expect(app.getText('OK to drive')).toBeVisible()
  await app.setControls('billing', { subscription: 'expired' })
  await app.restartApp()
  await app.openScreen('VehicleDetail', { vehicleId: app.vehicleIds[0] })
  await app.pressButton('Scan history')

  await expect(app.getButton('after clearing')).toBeVisible()
  await expect(app.getButton('Drive with care')).toContainText('P0420, P0456, P0171')
})

test('the pre-purchase check finds miles listed as kilometres and recently cleared codes', async ({ app }) => {
  await openScanner(app, { scenario: 'usedCar' })
  await connectByWifi(app, 'Pre-purchase check')

  await app.getField('Mileage in the listing').fill('98 000')
  await app.pressButton(/^Compare$/)

  await expect(app.getText(/59,716\skm more than the listing says \(38%\)/)).toBeVisible()
  await expect(app.getText('given miles as kilometres')).toBeVisible()
  await expect(app.getText('Codes may have been cleared recently')).toBeVisible()
})

test('Live Data resumes through the remembered adapter after the connection is lost', async ({ app }) => {
  await openScanner(app)
  await connectByWifi(app, 'Live data')
  await expect(app.getText(/^89$/)).toBeVisible()

  await app.setControls('scanner', { link: 'refused' })
  await expect(app.getText('Connection lost')).toBeVisible()
  await app.setControls('scanner', { link: 'available', scenario: 'overheating' })
  await app.pressButton('Try again')
  await app.pressButton(/^Connect$/)

  await expect(app.getText(/^121$/)).toBeVisible()
})
