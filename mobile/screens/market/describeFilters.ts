import type { MarketFilters } from '@/domain/market/marketFilters'
import type { Locale } from '@/lang/locale'

interface FilterLabel {
  label: string
  isSet: boolean
}

const formatRange = (
  from: number | undefined,
  to: number | undefined,
  formatBound: (bound: number) => string,
): string | null => {
  if (from === undefined) {
    return to === undefined ? null : `≤ ${formatBound(to)}`
  }
  if (to === undefined) {
    return `≥ ${formatBound(from)}`
  }
  return from === to ? formatBound(from) : `${formatBound(from)}–${formatBound(to)}`
}

/** Labels each filter that is set, then those of make, year and price that are not, to invite setting them. */
export const describeFilters = ({ t, formatGel, formatNumber }: Locale, filters: MarketFilters): FilterLabel[] => {
  const name = [filters.make, filters.model].filter(Boolean).join(' ')
  const years = formatRange(filters.yearFrom, filters.yearTo, String)
  const prices = formatRange(filters.priceFrom, filters.priceTo, formatGel)
  const engines = formatRange(filters.ccFrom, filters.ccTo, formatNumber)
  const otherLabels = [
    engines && `${engines}\u00A0${t('common.cc')}`,
    filters.fuel && t(`vehicle.${filters.fuel}`),
    filters.customsCleared !== undefined && t(filters.customsCleared ? 'market.cleared' : 'market.notCleared'),
    filters.steeringSide && t(`vehicle.${filters.steeringSide}`),
  ]

  const labels = [
    { label: name || t('market.makeAndModel'), isSet: name !== '' },
    { label: years ?? t('vehicle.year'), isSet: years !== null },
    { label: prices ?? t('market.price'), isSet: prices !== null },
    ...otherLabels.flatMap((label) => (label ? { label, isSet: true } : [])),
  ]
  return [...labels.filter(({ isSet }) => isSet), ...labels.filter(({ isSet }) => !isSet)]
}
