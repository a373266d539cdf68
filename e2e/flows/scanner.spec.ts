import { expect, test } from '../support/fixtures'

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
  await expect(app.getText('Last scan')).toBeHidden()
  await app.pressButton('Scan a car')

  await expect(app.getText('Find out what the warning light means')).toBeVisible()
})
