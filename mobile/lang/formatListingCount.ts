import type { Locale } from './locale'

/** "1,204 listings". */
export const formatListingCount = ({ t, formatNumber }: Locale, listingCount: number): string =>
  t('valuation.listingCount', { count: listingCount, formattedCount: formatNumber(listingCount) })
