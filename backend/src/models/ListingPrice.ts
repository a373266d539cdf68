import {
  getBandEnd,
  getBandStart,
  getMiddlePrices,
  PRICE_BAND_GEL,
  type PriceDistribution,
} from '@/domain/priceDistribution'
import { getExpiryCutoff } from '@/domain/valuationPool'
import { MAX_PRICE_GEL } from '@/domain/vehicle'
import { buildFilterCondition, buildRollupCondition, widenToPriceBands } from '@/models/ListingFilter'
import type { ListingFilters } from '@/schemas/listingSchemas'
import type { Queryable } from '@/utils/database'
import { SqlParameters } from '@/utils/SqlParameters'

const BAND_START_SQL = `price_gel - price_gel % ${PRICE_BAND_GEL}`

const findPriceDistribution = async (
  database: Queryable,
  filters: ListingFilters,
  now: Date,
): Promise<PriceDistribution> => {
  const parameters = new SqlParameters()
  const { rows } = await database.query<PriceDistribution[number]>({
    text: `SELECT price_gel, count(*)::integer FROM listings
           WHERE ${buildFilterCondition(filters, parameters)}
             AND last_seen_at > ${parameters.addValue(getExpiryCutoff(now))}
           GROUP BY price_gel ORDER BY price_gel`,
    values: parameters.values,
    rowMode: 'array',
  })
  return rows
}

/** Counts whole price bands from the rollup, less the listings that have expired since an import built it. */
const findBandDistribution = async (
  database: Queryable,
  filters: ListingFilters,
  now: Date,
): Promise<PriceDistribution> => {
  const parameters = new SqlParameters()
  const { rows } = await database.query<PriceDistribution[number]>({
    text: `SELECT price_gel, sum(listing_count)::integer
           FROM (
             SELECT price_gel, listing_count FROM listing_price_counts WHERE ${buildRollupCondition(filters, parameters)}
             UNION ALL
             SELECT ${BAND_START_SQL}, -1 FROM listings
             WHERE ${buildFilterCondition(widenToPriceBands(filters), parameters)}
               AND last_seen_at <= ${parameters.addValue(getExpiryCutoff(now))}
           ) AS bands
           GROUP BY price_gel HAVING sum(listing_count) > 0 ORDER BY price_gel`,
    values: parameters.values,
    rowMode: 'array',
  })
  return rows
}

/**
 * Returns a distribution whose count, median and histogram are exact. A search without a model can match most of the
 * table, so it is counted by price band, and exact prices are read only for the bands that decide those figures.
 */
export const findSummaryDistribution = async (
  database: Queryable,
  filters: ListingFilters,
  now: Date,
): Promise<PriceDistribution> => {
  if (filters.model !== undefined) {
    return findPriceDistribution(database, filters, now)
  }
  let distribution = await findBandDistribution(database, filters, now)

  const refineBands = async (pricesGel: number[]): Promise<void> => {
    for (const bandStart of new Set(pricesGel.filter((priceGel) => priceGel <= MAX_PRICE_GEL).map(getBandStart))) {
      const priceFrom = Math.max(bandStart, filters.priceFrom ?? 0)
      const priceTo = Math.min(getBandEnd(bandStart), filters.priceTo ?? Infinity)
      distribution = [
        ...distribution.filter(([priceGel]) => priceGel < bandStart),
        ...(await findPriceDistribution(database, { ...filters, priceFrom, priceTo }, now)),
        ...distribution.filter(([priceGel]) => priceGel > getBandEnd(bandStart)),
      ]
    }
  }

  await refineBands([filters.priceFrom, filters.priceTo].filter((priceGel) => priceGel !== undefined))
  await refineBands(getMiddlePrices(distribution))
  return distribution
}

/** Fills a new partition of the rollup from a new partition of `listings`. */
export const fillPriceCounts = async (
  transaction: Queryable,
  rollupPartition: string,
  listingPartition: string,
): Promise<void> => {
  await transaction.query(
    `INSERT INTO ${rollupPartition}
       (make_key, engine_cc, year, fuel, steering_side, is_awaiting_customs, price_gel, listing_count)
     SELECT make_key, engine_cc, year, fuel, steering_side, is_awaiting_customs, ${BAND_START_SQL} AS band, count(*)
     FROM ${listingPartition}
     GROUP BY CUBE (make_key, engine_cc), year, fuel, steering_side, is_awaiting_customs, band
     ORDER BY make_key, engine_cc, year`,
  )
}
