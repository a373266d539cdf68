import { getExpiryCutoff } from '@/domain/valuationPool'
import { decodeCursor, encodeCursor, type ListingCursor } from '@/models/ListingCursor'
import { buildFilterCondition, buildRollupCondition } from '@/models/ListingFilter'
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

  // The sort indexes lack the model. OFFSET 0 makes the planner filter by the model index and sort afterwards.
  const plannerFence = filters.make && filters.model ? 'OFFSET 0' : ''

  // `page` is answered from an index alone, and its extra row shows whether another page follows. The rollup check
  // spares a search without matches from scanning that whole index.
  const { rows } = await database.query<ListingRow>(
    `WITH rollup_matches AS (SELECT FROM listing_price_counts WHERE ${buildRollupCondition(filters, parameters)}),
          matches AS (SELECT id, ${column} AS sort_key FROM listings WHERE ${conditions.join(' AND ')} ${plannerFence})
     SELECT id, make, model, year, engine_cc AS "engineCc", price_gel AS "priceGel", mileage_km AS "mileageKm",
            posted_at AS "postedAt", url, fuel, customs_cleared AS "customsCleared", steering_side AS "steeringSide",
            sort_key AS "sortKey"
     FROM (
       SELECT id, sort_key FROM matches WHERE EXISTS (SELECT FROM rollup_matches)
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
