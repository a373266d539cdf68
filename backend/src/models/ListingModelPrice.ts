import { MIN_LISTING_COUNT } from '@/domain/priceDistribution'
import type { Queryable } from '@/utils/database'

/** Builds the median price of a group's listings that meet `condition`; NULL when too few do. */
const buildFilteredMedian = (condition: string): string =>
  `CASE WHEN count(*) FILTER (WHERE ${condition}) >= ${MIN_LISTING_COUNT} THEN
     percentile_cont(0.5) WITHIN GROUP (ORDER BY price_gel) FILTER (WHERE ${condition})
   END`

/** Rebuilds the median of each model and year from a new partition of `listings`. */
export const rebuildModelPrices = async (transaction: Queryable, listingPartition: string): Promise<void> => {
  await transaction.query('DELETE FROM listing_model_prices')
  // Size and fuel are ranked as one text, because their separate modes can form an engine that does not exist.
  await transaction.query(
    `INSERT INTO listing_model_prices
       (make_key, model_key, year, make, model, median_gel, listing_count, last_seen_at,
        electric_median_gel, combustion_median_gel, engine_cc, fuel)
     SELECT make_key, model_key, year, make, model, median_gel, listing_count, last_seen_at,
            electric_median_gel, combustion_median_gel,
            split_part(engine, ' ', 1)::integer, split_part(engine, ' ', 2)::fuel
     FROM (
       SELECT make_key, model_key, year,
              mode() WITHIN GROUP (ORDER BY make COLLATE "C") AS make,
              mode() WITHIN GROUP (ORDER BY model COLLATE "C") AS model,
              percentile_cont(0.5) WITHIN GROUP (ORDER BY price_gel) AS median_gel,
              ${buildFilteredMedian("fuel = 'electric'")} AS electric_median_gel,
              ${buildFilteredMedian("fuel IS DISTINCT FROM 'electric'")} AS combustion_median_gel,
              count(*) AS listing_count,
              max(last_seen_at) AS last_seen_at,
              CASE WHEN 2 * count(*) FILTER (WHERE steering_side = 'right') < count(*) THEN
                mode() WITHIN GROUP (ORDER BY (engine_cc || ' ' || fuel) COLLATE "C")
                  FILTER (WHERE engine_cc > 0 OR fuel = 'electric')
              END AS engine
       FROM ${listingPartition} WHERE NOT is_awaiting_customs
       GROUP BY make_key, model_key, year HAVING count(*) >= ${MIN_LISTING_COUNT}
     ) AS model_years`,
  )
}
