import { parseWholeNumber } from '../numbers/parseNumber'

export type Currency = 'GEL' | 'USD'

export const MIN_BUDGET_GEL = 1000
export const MAX_BUDGET_GEL = 5_000_000

/** Reads a typed budget as whole lari. Returns null unless it is a number within the limits. */
export const parseBudgetGel = (text: string, currency: Currency, usdRate: number): number | null => {
  const budgetGel = Math.round((parseWholeNumber(text) ?? 0) * (currency === 'USD' ? usdRate : 1))
  return budgetGel >= MIN_BUDGET_GEL && budgetGel <= MAX_BUDGET_GEL ? budgetGel : null
}
