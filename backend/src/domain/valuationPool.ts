import { subHours } from 'date-fns/subHours'

import type { Fuel } from '@/domain/vehicle'

const YEAR_TOLERANCE = 1
const ENGINE_TOLERANCE_PERCENT = 10
const LISTING_EXPIRY_HOURS = 30 * 24
const STALE_DATA_HOURS = 3 * 24

export const CURRENCIES = ['GEL', 'USD'] as const
export type Currency = (typeof CURRENCIES)[number]

const MIN_PRICES: Record<Currency, number> = { GEL: 1350, USD: 500 }
const FILLER_DIGITS_PATTERN = /^(?:(\d)\1{5,}|123456\d*)$/

export interface PoolFilters {
  yearFrom: number
  yearTo: number
  ccFrom?: number
  ccTo?: number
  fuel?: Fuel
}

/**
 * Keeps an electric car apart from the combustion model of the same name. An electric listing has an engine size of 0,
 * so any engine range excludes it. A `cc` of 0 is unknown; without `fuel` as well, every engine matches.
 */
export const getPoolFilters = ({ year, cc, fuel }: { year: number; cc?: number; fuel?: Fuel }): PoolFilters => {
  const yearRange = { yearFrom: year - YEAR_TOLERANCE, yearTo: year + YEAR_TOLERANCE }
  if (fuel === 'electric') {
    return { ...yearRange, fuel }
  }
  if (cc) {
    const toleranceCc = Math.floor((cc * ENGINE_TOLERANCE_PERCENT) / 100)
    return { ...yearRange, ccFrom: cc - toleranceCc, ccTo: cc + toleranceCc }
  }
  return fuel ? { ...yearRange, ccFrom: 1 } : yearRange
}

/** Sellers who want offers enter a token amount (0, 1, 100) or filler digits (111111, 1234567). */
export const isPlaceholderPrice = (price: number, currency: Currency): boolean =>
  price < MIN_PRICES[currency] || FILLER_DIGITS_PATTERN.test(String(price))

/** A listing counts only if an import has seen it after this time. */
export const getExpiryCutoff = (now: Date): Date => subHours(now, LISTING_EXPIRY_HOURS)

export const isDataStale = (importedAt: Date | null, now: Date): boolean =>
  importedAt === null || importedAt < subHours(now, STALE_DATA_HOURS)
