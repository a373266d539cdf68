/** Each tier is the highest whole-dollar bid that it covers, and its fee. From Copart's schedule of October 2026. */
type FeeTiers = [maxBidUsd: number, feeUsd: number][]

// prettier-ignore
const BUYER_FEES: FeeTiers = [
  [49, 25], [99, 45], [199, 80], [299, 130], [349, 137.5], [399, 145], [449, 175], [499, 185], [549, 205], [599, 210],
  [699, 240], [799, 270], [899, 295], [999, 320], [1199, 375], [1299, 395], [1399, 410], [1499, 430], [1599, 445],
  [1699, 465], [1799, 485], [1999, 510], [2399, 535], [2499, 570], [2999, 610], [3499, 655], [3999, 705], [4499, 725],
  [4999, 750], [5499, 775], [5999, 800], [6499, 825], [6999, 845], [7499, 880], [7999, 900], [8499, 925], [9999, 945],
  [14_999, 1000],
]

// prettier-ignore
const LIVE_BID_FEES: FeeTiers = [
  [99, 0], [499, 50], [999, 65], [1499, 85], [1999, 95], [3999, 110], [5999, 125], [7999, 145],
]

const TOP_BUYER_FEE_RATIO = 0.075
const TOP_LIVE_BID_FEE_USD = 160
const GATE_FEE_USD = 95
const ENVIRONMENTAL_FEE_USD = 15

const findFeeUsd = (tiers: FeeTiers, bidUsd: number): number | undefined =>
  tiers.find(([maxBidUsd]) => bidUsd <= maxBidUsd)?.[1]

/** `bidUsd` is a whole number. The result never falls as the bid rises. */
export const getAuctionFeesUsd = (bidUsd: number): number =>
  (findFeeUsd(BUYER_FEES, bidUsd) ?? bidUsd * TOP_BUYER_FEE_RATIO) +
  (findFeeUsd(LIVE_BID_FEES, bidUsd) ?? TOP_LIVE_BID_FEE_USD) +
  GATE_FEE_USD +
  ENVIRONMENTAL_FEE_USD
