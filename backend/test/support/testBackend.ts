import { PassThrough } from 'node:stream'

import type { Duration } from 'date-fns'
import { add } from 'date-fns/add'
import type { Express } from 'express'
import supertest from 'supertest'

import { createApp } from '@/app'
import { type Config, parseConfig } from '@/config/env.config'
import { importCsv, type ImportOptions } from '@/importers/csv/importCsv'
import { createListingImporter } from '@/importers/listingImporter'
import { createPostgresPushGateway } from '@/push/createPostgresPushGateway'
import type { Listing } from '@/schemas/listingSchemas'
import { createDatabasePool } from '@/utils/database'
import { createLogger } from '@/utils/logger'

import { createFakePushGateway } from '../../dev/createFakePushGateway'
import { dropDatabase, generateThrowawayUrl, prepareDatabase } from '../../dev/databases'
import { formatListingCsv, type ListingCsvRow } from '../../dev/listingCsv'
import { buildListings, INSTALL_ID, PUBLIC_BASE_URL, START_TIME } from './fixtures'
import { assertDocumentedResponse } from './openApi'

/** Sends authenticated requests and checks every response against openapi.yaml. */
export const createClient = (app: Express | string, installId: string = INSTALL_ID) => {
  /** `route` is a path of openapi.yaml, and `parameters` fill its placeholders. */
  const sendRequest = (
    method: 'get' | 'post' | 'patch' | 'delete',
    route: string,
    parameters: Record<string, string> = {},
  ) => {
    const request = supertest(app)[method](route.replace(/\{(\w+)\}/g, (_placeholder, name) => parameters[name]))
    return request
      .auth(installId, { type: 'bearer' })
      .expect((response) => assertDocumentedResponse(method, route, response))
  }
  return {
    sendRequest,
    get: (route: string, query: object = {}) => sendRequest('get', route).query(query),
    post: (route: string, body: object | string) => sendRequest('post', route).type('json').send(body),
  }
}

/** Gives a test file its own migrated database. Tables, clock and log are reset before each test. */
export const setUpBackend = () => {
  const config = parseConfig({
    DATABASE_URL: generateThrowawayUrl(process.env.DATABASE_URL ?? ''),
    PUBLIC_BASE_URL,
    PORT: '0',
  })
  const logLines: string[] = []
  const logger = createLogger(
    'http',
    new PassThrough().on('data', (line) => logLines.push(String(line))),
  )
  const database = createDatabasePool(config, logger)
  let currentTime = START_TIME

  const createDependencies = (overrides: Partial<Config> = {}) => ({
    config: { ...config, ...overrides },
    database,
    logger,
    pushGateway: createFakePushGateway(createPostgresPushGateway(config.DATABASE_URL, database, logger)),
    getCurrentTime: () => currentTime,
  })
  const client = createClient(createApp(createDependencies()))

  const importFile = (
    content: string | Buffer,
    { usdRate, ...options }: Partial<ImportOptions> & { usdRate?: number } = {},
  ) =>
    importCsv(config.DATABASE_URL, createListingImporter(usdRate), {
      input: [Buffer.from(content)],
      importedAt: currentTime,
      ...options,
    })

  const getListings = async (query?: object): Promise<Listing[]> =>
    (await client.get('/listings', query).expect(200)).body.listings

  beforeAll(() => prepareDatabase(config.DATABASE_URL))

  beforeEach(async () => {
    const { rows } = await database.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'pgmigrations'",
    )
    await database.query(`TRUNCATE ${rows.map((row) => row.tablename).join(', ')}`)
    currentTime = START_TIME
    logLines.length = 0
  })

  afterAll(async () => {
    await database.end()
    await dropDatabase(config.DATABASE_URL)
  })

  return {
    client,
    logLines,
    createDependencies,
    importFile,
    getListings,
    getListingIds: async (query?: object) => (await getListings(query)).map(({ id }) => id),
    importListings: (rows: Partial<ListingCsvRow>[], options?: Parameters<typeof importFile>[1]) =>
      importFile(formatListingCsv(buildListings(rows)), options),
    advanceClock: (duration: Duration) => {
      currentTime = add(currentTime, duration)
    },
  }
}
