import { TETRI_PER_GEL } from '@/domain/customs/estimateCustoms'
import type { Locale } from './locale'

/** "9,635 ₾", or "2,142.50 ₾" when the amount has tetri. */
export const formatTetri = ({ formatGel }: Locale, amountTetri: number): string =>
  formatGel(amountTetri / TETRI_PER_GEL, amountTetri % TETRI_PER_GEL === 0 ? 0 : 2)

/** English puts the dollar sign first; Georgian and Russian put it last. */
export const formatUsd = ({ language, formatNumber, formatQuantity }: Locale, amountUsd: number): string =>
  language === 'en' ? `$${formatNumber(amountUsd)}` : formatQuantity(amountUsd, '$')
