import { getFamilyName } from '@/domain/names/familyNames'
import { getExpiryCutoff } from '@/domain/valuationPool'
import type { AuctionModel, AuctionWalletQuery, LocalModel } from '@/schemas/walletSchemas'
import type { Queryable } from '@/utils/database'

const MAX_LOCAL_MODEL_COUNT = 200
const MAX_AUCTION_MODEL_COUNT = 80

/** A local median counts as near the budget from this fraction of it. */
const NEAR_BUDGET_RATIO = 0.7

/** Without sales, a model is a candidate for import if it sells locally for at most this multiple of the budget. */
const MAX_IMPORT_SAVING_RATIO = 1.4

/** An electric variant is compared with electric listings only, and any other with the rest. */
const LOCAL_MEDIAN_SQL = `CASE coalesce(sold.fuel, listed.fuel)
  WHEN 'electric' THEN electric_median_gel ELSE combustion_median_gel END`

const applyFamilyName = <Model extends { make: string; model: string }>(row: Model): Model => ({
  ...row,
  model: getFamilyName(row.make, row.model),
})

export const findLocalModels = async (database: Queryable, budgetGel: number, now: Date): Promise<LocalModel[]> => {
  const { rows } = await database.query<LocalModel>(
    `SELECT mode() WITHIN GROUP (ORDER BY make) AS make, mode() WITHIN GROUP (ORDER BY model) AS model,
            json_agg(
              json_build_object('year', year, 'medianGel', median_gel, 'listingCount', listing_count) ORDER BY year DESC
            ) AS years
     FROM listing_model_prices WHERE median_gel <= $1 AND last_seen_at > $2
     GROUP BY make_key, model_key
     ORDER BY sum(listing_count) FILTER (WHERE median_gel >= $1 * ${NEAR_BUDGET_RATIO}) DESC NULLS LAST,
              max(median_gel) DESC, make_key, model_key
     LIMIT ${MAX_LOCAL_MODEL_COUNT}`,
    [budgetGel, getExpiryCutoff(now)],
  )
  return rows.map(applyFamilyName)
}

/** Lists the variants with a typical bid up to `maxBidUsd`, and those without one whose local median is near the budget. */
export const findAuctionModels = async (
  database: Queryable,
  { budgetGel, maxBidUsd, yearFrom }: AuctionWalletQuery,
  now: Date,
): Promise<AuctionModel[]> => {
  const { rows } = await database.query<AuctionModel>(
    `SELECT mode() WITHIN GROUP (ORDER BY coalesce(listed.make, sold.make)) AS make,
            mode() WITHIN GROUP (ORDER BY coalesce(listed.model, sold.model)) AS model,
            json_agg(
              json_build_object(
                'year', year,
                'engineCc', coalesce(sold.engine_cc, listed.engine_cc),
                'fuel', coalesce(sold.fuel, listed.fuel),
                'typicalBidUsd', median_usd,
                'saleCount', coalesce(sale_count, 0),
                'localMedianGel', ${LOCAL_MEDIAN_SQL}
              ) ORDER BY year DESC, sale_count DESC, sold.engine_cc, sold.fuel
            ) AS variants
     FROM auction_model_prices AS sold
     FULL JOIN (SELECT * FROM listing_model_prices WHERE last_seen_at > $4) AS listed USING (make_key, model_key, year)
     WHERE year >= $3 AND CASE
       WHEN median_usd IS NOT NULL THEN median_usd <= $2
       ELSE listed.fuel IS NOT NULL
         AND ${LOCAL_MEDIAN_SQL} BETWEEN $1 * ${NEAR_BUDGET_RATIO} AND $1 * ${MAX_IMPORT_SAVING_RATIO}
     END
     GROUP BY make_key, model_key
     ORDER BY sum(sale_count) DESC NULLS LAST, sum(listing_count) DESC NULLS LAST, make_key, model_key
     LIMIT ${MAX_AUCTION_MODEL_COUNT}`,
    [budgetGel, maxBidUsd, yearFrom, getExpiryCutoff(now)],
  )
  return rows.map(applyFamilyName)
}
