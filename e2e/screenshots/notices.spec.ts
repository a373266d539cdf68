import { randomUUID } from 'node:crypto'
import type { AppDriver } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'
import { startWithCard } from '../support/qrCards'

const NEWS_TEXTS = {
  ka: { title: 'ზამთრის საბურავები მთაში', body: '1 მარტამდე სავალდებულოა მთის გზების ცალკეულ მონაკვეთებზე.' },
  en: { title: 'Winter tyres in the mountains', body: 'They are required on listed mountain roads until 1 March.' },
  ru: { title: 'Зимние шины в горах', body: 'До 1 марта они обязательны на отдельных горных участках.' },
}

const receiveNotices = async (app: AppDriver) => {
  await startWithCard(app, { now: '2027-01-08T14:30:00+04:00' })
  const [vehicleId] = app.vehicleIds
  const qrNotices = [
    { id: randomUUID(), vehicleId, reason: 'alarm', sentAt: '2027-01-07T19:47:00.000Z' },
    { id: randomUUID(), vehicleId, reason: 'blocking', sentAt: '2027-01-08T10:26:00.000Z' },
  ]
  const news = [{ id: randomUUID(), texts: NEWS_TEXTS, publishedAt: '2027-01-04T07:00:00.000Z' }]
  await app.page.route('**/notices?*', (route) => route.fulfill({ json: { qrNotices, news, hasMore: false } }))
  await app.page.evaluate(
    async ({ deadline, readIds }) => {
      await testHandle.runtime.stores.deadlines.getState().saveDeadline(deadline)
      await testHandle.runtime.stores.notices.getState().fetchNotices()
      await testHandle.runtime.stores.notices.getState().markRead(readIds)
    },
    {
      deadline: { vehicleId, type: 'inspection', dueDate: '2027-01-15', reminderDays: [7], note: '' },
      readIds: [qrNotices[0].id, news[0].id],
    },
  )
}

defineScene('notices-bell', receiveNotices)

defineScene('notices', async (app) => {
  await receiveNotices(app)
  await app.openScreen('Notices')
})

defineScene('notices-loading', async (app) => {
  await app.stallRequests('**/notices*')
  await app.startApp()
  await app.openScreen('Notices')
})

defineScene('notices-failed', async (app, t) => {
  await receiveNotices(app)
  await app.page.route('**/notices?*', (route) => route.fulfill({ status: 500 }))
  await app.openScreen('Notices')
  await app.getText(t('notices.failed')).waitFor()
})

defineScene('notices-empty-offline', async (app) => {
  await app.startApp({ isOnline: false })
  await app.openScreen('Notices')
})
