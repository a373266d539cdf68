import { countListings, getMedian, getQuantile, type PriceDistribution, samplePrices } from '@/domain/priceDistribution'
import { getPoolFilters, isDataStale } from '@/domain/valuationPool'
import { LISTINGS_DATASET } from '@/models/ListingImport'
import { buildPriceQuery } from '@/models/ListingPrice'
import type { Valuation, ValuationVehicle } from '@/schemas/valuationSchemas'
import type { Queryable } from '@/utils/database'
import { SqlParameters } from '@/utils/SqlParameters'

interface ValuationPool {
  distribution: PriceDistribution
  dataUpdatedAt: Date | null
}

/** The most frequent query, so it is prepared and takes one round trip. */
export const findValuationPool = async (
  database: Queryable,
  vehicle: ValuationVehicle,
  now: Date,
): Promise<ValuationPool> => {
  const poolFilters = getPoolFilters(vehicle)
  const filters = { make: vehicle.make, model: vehicle.model, ...poolFilters, customsCleared: true }
  const parameters = new SqlParameters()
  const { rows } = await database.query({
    // A prepared statement needs one name for each text.
    name: `findValuationPool ${Object.keys(poolFilters).join()}`,
    text: `SELECT coalesce(json_agg(ARRAY[price_gel, listing_count] ORDER BY price_gel), '[]') AS distribution,
                  (SELECT imported_at FROM dataset_imports WHERE dataset = '${LISTINGS_DATASET}') AS "dataUpdatedAt"
           FROM (${buildPriceQuery(filters, now, parameters)}) AS prices`,
    values: parameters.values,
  })
  return rows[0]
}

export const computeValuation = async (
  database: Queryable,
  vehicle: ValuationVehicle,
  now: Date,
): Promise<Valuation> => {
  const { distribution, dataUpdatedAt } = await findValuationPool(database, vehicle, now)
  return {
    medianGel: getMedian(distribution),
    listingCount: countListings(distribution),
    computedAt: now.toISOString(),
    lowerQuartileGel: getQuantile(distribution, 0.25),
    upperQuartileGel: getQuantile(distribution, 0.75),
    priceSampleGel: samplePrices(distribution),
    dataUpdatedAt: dataUpdatedAt?.toISOString() ?? null,
    isDataStale: isDataStale(dataUpdatedAt, now),
    filters: { ccFrom: null, ccTo: null, ...getPoolFilters(vehicle) },
  }
}
