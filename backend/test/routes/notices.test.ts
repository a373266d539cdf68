import { randomUUID } from 'node:crypto'

import { insertNews } from '@/models/News'

import { START_TIME } from '../support/fixtures'
import { createCard, exhaustLimit, listQrNotices, NEWS_TEXTS, sendNotice } from '../support/qrCards'
import { setUpBackend } from '../support/testBackend'
import { waitUntil } from '../support/waitUntil'

const { client, createDependencies, advanceClock } = setUpBackend()
const { database } = createDependencies()

const listNews = async (query?: object) => (await client.get('/notices', query)).body.news

const countBlockedQueries = async () => {
  const { rowCount } = await database.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  )
  return rowCount
}

describe('QR notices', () => {
  it('name the vehicle, the reason and the time', async () => {
    const card = await createCard(client)

    await sendNotice(client, card, { reason: 'towing' })

    expect(await listQrNotices(client)).toEqual([
      { id: expect.any(String), vehicleId: card.vehicleId, reason: 'towing', sentAt: '2027-01-08T08:00:00.000Z' },
    ])
  })

  it('start from the beginning for an unknown cursor', async () => {
    await sendNotice(client, await createCard(client))

    expect(await listQrNotices(client, { afterQrNoticeId: randomUUID() })).toHaveLength(1)
  })

  it('continue after a full page', async () => {
    for (let cardCount = 0; cardCount < 34; cardCount += 1) {
      await exhaustLimit(client, await createCard(client))
    }

    const { body: firstPage } = await client.get('/notices')
    const { body: lastPage } = await client.get('/notices', { afterQrNoticeId: firstPage.qrNotices.at(-1).id })

    expect([firstPage, lastPage].map((page) => [page.qrNotices.length, page.hasMore])).toEqual([
      [100, true],
      [2, false],
    ])
  })

  it('are not skipped when an earlier transaction is slower than a later one', async () => {
    const [slowCard, fastCard] = [await createCard(client), await createCard(client)]
    // The row lock stalls the foreign key check, which runs after the notice has taken its sequence number.
    const blocker = await database.connect()
    await blocker.query('BEGIN')
    await blocker.query('SELECT FROM qr_cards WHERE token = $1 FOR UPDATE', [slowCard.token])
    const slowRequest = sendNotice(client, slowCard, { reason: 'alarm' }).then()
    await waitUntil(async () => (await countBlockedQueries()) === 1)
    const fastRequest = sendNotice(client, fastCard, { reason: 'damage' }).then()
    await waitUntil(async () => (await countBlockedQueries()) === 2 || (await listQrNotices(client)).length > 0)

    const firstSync = await listQrNotices(client)
    blocker.release(true)
    await Promise.all([slowRequest, fastRequest])
    const secondSync = await listQrNotices(client, { afterQrNoticeId: firstSync.at(-1)?.id })

    expect([...firstSync, ...secondSync].map(({ reason }) => reason)).toEqual(['alarm', 'damage'])
  })
})

describe('news', () => {
  beforeEach(() => insertNews(database, NEWS_TEXTS, START_TIME))

  it('comes in all three languages', async () => {
    expect(await listNews()).toMatchObject([{ texts: NEWS_TEXTS }])
  })

  it('is not repeated after the cursor', async () => {
    const [{ id }] = await listNews()

    expect(await listNews({ afterNewsId: id })).toEqual([])
  })

  it('is stored once when it is published twice', async () => {
    await insertNews(database, NEWS_TEXTS, START_TIME)

    expect(await listNews()).toHaveLength(1)
  })

  it('expires after 30 days', async () => {
    advanceClock({ days: 30 })

    expect(await listNews()).toEqual([])
  })
})

describe('waitSeconds', () => {
  it('ends with an empty feed', async () => {
    const { body } = await client.get('/notices', { waitSeconds: 1 })

    expect(body).toEqual({ qrNotices: [], news: [], hasMore: false })
  })

  it('is at most 25', async () => {
    expect((await client.get('/notices', { waitSeconds: 26 })).status).toBe(400)
  })
})
