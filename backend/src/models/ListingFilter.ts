import { getCandidateModelKeys, getMakeKey, getModelKey } from '@/domain/names'
import type { ListingFilters } from '@/schemas/listingSchemas'
import type { SqlParameters } from '@/utils/SqlParameters'

/** Builds the SQL condition that searches, summaries and valuations share. It does not exclude expired listings. */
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
