import type { MarketFilters } from '@/domain/market/marketFilters'
import type { ListingSummary } from '@/services/generated/types.gen'

/** The span of a valuation's pool: one year either way. */
const MAX_YEAR_SPAN = 2

/** Returns null across models or many years, where every old car would look like a bargain beside the median. */
export const getComparableMedian = (
  { model, yearFrom = -Infinity, yearTo = Infinity }: MarketFilters,
  summary: ListingSummary | null,
): number | null => (summary && model && yearTo - yearFrom <= MAX_YEAR_SPAN ? summary.medianGel : null)
