import { getCandidateModelKeys, getMakeKey, getModelKey } from '@/domain/names'
import { getBandEnd, getBandStart } from '@/domain/priceDistribution'
import { MAX_PRICE_GEL } from '@/domain/vehicle'
import type { ListingFilters } from '@/schemas/listingSchemas'
import type { SqlParameters } from '@/utils/SqlParameters'

/** Builds the SQL condition that searches and summaries share. It does not exclude expired listings. */
export const buildFilterCondition = (filters: ListingFilters, parameters: SqlParameters): string => {
  const { make, model, customsCleared } = filters
  const makeKey = make === undefined ? undefined : getMakeKey(make)
  const comparisons: [columnAndOperator: string, value: unknown][] = [
    ['make_key =', makeKey],
    ['year >=', filters.yearFrom],
    ['year <=', filters.yearTo],
    ['price_gel >=', filters.priceFrom],
    ['price_gel <=', filters.priceTo],
    ['engine_cc >=', filters.ccFrom],
    ['engine_cc <=', filters.ccTo],
    ['fuel =', filters.fuel],
    ['steering_side =', filters.steeringSide],
    ['is_awaiting_customs =', customsCleared === undefined ? undefined : !customsCleared],
  ]
  const conditions = comparisons
    .filter(([, value]) => value !== undefined)
    .map(([columnAndOperator, value]) => `${columnAndOperator} ${parameters.addValue(value)}`)

  if (model !== undefined) {
    conditions.push(
      makeKey === undefined
        ? `model_key = ANY(${parameters.addValue(getCandidateModelKeys(model))})`
        : `model_key = ${parameters.addValue(getModelKey(makeKey, model))}`,
    )
  }
  return conditions.join(' AND ') || 'TRUE'
}

/** Widens the price range to whole bands, which is the rollup's resolution. */
export const widenToPriceBands = ({ priceFrom, priceTo, ...filters }: ListingFilters): ListingFilters => ({
  ...filters,
  priceFrom: priceFrom === undefined ? undefined : getBandStart(priceFrom),
  priceTo: priceTo === undefined ? undefined : getBandEnd(Math.min(priceTo, MAX_PRICE_GEL)),
})

/** Builds the condition for `listing_price_counts`. That rollup has no models, so `model` is ignored. */
export const buildRollupCondition = ({ model, ...filters }: ListingFilters, parameters: SqlParameters): string => {
  const conditions = [buildFilterCondition(widenToPriceBands(filters), parameters)]
  if (filters.make === undefined) {
    conditions.push('make_key IS NULL')
  }
  if (filters.ccFrom === undefined && filters.ccTo === undefined) {
    conditions.push('engine_cc IS NULL')
  }
  return conditions.join(' AND ')
}
