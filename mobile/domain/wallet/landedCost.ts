import { TETRI_PER_GEL } from '../customs/estimateCustoms'
import { getAuctionFeesUsd } from './auctionFees'
import type { ImportAssumptions } from './importAssumptions'

export interface LandedCostItem {
  name: 'bid' | 'auctionFees' | 'freight' | 'port' | 'broker' | 'customs' | 'repair'
  amountTetri: number
  /** Absent for an item that is paid in lari. */
  amountUsd?: number
}

export interface LandedCost {
  items: LandedCostItem[]
  totalTetri: number
}

/** Each dollar item is rounded to whole lari, so that the amounts on screen sum to the total on screen. */
export const getLandedCost = (bidUsd: number, customsTetri: number, assumptions: ImportAssumptions): LandedCost => {
  const convertItem = (name: LandedCostItem['name'], amountUsd: number): LandedCostItem => ({
    name,
    amountUsd,
    amountTetri: Math.round(amountUsd * assumptions.usdRate) * TETRI_PER_GEL,
  })
  const items: LandedCostItem[] = [
    convertItem('bid', bidUsd),
    convertItem('auctionFees', getAuctionFeesUsd(bidUsd)),
    convertItem('freight', assumptions.freightUsd),
    convertItem('port', assumptions.portUsd),
    convertItem('broker', assumptions.brokerUsd),
    { name: 'customs', amountTetri: customsTetri },
    convertItem('repair', assumptions.repairUsd),
  ]
  return { items, totalTetri: items.reduce((sumTetri, { amountTetri }) => sumTetri + amountTetri, 0) }
}

/** Finds, by binary search, the highest whole-dollar bid whose landed cost fits `budgetGel`. Returns 0 if none does. */
export const getHighestBidUsd = (budgetGel: number, customsTetri: number, assumptions: ImportAssumptions): number => {
  let fittingBidUsd = 0
  let exceedingBidUsd = Math.ceil(budgetGel / assumptions.usdRate)
  while (exceedingBidUsd - fittingBidUsd > 1) {
    const bidUsd = Math.floor((fittingBidUsd + exceedingBidUsd) / 2)
    if (getLandedCost(bidUsd, customsTetri, assumptions).totalTetri <= budgetGel * TETRI_PER_GEL) {
      fittingBidUsd = bidUsd
    } else {
      exceedingBidUsd = bidUsd
    }
  }
  return fittingBidUsd
}
