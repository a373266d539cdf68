import type { z } from 'zod'
import type { SqlConnection, SqlValue } from '@/adapters/sqlite/SqlConnection'
import { cacheSuccess } from '@/utils/cacheSuccess'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { logError } from '@/utils/logError'

export interface SqlExecutor {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>
}

export interface Database extends SqlExecutor {
  /** Opens and migrates the database. Every other call does so too. */
  ensureOpen(): Promise<void>
  /** Omits and reports a row that does not match `rowSchema`. The row stays in the database. */
  selectRows<Row>(rowSchema: z.ZodType<Row>, sql: string, parameters?: SqlValue[]): Promise<Row[]>
  /** `task` must use the executor that it receives: a call on the Database waits for the transaction to end. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>
}

export interface Migration {
  version: number
  sql: string
}

const createExecutor = (connection: SqlConnection): SqlExecutor => ({
  runStatement: async (sql, parameters = []) => {
    await connection.runAsync(sql, parameters)
  },
})

const runAtomically = async <Result>(connection: SqlConnection, task: () => Promise<Result>): Promise<Result> => {
  await connection.execAsync('BEGIN IMMEDIATE')
  try {
    const result = await task()
    await connection.execAsync('COMMIT')
    return result
  } catch (error) {
    // After SQLITE_FULL, SQLite has rolled back already and ROLLBACK fails; `error` is the one to report.
    await connection.execAsync('ROLLBACK').catch(() => undefined)
    throw error
  }
}

const applyMigrations = async (connection: SqlConnection, migrations: Migration[]): Promise<void> => {
  const [{ user_version: storedVersion }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  )
  const latestVersion = migrations[migrations.length - 1].version
  if (storedVersion > latestVersion) {
    throw new Error(`Unsupported database user_version ${storedVersion}; expected at most ${latestVersion}`)
  }
  for (const { version, sql } of migrations.filter((migration) => migration.version > storedVersion)) {
    await runAtomically(connection, () => connection.execAsync(`${sql}\nPRAGMA user_version = ${version};`))
  }
}

/** Calls run one at a time, so a statement never joins another caller's transaction. */
export const createDatabase = (
  openConnection: () => Promise<SqlConnection>,
  migrations: Migration[],
  onDamagedRow: () => void,
): Database => {
  const enqueueTask = createSerialQueue()
  const getConnection = cacheSuccess(async () => {
    const connection = await openConnection()
    await connection.execAsync('PRAGMA foreign_keys = ON')
    await applyMigrations(connection, migrations)
    return connection
  })
  const runExclusively = <Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> =>
    enqueueTask(async () => task(await getConnection()))

  const parseRow = <Row>(rowSchema: z.ZodType<Row>, row: unknown, sql: string): Row[] => {
    const result = rowSchema.safeParse(row)
    if (result.success) {
      return [result.data]
    }
    logError(`Parsing a row of "${sql}"`, result.error)
    onDamagedRow()
    return []
  }

  return {
    ensureOpen: async () => {
      await getConnection()
    },
    runStatement: (sql, parameters) =>
      runExclusively((connection) => createExecutor(connection).runStatement(sql, parameters)),
    selectRows: async (rowSchema, sql, parameters = []) => {
      const rows = await runExclusively((connection) => connection.getAllAsync(sql, parameters))
      return rows.flatMap((row) => parseRow(rowSchema, row, sql))
    },
    runTransaction: (task) =>
      runExclusively((connection) => runAtomically(connection, () => task(createExecutor(connection)))),
  }
}
