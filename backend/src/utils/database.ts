import { Client, type ClientBase, Pool } from 'pg'

import type { Config } from '@/config/env.config'
import { getErrorCode, OperatorError } from '@/utils/errors'
import type { Logger } from '@/utils/logger'

// Together they stay within the app's request timeout of 8 s.
const CONNECTION_TIMEOUT_MS = 3000
const STATEMENT_TIMEOUT_MS = 5000
/** A host that vanishes cannot enforce the statement timeout, and its connections would stay in use for good. */
const RESPONSE_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 500

const CONNECTION_FAILURE_CAUSES: Record<string, string> = {
  '28000': 'PostgreSQL does not know the role, or does not let it connect',
  '28P01': 'PostgreSQL rejected the role or its password',
  '3D000': 'The database does not exist',
  ERR_INVALID_URL: 'The database address is not a valid URL',
}

/** A pool, or one connection inside a transaction. */
export type Queryable = Pick<ClientBase, 'query'>

export const createDatabasePool = (config: Config, logger: Logger): Pool => {
  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: RESPONSE_TIMEOUT_MS,
    // Compiling a broad search takes longer than running it.
    options: '-c jit=off',
  })
  // An 'error' event without a listener ends the process. The pool emits it for idle connections only.
  const logLostConnection = (error: Error): void => {
    logger.warn(`Database connection lost: ${error.message}`)
  }
  pool.on('error', logLostConnection)
  pool.on('acquire', (client) => client.on('error', logLostConnection))
  pool.on('release', (_error, client) => client.off('error', logLostConnection))
  return pool
}

const describeConnectionFailure = (error: unknown): string => {
  const code = getErrorCode(error)
  // pg reports an absent password as a SASL error without a code.
  if (code === undefined && String(error).includes('password')) {
    return 'PostgreSQL requires a password and none is given'
  }
  return CONNECTION_FAILURE_CAUSES[code ?? ''] ?? `PostgreSQL is unreachable (${code ?? String(error)})`
}

/** Runs `action` on a connection of its own. A failure to connect is an OperatorError that names the cause. */
export const withConnection = async <Result>(
  databaseUrl: string,
  action: (client: Client) => Promise<Result>,
): Promise<Result> => {
  let client: Client | undefined
  try {
    client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    })
    // A lost connection also rejects the running query, which is how `action` learns of it.
    client.on('error', () => undefined)
    await client.connect()
  } catch (error) {
    await client?.end()
    throw new OperatorError(`${describeConnectionFailure(error)}. Check DATABASE_URL.`, { cause: error })
  }
  try {
    return await action(client)
  } finally {
    await client.end()
  }
}

/** Fails a command at startup if the database is unreachable or was never migrated. */
export const checkDatabase = async (databaseUrl: string): Promise<void> => {
  const { rowCount } = await withConnection(databaseUrl, (client) =>
    client.query("SELECT 1 WHERE to_regclass('pgmigrations') IS NOT NULL"),
  )
  if (rowCount === 0) {
    throw new OperatorError('The database at DATABASE_URL has no schema. Run `npm run migrate`.')
  }
}
