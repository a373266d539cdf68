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

export interface PoolRanges {
  yearFrom: number
  yearTo: number
  ccFrom?: number
  ccTo?: number
}

/** The engine range is absent for an electric car and for an unknown `cc` (undefined or 0). */
export const getPoolRanges = ({ year, cc, fuel }: { year: number; cc?: number; fuel?: Fuel }): PoolRanges => {
  const yearRange = { yearFrom: year - YEAR_TOLERANCE, yearTo: year + YEAR_TOLERANCE }
  if (!cc || fuel === 'electric') {
    return yearRange
  }
  const toleranceCc = Math.floor((cc * ENGINE_TOLERANCE_PERCENT) / 100)
  return { ...yearRange, ccFrom: cc - toleranceCc, ccTo: cc + toleranceCc }
}

/** Sellers who want offers enter a token amount (0, 1, 100) or filler digits (111111, 1234567). */
export const isPlaceholderPrice = (price: number, currency: Currency): boolean =>
  price < MIN_PRICES[currency] || FILLER_DIGITS_PATTERN.test(String(price))

/** A listing counts only if an import has seen it after this time. */
export const getExpiryCutoff = (now: Date): Date => subHours(now, LISTING_EXPIRY_HOURS)

export const isDataStale = (importedAt: Date | null, now: Date): boolean =>
  importedAt === null || importedAt < subHours(now, STALE_DATA_HOURS)
