import type { ReactElement } from 'react'
import AppText from '@/components/AppText'
import DetailRow from '@/components/DetailRow'
import ListCard from '@/components/ListCard'
import SectionHeader from '@/components/SectionHeader'
import { COUNTER_NAMES, type Counter, type CounterName, type Scan } from '@/domain/obd/scan'
import { PIDS } from '@/domain/obd/values/pids'
import { convertMileage } from '@/domain/vehicle/mileage'
import { useLocale } from '@/hooks/useLocale'

interface CounterSectionProps {
  scan: Scan
}

const CounterSection = ({ scan: { counters, listingUnit } }: CounterSectionProps): ReactElement | null => {
  const { t, formatMileage, formatNumber, formatQuantity } = useLocale()
  if (Object.keys(counters).length === 0) {
    return null
  }

  const formatCounter = (name: CounterName, { value, saturated }: Counter): string => {
    const textsByUnit = {
      km: formatMileage(convertMileage(value, 'km', listingUnit), listingUnit),
      min: formatQuantity(value, t('scanner.unit_min')),
      count: formatNumber(value),
    }
    const text = textsByUnit[PIDS[name].unit]
    return saturated ? t('scanner.atLeast', { value: text }) : text
  }

  return (
    <>
      <SectionHeader title={t('scanner.counters')} />
      <ListCard>
        {COUNTER_NAMES.map(
          (name) =>
            counters[name] && (
              <DetailRow key={name} label={t(`scanner.counter_${name}`)} value={formatCounter(name, counters[name])} />
            ),
        )}
      </ListCard>
      <AppText variant="caption" color="textSecondary">
        {t('scanner.countersHint')}
      </AppText>
    </>
  )
}

export default CounterSection
