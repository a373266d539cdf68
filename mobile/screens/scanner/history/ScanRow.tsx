import type { ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import { listCodes, type Scan } from '@/domain/obd/scan'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { useVehicle } from '@/hooks/useVehicles'
import { joinCaption } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useVerdictTitle } from '../useVerdictTitle'
import { getVerdictStyle } from '../verdictStyles'

interface ScanRowProps {
  scan: Scan
}

const ScanRow = ({ scan }: ScanRowProps): ReactElement => {
  const { t, formatRecentTime } = useLocale()
  const navigation = useAppNavigation()
  const now = useNow()
  const vehicle = useVehicle(scan.vehicleId)
  const getVerdictTitle = useVerdictTitle()
  const { icon, tone } = getVerdictStyle(scan.verdict)
  const carName = vehicle ? getVehicleName(vehicle) : (scan.vinRead ?? t('scanner.otherCar'))
  const subtitleLines = [
    joinCaption(carName, formatRecentTime(scan.scannedAt, now), scan.isAfterClear && t('scanner.afterClear')),
    listCodes(scan).join(', '),
  ]

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={getVerdictTitle(scan)}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('ScanResult', { scanId: scan.id })}
    />
  )
}

export default ScanRow
