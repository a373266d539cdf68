import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import { CODE_KINDS } from '@/domain/obd/scan'
import { isListingBelowCounter } from '@/domain/obd/verdict/prePurchase'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import MissingScanScreen from '../MissingScanScreen'
import CodeSection from '../result/CodeSection'
import SampleChip from '../SampleChip'
import ScanReadOnlyBanner from '../ScanReadOnlyBanner'
import { useScan } from '../useScans'
import CounterSection from './CounterSection'
import ListingForm from './ListingForm'
import MileageCard from './MileageCard'
import OtherChecks from './OtherChecks'

const PrePurchaseScreen = ({ route }: ScreenProps<'PrePurchase'>): ReactElement => {
  const { t } = useLocale()
  const scan = useScan(route.params.scanId)
  if (!scan) {
    return <MissingScanScreen />
  }

  return (
    <ScrollScreen title={t('scanner.prePurchase')} actions={scan.isSample && <SampleChip />}>
      <ScanReadOnlyBanner scan={scan} />
      {!scan.isComplete && <Banner tone="warning" message={t('scanner.advice_incomplete')} />}
      {scan.odometerKm === null ? (
        <ListCard>
          <ListRow
            icon="counter"
            tone="neutral"
            title={t('scanner.noOdometerTitle')}
            subtitle={t('scanner.noOdometerMessage')}
          />
        </ListCard>
      ) : (
        <MileageCard odometerKm={scan.odometerKm} claims={scan} />
      )}
      {isListingBelowCounter(scan) ? (
        <Banner tone="danger" message={t('scanner.belowCounter')} />
      ) : (
        scan.odometerKm === null &&
        scan.listingMileage !== null && <Banner tone="neutral" message={t('scanner.mileageUnverified')} />
      )}
      <ListingForm scan={scan} />
      <OtherChecks scan={scan} />
      {CODE_KINDS.map((kind) => (
        <CodeSection key={kind} kind={kind} codes={scan.codes[kind]} />
      ))}
      <CounterSection scan={scan} />
    </ScrollScreen>
  )
}

export default PrePurchaseScreen
