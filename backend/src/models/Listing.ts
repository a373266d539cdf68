import { getExpiryCutoff } from '@/domain/valuationPool'
import { decodeCursor, encodeCursor, type ListingCursor } from '@/models/ListingCursor'
import { buildFilterCondition } from '@/models/ListingFilter'
import type { Listing, ListingPage, ListingQuery, ListingSort } from '@/schemas/listingSchemas'
import type { Queryable } from '@/utils/database'
import { SqlParameters } from '@/utils/SqlParameters'

const SORT_ORDERS: Record<ListingSort, { column: string; direction: 'ASC' | 'DESC' }> = {
  newest: { column: 'posted_at', direction: 'DESC' },
  priceAsc: { column: 'price_gel', direction: 'ASC' },
  priceDesc: { column: 'price_gel', direction: 'DESC' },
  yearDesc: { column: 'year', direction: 'DESC' },
  mileageAsc: { column: 'mileage_sort_key', direction: 'ASC' },
}

interface ListingRow extends Omit<Listing, 'postedAt'>, ListingCursor {
  postedAt: Date
}

const toListing = ({ sortKey, postedAt, ...fields }: ListingRow): Listing => ({
  ...fields,
  postedAt: postedAt.toISOString(),
})

export const findListingPage = async (
  database: Queryable,
  { sort, cursor, limit, ...filters }: ListingQuery,
  now: Date,
): Promise<ListingPage> => {
  const { column, direction } = SORT_ORDERS[sort]
  const parameters = new SqlParameters()
  const conditions = [
    buildFilterCondition(filters, parameters),
    `last_seen_at > ${parameters.addValue(getExpiryCutoff(now))}`,
  ]
  if (cursor !== undefined) {
    const { sortKey, id } = decodeCursor(sort, cursor)
    const operator = direction === 'ASC' ? '>' : '<'
    conditions.push(`(${column}, id) ${operator} (${parameters.addValue(sortKey)}, ${parameters.addValue(id)})`)
  }

  // The subquery is answered from an index alone. Its extra row shows whether another page follows.
  const { rows } = await database.query<ListingRow>(
    `SELECT id, make, model, year, engine_cc AS "engineCc", price_gel AS "priceGel", mileage_km AS "mileageKm",
            posted_at AS "postedAt", url, fuel, customs_cleared AS "customsCleared", steering_side AS "steeringSide",
            sort_key AS "sortKey"
     FROM (
       SELECT id, ${column} AS sort_key FROM listings
       WHERE ${conditions.join(' AND ')}
       ORDER BY sort_key ${direction}, id ${direction}
       LIMIT ${parameters.addValue(limit + 1)}
     ) AS page
     JOIN listings USING (id)
     ORDER BY sort_key ${direction}, id ${direction}`,
    parameters.values,
  )
  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined
  return { listings: rows.slice(0, limit).map(toListing), nextCursor: cursorRow ? encodeCursor(sort, cursorRow) : null }
}
