import { getMakeKey, getModelKey } from '@/domain/names'
import { countListings, getMedian, getQuantile, type PriceDistribution, samplePrices } from '@/domain/priceDistribution'
import { getExpiryCutoff, getPoolFilters, isDataStale } from '@/domain/valuationPool'
import { MAX_ENGINE_CC } from '@/domain/vehicle'
import { LISTINGS_DATASET } from '@/models/ListingImport'
import type { Valuation, ValuationVehicle } from '@/schemas/valuationSchemas'
import type { Queryable } from '@/utils/database'

interface ValuationPool {
  distribution: PriceDistribution
  dataUpdatedAt: Date | null
}

const POOLS_SQL = `
  SELECT (
           SELECT coalesce(json_agg(ARRAY[price_gel, listing_count] ORDER BY price_gel), '[]')
           FROM (
             SELECT price_gel, count(*)::integer AS listing_count FROM listings
             WHERE make_key = pool.make_key AND model_key = pool.model_key
               AND year BETWEEN pool.year_from AND pool.year_to
               AND engine_cc BETWEEN pool.cc_from AND pool.cc_to
               AND (pool.fuel IS NULL OR fuel = pool.fuel)
               AND NOT is_awaiting_customs AND last_seen_at > $2
             GROUP BY price_gel
           ) AS prices
         ) AS distribution,
         (SELECT imported_at FROM dataset_imports WHERE dataset = '${LISTINGS_DATASET}') AS "dataUpdatedAt"
  FROM json_to_recordset($1) AS pool (
    vehicle_index integer, make_key text, model_key text,
    year_from integer, year_to integer, cc_from integer, cc_to integer, fuel fuel
  )
  ORDER BY vehicle_index`

const toPoolRecord = (vehicle: ValuationVehicle, vehicleIndex: number): object => {
  const makeKey = getMakeKey(vehicle.make)
  const { yearFrom, yearTo, ccFrom = 0, ccTo = MAX_ENGINE_CC, fuel } = getPoolFilters(vehicle)
  return {
    vehicle_index: vehicleIndex,
    make_key: makeKey,
    model_key: getModelKey(makeKey, vehicle.model),
    year_from: yearFrom,
    year_to: yearTo,
    cc_from: ccFrom,
    cc_to: ccTo,
    fuel,
  }
}

/** Returns the pool of each of `vehicles`, in order. The most frequent query, so it is prepared. */
export const findValuationPools = async (
  database: Queryable,
  vehicles: readonly ValuationVehicle[],
  now: Date,
): Promise<ValuationPool[]> => {
  const { rows } = await database.query<ValuationPool>({
    name: 'find-valuation-pools',
    text: POOLS_SQL,
    values: [JSON.stringify(vehicles.map(toPoolRecord)), getExpiryCutoff(now)],
  })
  return rows
}

const toValuation = (
  vehicle: ValuationVehicle,
  { distribution, dataUpdatedAt }: ValuationPool,
  now: Date,
): Valuation => ({
  medianGel: getMedian(distribution),
  listingCount: countListings(distribution),
  computedAt: now.toISOString(),
  lowerQuartileGel: getQuantile(distribution, 0.25),
  upperQuartileGel: getQuantile(distribution, 0.75),
  priceSampleGel: samplePrices(distribution),
  dataUpdatedAt: dataUpdatedAt?.toISOString() ?? null,
  isDataStale: isDataStale(dataUpdatedAt, now),
  filters: { ccFrom: null, ccTo: null, ...getPoolFilters(vehicle) },
})

export const computeValuations = async (
  database: Queryable,
  vehicles: readonly ValuationVehicle[],
  now: Date,
): Promise<Valuation[]> => {
  const pools = await findValuationPools(database, vehicles, now)
  return vehicles.map((vehicle, index) => toValuation(vehicle, pools[index] as ValuationPool, now))
}
