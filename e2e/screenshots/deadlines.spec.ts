import type { AppDriver } from '../support/AppDriver'
import { NOW } from '../support/clock'
import { addDeadline } from '../support/deadlines'
import { defineScene } from '../support/defineScene'

/** Hides the rest of the developer panel and puts the widgets on a wallpaper. */
const HOME_SCREEN_STYLE = `
  html, body { background: linear-gradient(#45546B, #1F2733) }
  body * { visibility: hidden !important }
  body [aria-label="Home-screen widgets"] { position: fixed; inset: 48px 16px auto }
  body [aria-label="Home-screen widgets"], [aria-label="Home-screen widgets"] * { visibility: visible !important }`

const startWithDeadlines = async (app: AppDriver) => {
  const controls = { permissions: { notifications: 'granted' } }
  await app.startApp({ subscription: 'active', vehicleCount: 4, now: NOW, controls })
  const [, forester, mercedes, fit] = app.vehicleIds
  await addDeadline(app, { vehicleId: forester, type: 'oil', dueDate: '2027-01-27' })
  await addDeadline(app, { vehicleId: fit, type: 'tyres', dueDate: '2027-01-27' })
  return {
    inspectionId: await addDeadline(app, { note: 'Take the registration card' }),
    insuranceId: await addDeadline(app, { vehicleId: mercedes, type: 'insurance', dueDate: '2027-01-05' }),
  }
}

const openWidgetPreviews = async (app: AppDriver) => {
  await app.pressButton('Developer panel')
  await app.page.addStyleTag({ content: HOME_SCREEN_STYLE })
}

defineScene('calendar', async (app, t) => {
  await startWithDeadlines(app)
  await app.openTab(t('deadlines.tab'))
})

defineScene('calendar-day', async (app, t) => {
  await startWithDeadlines(app)
  await app.openTab(t('deadlines.tab'))
  await app.page.getByRole('radio', { name: '27 January' }).click()
})

defineScene('calendar-empty', async (app, t) => {
  await app.startApp({ vehicleCount: 1, now: NOW })
  await app.openTab(t('deadlines.tab'))
})

defineScene('calendar-no-vehicle', async (app, t) => {
  await app.startApp()
  await app.openTab(t('deadlines.tab'))
})

defineScene('deadline', async (app) => {
  const { inspectionId } = await startWithDeadlines(app)
  await app.openScreen('Deadline', { deadlineId: inspectionId })
})

defineScene('deadline-scheduling-failed', async (app) => {
  const { inspectionId } = await startWithDeadlines(app)
  await app.openScreen('Deadline', { deadlineId: inspectionId })
  await app.page.evaluate(() => {
    const { dependencies, stores } = testHandle.runtime
    dependencies.localNotifications.listScheduledNotifications = () => Promise.reject(new Error('Simulated failure'))
    stores.reminders.setState({ hasFailed: true })
  })
})

defineScene('deadline-done', async (app, t) => {
  const { inspectionId } = await startWithDeadlines(app)
  await app.openScreen('Deadline', { deadlineId: inspectionId })
  await app.pressButton(t('deadlines.markDone'))
})

defineScene('deadline-overdue-read-only', async (app) => {
  const { insuranceId } = await startWithDeadlines(app)
  await app.setControls('billing', { subscription: 'expired' })
  await app.openScreen('Deadline', { deadlineId: insuranceId })
})

defineScene('deadline-deleted', async (app) => {
  await app.startApp({ controls: { links: { pendingUrl: 'carvalue://deadline/deleted' } } })
})

defineScene('deadline-form', async (app) => {
  const { inspectionId } = await startWithDeadlines(app)
  await app.openScreen('DeadlineForm', { vehicleId: app.vehicleIds[0], deadlineId: inspectionId })
})

defineScene('deadline-form-denied', async (app, t) => {
  await app.startApp({ vehicleCount: 1, now: NOW, controls: { permissions: { notifications: 'denied' } } })
  await app.pressButton(t('deadlines.inspectionOffer'))
  await app.pressButton(t('deadlines.saveDeadline'))
})

defineScene('deadline-form-date', async (app, t) => {
  await app.startApp({ vehicleCount: 1, now: NOW })
  await app.pressButton(t('deadlines.inspectionOffer'))
  await app.pressButton(t('deadlines.dueDate'))
})

defineScene('settings-notifications', async (app, t) => {
  await app.startApp({ controls: { permissions: { notifications: 'denied' } } })
  await app.openScreen('Settings')
  await app.getText(t('deadlines.deniedStatus')).evaluate((row) => row.scrollIntoView({ block: 'center' }))
})

defineScene('deadlines-on-home', startWithDeadlines)

defineScene('deadlines-in-garage', async (app, t) => {
  await startWithDeadlines(app)
  await app.openTab(t('garage.title'))
})

defineScene('deadlines-of-vehicle', async (app, t) => {
  await startWithDeadlines(app)
  await app.openScreen('VehicleDetail', { vehicleId: app.vehicleIds[3] })
  await app.getText(t('deadlines.gas_cylinderOffer')).evaluate((row) => row.scrollIntoView({ block: 'center' }))
})

defineScene('widgets', async (app) => {
  await startWithDeadlines(app)
  await openWidgetPreviews(app)
})

defineScene('widgets-empty', async (app) => {
  await app.startApp({ vehicleCount: 1, isOnline: false })
  await openWidgetPreviews(app)
})
