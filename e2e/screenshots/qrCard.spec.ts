import { defineScene } from '../support/defineScene'
import { sendNotices, startWithCard } from '../support/qrCards'

const WITH_NOTIFICATIONS = { controls: { permissions: { notifications: 'granted' } } }

defineScene('qr-card-new', async (app) => {
  await app.startApp({ subscription: 'active', vehicleCount: 2 })
  await app.openScreen('QrCard')
})

defineScene('qr-card-new-offline', async (app) => {
  await app.startApp({ subscription: 'active', vehicleCount: 1, isOnline: false })
  await app.openScreen('QrCard')
})

defineScene('qr-card', async (app, t) => {
  const cardUrl = await startWithCard(app, WITH_NOTIFICATIONS)
  await sendNotices(app.page.request, cardUrl, ['lightsOn'])
  await app.getButton('1 unread').waitFor()
  await app.restartApp()
  await app.openScreen('QrCard')
  await app.getText(t('qrCard.recentNotices')).waitFor()
})

defineScene('qr-card-paused', async (app, t) => {
  await startWithCard(app)
  await app.openScreen('QrCard')
  await app.pressButton(t('qrCard.pause'))
  await app.getButton(t('qrCard.resume')).waitFor()
})

defineScene('qr-card-replace', async (app, t) => {
  await startWithCard(app, WITH_NOTIFICATIONS)
  await app.openScreen('QrCard')
  await app.pressButton(t('qrCard.replace'))
})

defineScene('qr-card-read-only-offline', async (app) => {
  await startWithCard(app, { controls: { permissions: { notifications: 'denied' } } })
  await app.setControls('billing', { subscription: 'expired' })
  await app.openScreen('QrCard')
  await app.getButton('Subscribe').waitFor()
  await app.setOnline(false)
})

defineScene('qr-card-restored', async (app, t) => {
  await startWithCard(app)
  await app.page.evaluate(() => localStorage.removeItem('installId'))
  await app.restartApp()
  await app.openScreen('QrCard')
  await app.getText(t('qrCard.unlinkedTitle')).waitFor()
})
