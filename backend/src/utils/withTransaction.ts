import type { Pool } from 'pg'

import type { Queryable } from '@/utils/database'

export const withTransaction = async <Result>(
  database: Pool,
  action: (transaction: Queryable) => Promise<Result>,
): Promise<Result> => {
  const client = await database.connect()
  try {
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED')
    const result = await action(client)
    await client.query('COMMIT')
    client.release()
    return result
  } catch (error) {
    // Closing the connection rolls back, also when the connection is what failed.
    client.release(true)
    throw error
  }
}
