import type { PriceDistribution } from '@/domain/priceDistribution'
import { getExpiryCutoff } from '@/domain/valuationPool'
import { buildFilterCondition } from '@/models/ListingFilter'
import type { ListingFilters } from '@/schemas/listingSchemas'
import type { Queryable } from '@/utils/database'
import { SqlParameters } from '@/utils/SqlParameters'

/** Builds a query whose (price_gel, listing_count) rows add up to the current listings that match `filters`. */
const buildPriceRowsQuery = (filters: ListingFilters, now: Date, parameters: SqlParameters): string => {
  const condition = buildFilterCondition(filters, parameters)
  const cutoff = parameters.addValue(getExpiryCutoff(now))
  if (filters.model !== undefined) {
    return `SELECT price_gel, 1 AS listing_count FROM listings WHERE ${condition} AND last_seen_at > ${cutoff}`
  }

  // A search without a model can match most of the table, so it reads the rollup and subtracts the listings that
  // have expired since the last import built it.
  const rollupConditions = [condition]
  if (filters.make === undefined) {
    rollupConditions.push('make_key IS NULL')
  }
  if (filters.ccFrom === undefined && filters.ccTo === undefined) {
    rollupConditions.push('engine_cc IS NULL')
  }
  return `SELECT price_gel, listing_count FROM listing_price_counts WHERE ${rollupConditions.join(' AND ')}
          UNION ALL
          SELECT price_gel, -1 FROM listings WHERE ${condition} AND last_seen_at <= ${cutoff}`
}

export const findPriceDistribution = async (
  database: Queryable,
  filters: ListingFilters,
  now: Date,
): Promise<PriceDistribution> => {
  const parameters = new SqlParameters()
  const { rows } = await database.query<PriceDistribution[number]>({
    text: `SELECT price_gel, sum(listing_count)::integer
           FROM (${buildPriceRowsQuery(filters, now, parameters)}) AS price_rows
           GROUP BY price_gel HAVING sum(listing_count) > 0
           ORDER BY price_gel`,
    values: parameters.values,
    rowMode: 'array',
  })
  return rows
}

/** Must run in every transaction that changes `listings`. */
export const rebuildPriceCounts = async (transaction: Queryable): Promise<void> => {
  await transaction.query('DELETE FROM listing_price_counts')
  await transaction.query(
    `INSERT INTO listing_price_counts
       (make_key, engine_cc, year, fuel, steering_side, is_awaiting_customs, price_gel, listing_count)
     SELECT make_key, engine_cc, year, fuel, steering_side, is_awaiting_customs, price_gel, count(*)
     FROM listings
     GROUP BY CUBE (make_key, engine_cc), year, fuel, steering_side, is_awaiting_customs, price_gel
     ORDER BY make_key, engine_cc, year`,
  )
}
