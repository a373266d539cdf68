import { randomUUID } from 'node:crypto'
import { PRIUS } from './samples'
import { flushPromises, startRuntime } from './startRuntime'

export const NEWS_ITEM = {
  id: randomUUID(),
  texts: {
    ka: { title: 'ზამთრის საბურავები', body: 'სავალდებულოა მთაში.' },
    en: { title: 'Winter tyres', body: 'Required in the mountains.' },
    ru: { title: 'Зимние шины', body: 'Обязательны в горах.' },
  },
  publishedAt: '2027-01-05T08:00:00.000Z',
}

const listAfter = (items, cursorId) => items.slice(items.findIndex(({ id }) => id === cursorId) + 1)

/** Gives the fake server the notice feed and the card routes of one vehicle. Returns its mutable state. */
export const serveNotices = (server, vehicleId) => {
  const pollResolvers = []
  const backend = {
    card: null,
    qrNotices: [],
    news: [],
    pageSize: 100,
    storeNotice: (reason = 'blocking') =>
      backend.qrNotices.push({ id: randomUUID(), vehicleId, reason, sentAt: new Date('2027-01-08T09:05').toJSON() }),
    deliverPush: () => pollResolvers.splice(0).forEach((resolve) => resolve()),
  }

  const issueCard = () => {
    backend.card = { vehicleId, url: `https://api.example.com/qr/${randomUUID()}`, isActive: true }
    return { body: backend.card }
  }
  const requireCard = (handler) => (request) => (backend.card ? handler(request) : { status: 404 })

  server.setHandler('GET /qr-cards', () => ({ body: { cards: backend.card ? [backend.card] : [] } }))
  server.setHandler('POST /qr-cards', issueCard)
  server.setHandler(`POST /qr-cards/${vehicleId}/replacement`, requireCard(issueCard))
  server.setHandler(
    `PATCH /qr-cards/${vehicleId}`,
    requireCard(({ body }) => ({ body: Object.assign(backend.card, body) })),
  )
  server.setHandler(`DELETE /qr-cards/${vehicleId}`, () => {
    backend.card = null
    return { status: 204 }
  })
  server.setHandler('GET /notices', async ({ params }) => {
    if (params.waitSeconds > 0 && listAfter(backend.qrNotices, params.afterQrNoticeId).length === 0) {
      await new Promise((resolve) => pollResolvers.push(resolve))
    }
    const qrNotices = listAfter(backend.qrNotices, params.afterQrNoticeId).slice(0, backend.pageSize)
    const news = listAfter(backend.news, params.afterNewsId)
    return { body: { qrNotices, news, hasMore: qrNotices.length === backend.pageSize } }
  })
  return backend
}

/** Starts a subscriber whose one vehicle has an active card. The long poll needs `jest.useFakeTimers()`. */
export const startWithCard = async () => {
  const context = await startRuntime({ isSubscribed: true, vehicles: [PRIUS] })
  const [vehicleId] = context.vehicleIds
  const backend = serveNotices(context.fakes.server, vehicleId)
  await context.stores.qrCards.getState().createCard(vehicleId)
  await flushPromises()
  return { ...context, backend, vehicleId }
}
