import { createRuntime, registerHeadlessTasks } from '@/runtime/createRuntime'
import { syncNotices } from '@/stores/workflows/syncNotices'
import { NEWS_ITEM, startWithCard } from '../support/serveNotices'
import { flushPromises, startRuntime } from '../support/startRuntime'

jest.useFakeTimers()
afterEach(() => jest.clearAllTimers())

const advanceTime = async (durationMs) => {
  await jest.advanceTimersByTimeAsync(durationMs)
  await flushPromises()
}

const listShownTitles = (fakes) => fakes.localNotifications.showNotification.mock.calls.map(([{ title }]) => title)

describe('a QR notice', () => {
  it("arrives through the long poll in the owner's language", async () => {
    const { backend, fakes, stores } = await startWithCard()
    await stores.settings.getState().updateSettings({ language: 'ru' })
    await advanceTime(500)

    backend.storeNotice('towing')
    backend.deliverPush()
    await flushPromises()

    expect(listShownTitles(fakes)).toEqual(['Вашу машину эвакуируют'])
  })

  it.each([
    ['reconnecting', (fakes) => fakes.connectivity.setOnline],
    ['returning to the foreground', (fakes) => fakes.appLifecycle.setForeground],
  ])('arrives on %s when its push was lost', async (_trigger, getSetter) => {
    const { backend, fakes, stores } = await startWithCard()
    await advanceTime(500)
    getSetter(fakes)(false)
    backend.storeNotice()

    getSetter(fakes)(true)
    await flushPromises()

    expect(stores.notices.getState().qrNotices).toHaveLength(1)
  })

  it('is shown before the periodic task of a closed app ends', async () => {
    const { backend, fakes } = await startWithCard()
    backend.storeNotice('alarm')
    registerHeadlessTasks(createRuntime(fakes))

    await fakes.noticeTask.runTask()

    expect(listShownTitles(fakes)).toEqual(['Your alarm is sounding'])
  })

  it('is shown once when syncs overlap', async () => {
    const { backend, fakes, runtime } = await startWithCard()
    backend.storeNotice()

    await Promise.all([syncNotices(runtime), syncNotices(runtime), syncNotices(runtime)])

    expect(listShownTitles(fakes)).toHaveLength(1)
  })

  it('is not shown again after a restart, even if the server repeats it', async () => {
    const { backend, fakes, runtime } = await startWithCard()
    backend.storeNotice()
    await syncNotices(runtime)
    const feed = { qrNotices: backend.qrNotices, news: [], hasMore: false }
    fakes.server.setHandler('GET /notices', () => ({ body: feed }))

    await startRuntime({ fakes })

    expect(listShownTitles(fakes)).toHaveLength(1)
  })

  it('is fetched again after it could not be stored', async () => {
    const { backend, fakes, runtime, stores } = await startWithCard()
    backend.storeNotice()
    jest.spyOn(await fakes.openSqlConnection(), 'runAsync').mockRejectedValueOnce(new Error('Disk full'))

    const results = [await syncNotices(runtime), await syncNotices(runtime)]

    expect(results).toEqual([false, true])
    expect(stores.notices.getState().qrNotices).toHaveLength(1)
  })

  it('reaches the bell when the system refuses the notification', async () => {
    const { backend, fakes, runtime, stores } = await startWithCard()
    fakes.localNotifications.showNotification.mockRejectedValue(new Error('Not authorized'))
    backend.storeNotice()

    await syncNotices(runtime)

    expect(stores.notices.getState().qrNotices).toHaveLength(1)
  })
})

describe('a backlog', () => {
  const syncBacklog = async () => {
    const context = await startWithCard()
    context.backend.pageSize = 3
    Array.from({ length: 8 }, () => context.backend.storeNotice())
    await syncNotices(context.runtime)
    return context
  }

  it('is fetched to its last page', async () => {
    expect((await syncBacklog()).stores.notices.getState().qrNotices).toHaveLength(8)
  })

  it('raises at most 5 system notifications', async () => {
    expect(listShownTitles((await syncBacklog()).fakes)).toHaveLength(5)
  })
})

describe('a server that always reports another page', () => {
  it.each([
    ['an empty', [], 1],
    ['the same', [NEWS_ITEM], 2],
  ])('is not asked again after %s page', async (_title, news, expectedCount) => {
    const { fakes, runtime } = await startRuntime()
    const handler = jest.fn(() => ({ body: { qrNotices: [], news, hasMore: true } }))
    fakes.server.setHandler('GET /notices', handler)

    await syncNotices(runtime)

    expect(handler).toHaveBeenCalledTimes(expectedCount)
  })
})

describe('news', () => {
  it('reaches the bell without a system notification', async () => {
    const { backend, fakes, runtime, stores } = await startWithCard()
    backend.news.push(NEWS_ITEM)

    await syncNotices(runtime)

    expect(stores.notices.getState().news).toEqual([NEWS_ITEM])
    expect(listShownTitles(fakes)).toEqual([])
  })
})

describe('the long poll', () => {
  it('backs off while the server fails', async () => {
    const { fakes } = await startWithCard()
    const handler = jest.fn(() => ({ status: 503 }))
    fakes.server.setHandler('GET /notices', handler)

    await advanceTime(60_000)

    expect(handler.mock.calls.length).toBeGreaterThanOrEqual(6)
    expect(handler.mock.calls.length).toBeLessThanOrEqual(8)
  })

  it('stops when the last card is paused', async () => {
    const { fakes, stores, vehicleId } = await startWithCard()
    await advanceTime(500)

    await stores.qrCards.getState().setCardActive(vehicleId, false)
    await advanceTime(60_000)

    const polls = fakes.server.listRequests('GET /notices').filter(({ params }) => params.waitSeconds > 0)
    expect(polls.map(({ config }) => config.signal.aborted)).toEqual([true])
  })
})

describe('the periodic task', () => {
  it('is scheduled while a card is active', async () => {
    expect((await startWithCard()).fakes.noticeTask.isScheduled).toBe(true)
  })

  it('is cancelled when the last card is paused', async () => {
    const { fakes, stores, vehicleId } = await startWithCard()

    await stores.qrCards.getState().setCardActive(vehicleId, false)

    expect(fakes.noticeTask.isScheduled).toBe(false)
  })
})
