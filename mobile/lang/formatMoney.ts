import { TETRI_PER_GEL } from '@/domain/customs/estimateCustoms'
import type { Locale } from './locale'

/** "9,635 ₾", or "2,142.50 ₾" when the amount has tetri. */
export const formatTetri = ({ formatGel }: Locale, amountTetri: number): string =>
  formatGel(amountTetri / TETRI_PER_GEL, amountTetri % TETRI_PER_GEL === 0 ? 0 : 2)

export const formatUsd = ({ formatQuantity }: Locale, amountUsd: number): string => formatQuantity(amountUsd, '$')
