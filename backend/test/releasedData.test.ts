import { readFileSync } from 'node:fs'
import path from 'node:path'

import { createApp } from '@/app'
import { parseConfig } from '@/config/env.config'
import { createDependencies } from '@/dependencies'
import { importCsv } from '@/importers/csv/importCsv'
import { createListingImporter } from '@/importers/listingImporter'
import { withConnection } from '@/utils/database'

import { createDatabaseIfMissing, dropDatabase, generateThrowawayUrl, prepareDatabase } from '../dev/databases'
import { formatListingCsv } from '../dev/listingCsv'
import { buildListings, PRIUS, PUBLIC_BASE_URL, START_TIME } from './support/fixtures'
import { listQrNotices, sendNotice } from './support/qrCards'
import { createClient } from './support/testBackend'

const TOKEN = 'V1StGXR8_Z5jdHi6B-myT'
const NOTICE_ID = '11111111-1111-4111-8111-111111111111'

/** Restores the dump into a database of its own and applies the later migrations. */
const setUpReleasedDatabase = () => {
  const databaseUrl = generateThrowawayUrl(process.env.DATABASE_URL ?? '')
  const dependencies = createDependencies(
    parseConfig({ DATABASE_URL: databaseUrl, PUBLIC_BASE_URL, LOG_LEVEL: 'error' }),
  )

  beforeAll(async () => {
    const dump = readFileSync(path.join(__dirname, 'fixtures/release-1.0.sql'), 'utf8')
    await createDatabaseIfMissing(databaseUrl)
    await withConnection(databaseUrl, (connection) => connection.query(dump))
    await prepareDatabase(databaseUrl)
  })

  afterAll(async () => {
    await dependencies.database.end()
    await dropDatabase(databaseUrl)
  })

  return { databaseUrl, client: createClient(createApp({ ...dependencies, getCurrentTime: () => START_TIME })) }
}

describe('reading the database of release 1.0', () => {
  const { client } = setUpReleasedDatabase()

  it.each([
    ['/valuation', PRIUS, { medianGel: 17_500, listingCount: 3, dataUpdatedAt: '2027-01-07T03:00:00.000Z' }],
    ['/listings', { priceTo: 15_000 }, { listings: [{ id: 'a', mileageKm: 190_000, url: 'https://example.com/a' }] }],
    ['/listings/summary', {}, { listingCount: 3, medianGel: 17_500 }],
    ['/wallet/local', { budgetGel: 20_000 }, [{ model: 'Prius', years: [{ year: 2014, medianGel: 17_500 }] }]],
    [
      '/wallet/auction',
      { budgetGel: 30_000, maxBidUsd: 5000, yearFrom: 2013 },
      [{ model: 'Prius', variants: [{ typicalBidUsd: 3300, saleCount: 5, localMedianGel: 17_500 }] }],
    ],
    ['/index', {}, [{ month: '2011-01', value: 100.5 }]],
    ['/qr-cards', {}, { cards: [{ url: `${PUBLIC_BASE_URL}/qr/${TOKEN}`, isActive: true }] }],
    [
      '/notices',
      {},
      { qrNotices: [{ id: NOTICE_ID, reason: 'lightsOn' }], news: [{ texts: { ka: { title: 'ახალი რუკა' } } }] },
    ],
  ])('serves %s', async (route, query, expectedBody) => {
    const { body } = await client.get(route, query)

    expect(body).toMatchObject(expectedBody)
  })

  it('serves /auction/{vin}', async () => {
    const { body } = await client.sendRequest('get', '/auction/{vin}', { vin: 'JTDKN3DU6E1800001' })

    expect(body).toMatchObject([{ saleDate: '2026-11-01', primaryDamage: 'FRONT END', priceUsd: 3100 }])
  })
})

describe('writing to the database of release 1.0', () => {
  const { databaseUrl, client } = setUpReleasedDatabase()

  it('adds an import to the stored listings', async () => {
    const input = [Buffer.from(formatListingCsv(buildListings([{}])))]

    await importCsv(databaseUrl, createListingImporter(), { input, importedAt: START_TIME })

    expect((await client.get('/valuation', PRIUS)).body.listingCount).toBe(4)
  })

  it('appends a notice for a printed card to its feed', async () => {
    await sendNotice(client, { token: TOKEN }).expect(303)

    expect(await listQrNotices(client, { afterQrNoticeId: NOTICE_ID })).toMatchObject([{ reason: 'blocking' }])
  })
})
