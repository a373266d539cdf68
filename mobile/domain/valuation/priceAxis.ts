/** Prices further than this many interquartile ranges from the quartiles are drawn at the axis ends. */
const OUTLIER_FENCE = 2

/** Returns a function from a price to its position on an axis, from 0 to 1, which one outlier cannot compress. */
export const getPriceAxis = (
  pricesGel: number[],
  lowerQuartileGel: number,
  upperQuartileGel: number,
): ((priceGel: number) => number) => {
  const fenceGel = OUTLIER_FENCE * (upperQuartileGel - lowerQuartileGel) || Infinity
  const minGel = Math.max(Math.min(...pricesGel, lowerQuartileGel), lowerQuartileGel - fenceGel)
  const maxGel = Math.min(Math.max(...pricesGel, upperQuartileGel), upperQuartileGel + fenceGel)
  return (priceGel) => (minGel === maxGel ? 0.5 : Math.min(Math.max((priceGel - minGel) / (maxGel - minGel), 0), 1))
}
