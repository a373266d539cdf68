import type { Valuation } from '../valuation/valuation'
import type { Fuel, SteeringSide, VehicleDetails } from '../vehicle/vehicle'

export const LISTING_SORTS = ['newest', 'priceAsc', 'priceDesc', 'yearDesc', 'mileageAsc'] as const
export type ListingSort = (typeof LISTING_SORTS)[number]

export interface MarketFilters {
  make?: string
  model?: string
  yearFrom?: number
  yearTo?: number
  priceFrom?: number
  priceTo?: number
  ccFrom?: number
  ccTo?: number
  fuel?: Fuel
  customsCleared?: boolean
  steeringSide?: SteeringSide
}

const NOTABLE_DIFFERENCE_PERCENT = 5

/** The filters that select the listings behind `valuation`. */
export const getValuationFilters = ({ make, model }: VehicleDetails, { filters }: Valuation): MarketFilters => ({
  make,
  model,
  yearFrom: filters.yearFrom,
  yearTo: filters.yearTo,
  ccFrom: filters.ccFrom ?? undefined,
  ccTo: filters.ccTo ?? undefined,
  fuel: filters.fuel,
  customsCleared: true,
})

/** Returns the signed whole percentage by which `priceGel` differs from `medianGel`, or null under 5%. */
export const getMedianDifferencePercent = (priceGel: number, medianGel: number): number | null => {
  const percent = Math.round((priceGel / medianGel - 1) * 100)
  return Math.abs(percent) >= NOTABLE_DIFFERENCE_PERCENT ? percent : null
}
