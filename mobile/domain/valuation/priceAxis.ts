import { clampNumber } from '../numbers/clampNumber'

/** Prices further than this many interquartile ranges from the quartiles are drawn at the axis ends. */
const OUTLIER_FENCE_RATIO = 2

/** Returns a function from a price to its position on an axis, from 0 to 1, which one outlier cannot compress. */
export const getPriceAxis = (
  pricesGel: number[],
  lowerQuartileGel: number,
  upperQuartileGel: number,
): ((priceGel: number) => number) => {
  const interquartileRangeGel = upperQuartileGel - lowerQuartileGel
  // With equal quartiles, a fence would draw every price at one position.
  const fenceGel = interquartileRangeGel === 0 ? Infinity : OUTLIER_FENCE_RATIO * interquartileRangeGel
  const minGel = clampNumber(Math.min(...pricesGel), lowerQuartileGel - fenceGel, lowerQuartileGel)
  const maxGel = clampNumber(Math.max(...pricesGel), upperQuartileGel, upperQuartileGel + fenceGel)
  return (priceGel) => (minGel === maxGel ? 0.5 : clampNumber((priceGel - minGel) / (maxGel - minGel), 0, 1))
}
