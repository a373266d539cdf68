import { getMedian, type PriceDistribution } from '@/domain/priceDistribution'
import type { Fuel } from '@/domain/vehicle'
import { findValuationPools } from '@/models/Valuation'
import type { Queryable } from '@/utils/database'

import { getPercentile } from '../getPercentile'

interface Target {
  make: string
  model: string
  year: number
  cc: number
  fuel: Fuel | null
  priceGel: number
}

export interface Accuracy {
  targetCount: number
  /** The share of targets that get a value. */
  coverage: number
  /** The median of |value − price| / price. */
  medianError: number
  /** The median of (value − price) / price. */
  medianBias: number
}

const removeListing = (distribution: PriceDistribution, removedPriceGel: number): PriceDistribution =>
  distribution.map(([priceGel, listingCount]) => [
    priceGel,
    priceGel === removedPriceGel ? listingCount - 1 : listingCount,
  ])

/** Values each stored customs-cleared listing from the other listings of its pool, through the production query. */
export const evaluateLeaveOneOut = async (database: Queryable, now: Date): Promise<Accuracy> => {
  const { rows: targets } = await database.query<Target>(
    'SELECT make, model, year, engine_cc AS cc, fuel, price_gel AS "priceGel" FROM listings WHERE customs_cleared',
  )
  const relativeErrors: number[] = []
  for (const { priceGel, fuel, ...vehicle } of targets) {
    const [pool] = await findValuationPools(database, [{ ...vehicle, fuel: fuel ?? undefined }], now)
    const medianGel = getMedian(removeListing(pool?.distribution ?? [], priceGel))
    if (medianGel !== null) {
      relativeErrors.push((medianGel - priceGel) / priceGel)
    }
  }
  return {
    targetCount: targets.length,
    coverage: relativeErrors.length / Math.max(targets.length, 1),
    medianError: getPercentile(relativeErrors.map(Math.abs), 50),
    medianBias: getPercentile(relativeErrors, 50),
  }
}
