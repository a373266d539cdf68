import { countListings, getMedian, getQuantile, type PriceDistribution, samplePrices } from '@/domain/priceDistribution'
import { getPoolRanges, isDataStale } from '@/domain/valuationPool'
import { findPriceDistribution } from '@/models/ListingPrice'
import type { Valuation, ValuationVehicle } from '@/schemas/valuationSchemas'
import type { Queryable } from '@/utils/database'

export const findPoolPrices = (
  database: Queryable,
  vehicle: ValuationVehicle,
  now: Date,
): Promise<PriceDistribution> => {
  const filters = { make: vehicle.make, model: vehicle.model, ...getPoolRanges(vehicle), customsCleared: true }
  return findPriceDistribution(database, filters, now)
}

export const computeValuation = async (
  database: Queryable,
  vehicle: ValuationVehicle,
  dataUpdatedAt: Date | undefined,
  now: Date,
): Promise<Valuation> => {
  const distribution = await findPoolPrices(database, vehicle, now)
  return {
    medianGel: getMedian(distribution),
    listingCount: countListings(distribution),
    computedAt: now.toISOString(),
    lowerQuartileGel: getQuantile(distribution, 0.25),
    upperQuartileGel: getQuantile(distribution, 0.75),
    priceSampleGel: samplePrices(distribution),
    dataUpdatedAt: dataUpdatedAt?.toISOString() ?? null,
    isDataStale: isDataStale(dataUpdatedAt, now),
    filters: { ccFrom: null, ccTo: null, ...getPoolRanges(vehicle) },
  }
}
