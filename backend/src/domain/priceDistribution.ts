export const MIN_LISTING_COUNT = 3
const PRICE_SAMPLE_SIZE = 24
const HISTOGRAM_BIN_COUNT = 11
const OUTLIER_FENCE_RATIO = 1.5

/** Histogram bins start at multiples of this, so rounding a price down to one never changes its bin. */
export const PRICE_BAND_GEL = 100

/** Distinct prices in ascending order, each with the number of listings that ask it. */
export type PriceDistribution = [priceGel: number, listingCount: number][]

export interface PriceHistogram {
  fromGel: number
  toGel: number
  counts: number[]
}

export const countListings = (distribution: PriceDistribution): number =>
  distribution.reduce((total, [, listingCount]) => total + listingCount, 0)

export const getBandStart = (priceGel: number): number => Math.floor(priceGel / PRICE_BAND_GEL) * PRICE_BAND_GEL

export const getBandEnd = (priceGel: number): number => getBandStart(priceGel) + PRICE_BAND_GEL - 1

/** `rank` is a zero-based index into the sorted prices of all listings. */
const getPriceAtRank = (distribution: PriceDistribution, rank: number): number => {
  let cumulativeCount = 0
  for (const [priceGel, listingCount] of distribution) {
    cumulativeCount += listingCount
    if (rank < cumulativeCount) {
      return priceGel
    }
  }
  throw new RangeError(`rank ${rank} is outside a distribution of ${cumulativeCount} listings`)
}

/** Interpolates linearly between ranks. Returns null for fewer than 3 listings. */
export const getQuantile = (distribution: PriceDistribution, fraction: number): number | null => {
  const listingCount = countListings(distribution)
  if (listingCount < MIN_LISTING_COUNT) {
    return null
  }
  const rank = (listingCount - 1) * fraction
  const lowerGel = getPriceAtRank(distribution, Math.floor(rank))
  const upperGel = getPriceAtRank(distribution, Math.ceil(rank))
  return lowerGel + (upperGel - lowerGel) * (rank % 1)
}

export const getMedian = (distribution: PriceDistribution): number | null => getQuantile(distribution, 0.5)

/** Returns the two prices whose mean is the median; they are equal for an odd count. Empty for no listings. */
export const getMiddlePrices = (distribution: PriceDistribution): number[] => {
  const rank = (countListings(distribution) - 1) / 2
  return rank < 0 ? [] : [getPriceAtRank(distribution, Math.floor(rank)), getPriceAtRank(distribution, Math.ceil(rank))]
}

/** Returns the prices at up to 24 evenly spaced ranks, including the lowest and the highest. */
export const samplePrices = (distribution: PriceDistribution): number[] => {
  const listingCount = countListings(distribution)
  const sampleSize = Math.min(listingCount, PRICE_SAMPLE_SIZE)
  const rankStep = (listingCount - 1) / Math.max(sampleSize - 1, 1)
  return Array.from({ length: sampleSize }, (_, index) => getPriceAtRank(distribution, Math.round(index * rankStep)))
}

/** The range ends at Tukey's fences, so that one extreme price cannot flatten it. Outliers count in the end bins. */
export const buildHistogram = (distribution: PriceDistribution): PriceHistogram | null => {
  const lowerQuartileGel = getQuantile(distribution, 0.25)
  const upperQuartileGel = getQuantile(distribution, 0.75)
  if (lowerQuartileGel === null || upperQuartileGel === null) {
    return null
  }
  const fenceGel = (upperQuartileGel - lowerQuartileGel) * OUTLIER_FENCE_RATIO
  const lowestGel = Math.max(getPriceAtRank(distribution, 0), lowerQuartileGel - fenceGel)
  const highestGel = Math.min(
    getPriceAtRank(distribution, countListings(distribution) - 1),
    upperQuartileGel + fenceGel,
  )
  const fromGel = getBandStart(lowestGel)
  const binWidthGel = getBandStart((highestGel - fromGel) / HISTOGRAM_BIN_COUNT) + PRICE_BAND_GEL

  const counts = new Array<number>(HISTOGRAM_BIN_COUNT).fill(0)
  for (const [priceGel, listingCount] of distribution) {
    const unboundedIndex = Math.floor((priceGel - fromGel) / binWidthGel)
    const binIndex = Math.min(Math.max(unboundedIndex, 0), HISTOGRAM_BIN_COUNT - 1)
    counts[binIndex] = (counts[binIndex] ?? 0) + listingCount
  }
  return { fromGel, toGel: fromGel + binWidthGel * HISTOGRAM_BIN_COUNT, counts }
}
