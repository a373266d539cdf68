/**
 * Replaces the whole content of tables that are partitioned by `generation`. The new partition is filled before it has
 * indexes, and attaching it builds them by sorting: several times faster than inserting into them row by row.
 * Readers use the previous partition until the transaction commits.
 */
import type { Queryable } from '@/utils/database'
import { getErrorCode, OperatorError } from '@/utils/errors'

/** Requests queue behind the lock that a DROP waits for, so that wait is short. */
const LOCK_TIMEOUT_MS = 3000
const LOCK_NOT_AVAILABLE = '55P03'

export const getPartitionName = (table: string, generation: string): string => `${table}_${generation}`

/** Creates an empty, unattached partition for each table, and returns their generation. */
export const createGeneration = async (transaction: Queryable, tables: string[]): Promise<string> => {
  const { rows } = await transaction.query("SELECT nextval('table_generation') AS generation")
  const generation: string = rows[0].generation
  for (const table of tables) {
    await transaction.query(
      `CREATE TABLE ${getPartitionName(table, generation)} (LIKE ${table} INCLUDING ALL EXCLUDING INDEXES)`,
    )
  }
  return generation
}

const dropOtherPartitions = async (transaction: Queryable, table: string, generation: string): Promise<void> => {
  const { rows } = await transaction.query<{ name: string }>(
    'SELECT relid AS name FROM pg_partition_tree($1) WHERE isleaf AND relid <> $2::regclass',
    [table, getPartitionName(table, generation)],
  )
  try {
    for (const { name } of rows) {
      await transaction.query(`DROP TABLE ${name}`)
    }
  } catch (error) {
    if (getErrorCode(error) === LOCK_NOT_AVAILABLE) {
      throw new OperatorError(`A long transaction, such as a backup, is reading ${table}. Nothing was imported; retry.`)
    }
    throw error
  }
}

/**
 * Blocks readers from its last step until the commit, so call it at the end of the transaction.
 * To avoid a deadlock, `tables` must be in the order in which a query that reads several of them names them.
 */
export const publishGeneration = async (
  transaction: Queryable,
  tables: string[],
  generation: string,
): Promise<void> => {
  for (const table of tables) {
    await transaction.query(
      `ALTER TABLE ${table} ATTACH PARTITION ${getPartitionName(table, generation)} FOR VALUES IN (${generation})`,
    )
  }
  await transaction.query(`SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS}`)
  for (const table of tables) {
    await dropOtherPartitions(transaction, table, generation)
  }
}
