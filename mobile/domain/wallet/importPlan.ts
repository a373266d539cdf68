import { estimateCustoms, TETRI_PER_GEL, type CustomsEstimate } from '../customs/estimateCustoms'
import { addCalendarDays, type CalendarDate } from '../dates/calendarDate'
import type { Fuel } from '../vehicle/vehicle'
import type { ImportAssumptions } from './importAssumptions'
import { getHighestBidUsd, getLandedCost, type LandedCost } from './landedCost'

export interface AuctionVariant {
  year: number
  engineCc: number
  fuel: Fuel
  /** Null when too few sales are known. */
  typicalBidUsd: number | null
  saleCount: number
  localMedianGel: number | null
}

export interface AuctionModel {
  make: string
  model: string
  /** Newest first. */
  variants: AuctionVariant[]
}

export interface ImportTerms {
  budgetGel: number
  assumptions: ImportAssumptions
  /** Customs are due on arrival, which can be after the January step. */
  arrivalDate: CalendarDate
}

export interface ImportPlan {
  customs: CustomsEstimate
  highestBidUsd: number
  /** At the typical bid or, without one, at the highest bid. */
  landedCost: LandedCost
}

/** A variant without a typical bid is not suggested when the budget leaves less than this for the bid. */
const MIN_USEFUL_BID_USD = 500

export const getImportTerms = (
  budgetGel: number,
  assumptions: ImportAssumptions,
  today: CalendarDate,
): ImportTerms => ({
  budgetGel,
  assumptions,
  arrivalDate: addCalendarDays(today, assumptions.transitDayCount),
})

const estimateVariantCustoms = (
  { year, engineCc, fuel }: AuctionVariant,
  { arrivalDate }: ImportTerms,
): CustomsEstimate => estimateCustoms({ year, engineCc, fuel, steeringSide: 'left', importDate: arrivalDate })

export const planImport = (variant: AuctionVariant, terms: ImportTerms): ImportPlan => {
  const customs = estimateVariantCustoms(variant, terms)
  const highestBidUsd = getHighestBidUsd(terms.budgetGel, customs.totalTetri, terms.assumptions)
  return {
    customs,
    highestBidUsd,
    landedCost: getLandedCost(variant.typicalBidUsd ?? highestBidUsd, customs.totalTetri, terms.assumptions),
  }
}

const isAffordable = (variant: AuctionVariant, terms: ImportTerms): boolean => {
  const customsTetri = estimateVariantCustoms(variant, terms).totalTetri
  const { totalTetri } = getLandedCost(variant.typicalBidUsd ?? MIN_USEFUL_BID_USD, customsTetri, terms.assumptions)
  return totalTetri <= terms.budgetGel * TETRI_PER_GEL
}

/** Keeps the variants that fit the budget, those with a typical bid first, and the models that have any. */
export const listAffordableModels = (models: AuctionModel[], terms: ImportTerms): AuctionModel[] =>
  models.flatMap((model) => {
    const variants = model.variants.filter((variant) => isAffordable(variant, terms))
    const pricedVariants = variants.filter(({ typicalBidUsd }) => typicalBidUsd !== null)
    const unpricedVariants = variants.filter(({ typicalBidUsd }) => typicalBidUsd === null)
    return variants.length > 0 ? { ...model, variants: [...pricedVariants, ...unpricedVariants] } : []
  })
