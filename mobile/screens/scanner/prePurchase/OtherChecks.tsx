import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import type { Scan } from '@/domain/obd/scan'
import { compareVins, findClearSigns } from '@/domain/obd/verdict/prePurchase'
import { useLocale } from '@/hooks/useLocale'
import { useVehicle } from '@/hooks/useVehicles'

interface OtherChecksProps {
  scan: Scan
}

const PASSED = { tone: 'success', icon: 'check-circle-outline' } as const
const UNKNOWN = { tone: 'neutral', icon: 'help-circle-outline' } as const
const CLEAR_SIGN_STYLES = { found: { tone: 'warning', icon: 'eraser' }, none: PASSED, unknown: UNKNOWN } as const
const VIN_STYLES = {
  match: PASSED,
  mismatch: { tone: 'danger', icon: 'alert-circle-outline' },
  notCompared: { tone: 'info', icon: 'barcode' },
  notReported: UNKNOWN,
} as const

const OtherChecks = ({ scan }: OtherChecksProps): ReactElement => {
  const { t } = useLocale()
  const vehicle = useVehicle(scan.vehicleId)
  const clearSigns = findClearSigns(scan)
  const vinCheck = compareVins(scan.vinRead, scan.listingVin ?? vehicle?.vin ?? null)
  const { permanent: permanentCodes } = scan.codes

  return (
    <>
      <SectionHeader title={t('scanner.otherChecks')} />
      <ListCard>
        <ListRow
          {...VIN_STYLES[vinCheck]}
          title={t(`scanner.vinCheck_${vinCheck}`)}
          subtitle={scan.vinRead ? t('scanner.vinRead', { vin: scan.vinRead }) : undefined}
        />
        <ListRow
          {...CLEAR_SIGN_STYLES[clearSigns]}
          title={t(`scanner.clearSignsTitle_${clearSigns}`)}
          subtitle={t(`scanner.clearSigns_${clearSigns}`)}
        />
        {!permanentCodes?.length && (
          <ListRow
            {...(permanentCodes ? PASSED : UNKNOWN)}
            title={t(permanentCodes ? 'scanner.noPermanentCodesTitle' : 'scanner.permanentCodes')}
            subtitle={t(permanentCodes ? 'scanner.noPermanentCodes' : 'scanner.notReported')}
          />
        )}
      </ListCard>
    </>
  )
}

export default OtherChecks
