import type { IndexPoint } from '@/schemas/priceIndexSchemas'
import type { Queryable } from '@/utils/database'

export const findPriceIndex = async (database: Queryable): Promise<IndexPoint[]> =>
  (await database.query<IndexPoint>('SELECT month, value FROM price_index ORDER BY month')).rows

/** Adds or revises the given months in one statement. Later stored months stay. */
export const savePriceIndex = async (database: Queryable, points: IndexPoint[]): Promise<void> => {
  await database.query(
    `INSERT INTO price_index SELECT * FROM json_populate_recordset(NULL::price_index, $1)
     ON CONFLICT (month) DO UPDATE SET value = excluded.value`,
    [JSON.stringify(points)],
  )
}
