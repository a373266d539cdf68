import { defineScene } from '../support/defineScene'

defineScene('paywall', async (app) => {
  await app.startApp()
  await app.openScreen('Paywall', { feature: 'extraVehicles' })
})

defineScene('paywall-offline', async (app) => {
  await app.startApp({ isOnline: false })
  await app.openScreen('Paywall', { feature: 'marketSearch' })
})

defineScene('settings', async (app) => {
  await app.startApp({ subscription: 'active' })
  await app.openScreen('Settings')
})

for (const page of ['privacy', 'terms', 'credits']) {
  defineScene(`legal-${page}`, async (app) => {
    await app.startApp()
    await app.openScreen('Legal', { page })
  })
}
