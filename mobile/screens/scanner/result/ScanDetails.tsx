import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import type { Scan } from '@/domain/obd/scan'
import { useLocale } from '@/hooks/useLocale'
import { describeBattery } from './describeScan'
import ReadinessRow from './ReadinessRow'

interface ScanDetailsProps {
  scan: Scan
}

const ScanDetails = ({ scan }: ScanDetailsProps): ReactElement => {
  const locale = useLocale()
  const { t } = locale

  return (
    <>
      <SectionHeader title={t('scanner.details')} />
      <ListCard>
        <ListRow icon="barcode" title={t('vehicle.vin')} subtitle={scan.vinRead ?? t('scanner.notReported')} />
        <ListRow
          icon="car-battery"
          title={t('scanner.battery')}
          subtitle={describeBattery(scan, locale) ?? t('scanner.notReported')}
        />
        {scan.readiness && <ReadinessRow readiness={scan.readiness} />}
      </ListCard>
    </>
  )
}

export default ScanDetails
