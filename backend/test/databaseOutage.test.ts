import { createApp } from '@/app'
import { importCsv } from '@/importers/csv/importCsv'
import { createListingImporter } from '@/importers/listingImporter'
import { createDatabasePool } from '@/utils/database'

import { formatListingCsv } from '../dev/listingCsv'
import { startDatabaseProxy } from './support/databaseProxy'
import { buildListings, PRIUS, START_TIME } from './support/fixtures'
import { createCard, sendNotice } from './support/qrCards'
import { createClient, setUpBackend } from './support/testBackend'

const backend = setUpBackend()

let proxy
let database
let client

beforeEach(async () => {
  const dependencies = backend.createDependencies()
  proxy = await startDatabaseProxy(dependencies.config.DATABASE_URL)
  const config = { ...dependencies.config, DATABASE_URL: proxy.databaseUrl, DATABASE_POOL_SIZE: 1 }
  database = createDatabasePool(config, dependencies.logger)
  client = createClient(createApp({ ...dependencies, database }))
  await client.get('/health').expect(200)
})

afterEach(async () => {
  proxy.stopDatabase()
  await database.end()
})

describe('a database outage', () => {
  it('is answered with service_unavailable', async () => {
    proxy.stopDatabase()

    const { body } = await client.get('/valuation', PRIUS).expect(503)

    expect(body.error.code).toBe('service_unavailable')
  })

  it('lets a passer-by send the same notice again', async () => {
    const card = await createCard(client)
    proxy.stopDatabase()

    const { text } = await sendNotice(client, card, { reason: 'alarm' }).expect(503)

    expect(text).toContain('value="alarm"')
  })

  it('ends without a restart of the server', async () => {
    proxy.stopDatabase()
    await client.get('/valuation', PRIUS).expect(503)

    await proxy.startDatabase()

    expect((await client.get('/valuation', PRIUS)).status).toBe(200)
  })

  it('does not leave a silent connection in the pool', async () => {
    proxy.blockOpenConnections()
    await client.get('/valuation', PRIUS).expect(503)

    expect((await client.get('/valuation', PRIUS)).status).toBe(200)
  })

  it('during an import keeps the previous listings', async () => {
    await backend.importListings([{ id: 'previous' }])
    const input = [Buffer.from(formatListingCsv(buildListings([{ id: 'new' }])))]
    const options = { input, importedAt: START_TIME, onProgress: proxy.stopDatabase }

    await expect(importCsv(proxy.databaseUrl, createListingImporter(), options)).rejects.toThrow()

    expect(await backend.getListingIds()).toEqual(['previous'])
  })
})
