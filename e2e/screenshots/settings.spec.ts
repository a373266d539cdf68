import { defineScene } from '../support/defineScene'

defineScene('paywall', async (app) => {
  await app.startApp()
  await app.openScreen('Paywall', { feature: 'extraVehicles' })
})

defineScene('paywall-loading', async (app, t) => {
  await app.startApp()
  await app.openScreen('Paywall', { feature: 'qrCard' })
  await app.getButton(t('paywall.startTrial')).waitFor()
  await app.page.evaluate(() => testHandle.runtime.stores.entitlement.setState({ plansStatus: 'loading' }))
})

defineScene('paywall-offline', async (app) => {
  await app.startApp({ isOnline: false })
  await app.openScreen('Paywall', { feature: 'marketSearch' })
})

defineScene('paywall-pending', async (app, t) => {
  await app.startApp()
  await app.setControls('billing', { purchaseResult: 'pending' })
  await app.openScreen('Paywall', { feature: 'navigator' })
  await app.pressButton(t('paywall.startTrial'))
  await app.getText(t('paywall.pending')).waitFor()
})

defineScene('settings', async (app) => {
  await app.startApp({ subscription: 'active' })
  await app.openScreen('Settings')
})

defineScene('settings-expired', async (app) => {
  await app.startApp({ subscription: 'active' })
  await app.setControls('billing', { subscription: 'expired' })
  await app.openScreen('Settings')
})

for (const page of ['privacy', 'terms', 'credits']) {
  defineScene(`legal-${page}`, async (app) => {
    await app.startApp()
    await app.openScreen('Legal', { page })
  })
}
