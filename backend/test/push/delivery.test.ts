import { hash } from 'node:crypto'

import { createApp } from '@/app'
import { createDependencies } from '@/dependencies'
import { LISTENER_APPLICATION_NAME } from '@/push/createPostgresPushGateway'
import { startServer } from '@/server'
import { withConnection } from '@/utils/database'

import { createFakePushGateway } from '../../dev/createFakePushGateway'
import { INSTALL_ID } from '../support/fixtures'
import { createCard, listQrNotices, sendNotice } from '../support/qrCards'
import { createClient, setUpBackend } from '../support/testBackend'
import { waitUntil } from '../support/waitUntil'

const PUSH_TOKEN = hash('sha256', INSTALL_ID)

const { config, database } = setUpBackend().createDependencies({ LOG_LEVEL: 'error', DATABASE_POOL_SIZE: 5 })

/** Starts a server that shares nothing with another but the database. */
const startInstance = async () => {
  const productionDependencies = createDependencies(config)
  const pushGateway = createFakePushGateway(productionDependencies.pushGateway)
  const dependencies = { ...productionDependencies, pushGateway }
  const server = await startServer(createApp(dependencies), dependencies)
  const client = createClient(`http://127.0.0.1:${server.port}`)

  /** Resolves once the request has read an empty feed, so that only a push can give it a notice. */
  const openLongPoll = async () => {
    const query = jest.spyOn(dependencies.database, 'query')
    const pendingNotices = listQrNotices(client, { waitSeconds: 25 })
    await waitUntil(() => query.mock.calls.length === 2)
    await query.mock.results[1].value
    return { pendingNotices }
  }
  return { ...dependencies, server, client, openLongPoll }
}

const countListeners = async () => {
  const { rowCount } = await database.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1 AND state = 'idle' AND query <> ''`,
    [LISTENER_APPLICATION_NAME],
  )
  return rowCount
}

let first: Awaited<ReturnType<typeof startInstance>>
let second: typeof first
let card: Awaited<ReturnType<typeof createCard>>

beforeEach(async () => {
  first = await startInstance()
  second = await startInstance()
  await waitUntil(async () => (await countListeners()) === 2)
  card = await createCard(first.client)
})

afterEach(async () => {
  for (const instance of [first, second]) {
    await instance.server.stop()
    await instance.database.end()
  }
})

describe('two server instances', () => {
  it('store exactly 3 of 50 concurrent notices to one card', async () => {
    const responses = await Promise.all(
      Array.from({ length: 50 }, (_item, index) => sendNotice((index % 2 ? first : second).client, card)),
    )

    expect({
      storedCount: (await listQrNotices(first.client)).length,
      refusedCount: responses.filter(({ status }) => status === 429).length,
    }).toEqual({ storedCount: 3, refusedCount: 47 })
  })

  it('answer a long poll on one with a notice that the other took', async () => {
    const { pendingNotices } = await first.openLongPoll()

    await sendNotice(second.client, card)

    expect(await pendingNotices).toMatchObject([{ reason: 'blocking' }])
  })
})

describe('a failing push', () => {
  beforeEach(() => void first.pushGateway.failingTokens.add(PUSH_TOKEN))

  it('is attempted and still confirmed to the sender', async () => {
    await sendNotice(first.client, card).expect(303)

    expect(first.pushGateway.deliveries).toEqual([{ pushToken: PUSH_TOKEN }])
  })

  it('leaves the notice for the next sync', async () => {
    await sendNotice(first.client, card)

    expect(await listQrNotices(second.client)).toHaveLength(1)
  })
})

describe('after PostgreSQL ends every connection, as in a restart', () => {
  const endConnections = () =>
    withConnection(config.DATABASE_URL, (connection) =>
      connection.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid()`,
      ),
    ).then(() => waitUntil(() => [database, first.database, second.database].every((pool) => pool.totalCount === 0)))

  it('a long poll receives a notice whose push was missed', async () => {
    const { pendingNotices } = await first.openLongPoll()
    second.pushGateway.failingTokens.add(PUSH_TOKEN)
    await sendNotice(second.client, card)

    await endConnections()

    expect(await pendingNotices).toHaveLength(1)
  })

  it('pushes arrive again', async () => {
    await endConnections()
    await waitUntil(async () => (await countListeners()) === 2)
    const { pendingNotices } = await first.openLongPoll()

    await sendNotice(second.client, card)

    expect(await pendingNotices).toHaveLength(1)
  })
})

describe('shutdown', () => {
  it('ends a registration that has no timeout', async () => {
    const pendingPush = first.pushGateway.registerToken(PUSH_TOKEN, new AbortController().signal)

    await first.server.stop()

    expect(await pendingPush).toBe(false)
  })

  it('answers an open long poll', async () => {
    const { pendingNotices } = await first.openLongPoll()

    await first.server.stop()

    expect(await pendingNotices).toEqual([])
  })
})
