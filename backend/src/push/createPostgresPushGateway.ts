import { once } from 'node:events'
import { setTimeout as delay } from 'node:timers/promises'

import { Client, type Pool } from 'pg'

import type { PushGateway } from '@/push/PushGateway'
import { PushRegistry } from '@/push/PushRegistry'
import type { Logger } from '@/utils/logger'

export const LISTENER_APPLICATION_NAME = 'push-listener'

const CHANNEL = 'qr_notices'
const RECONNECT_DELAY_MS = 1000
const HEARTBEAT_INTERVAL_MS = 15_000
const RESPONSE_TIMEOUT_MS = 5000

/** Listens on one connection. Rejects when that connection fails or `signal` aborts. */
const listenOnConnection = async (databaseUrl: string, registry: PushRegistry, signal: AbortSignal): Promise<void> => {
  const client = new Client({
    connectionString: databaseUrl,
    application_name: LISTENER_APPLICATION_NAME,
    connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
    query_timeout: RESPONSE_TIMEOUT_MS,
  })
  // A lost connection emits more than one 'error', and one without a listener would end the process.
  client.on('error', () => undefined)
  client.on('notification', ({ payload = '' }) => registry.wakeToken(payload))
  // A failover or a firewall can drop the connection without closing it, which only a query reveals.
  const heartbeatTimer = setInterval(
    () => client.query('SELECT 1').catch((error: unknown) => client.emit('error', error)),
    HEARTBEAT_INTERVAL_MS,
  )
  try {
    await client.connect()
    await client.query(`LISTEN ${CHANNEL}`)
    // PostgreSQL does not queue notifications for an absent listener.
    registry.wakeAllTokens()
    const [error] = await once(client, 'error', { signal })
    throw error
  } finally {
    clearInterval(heartbeatTimer)
    await client.end()
  }
}

/** Carries pushes between server instances through LISTEN and NOTIFY. */
export const createPostgresPushGateway = (databaseUrl: string, database: Pool, logger: Logger): PushGateway => {
  const registry = new PushRegistry()
  return {
    registerToken: (pushToken, signal) => registry.registerToken(pushToken, signal),

    deliverNotice: async ({ pushToken }) => {
      await database.query('SELECT pg_notify($1, $2)', [CHANNEL, pushToken])
    },

    runListener: async (signal) => {
      signal.addEventListener('abort', () => registry.close(), { once: true })
      while (!signal.aborted) {
        await listenOnConnection(databaseUrl, registry, signal).catch((error: unknown) => {
          if (!signal.aborted) {
            logger.warn(`The push listener has no database connection: ${String(error)}`)
          }
        })
        // The delay rejects only on abort, which ends the loop.
        await delay(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => undefined)
      }
    },
  }
}
