import type { ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { joinCaption } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useScans } from './useScans'
import { useVerdictTitle } from './useVerdictTitle'

interface VehicleScansRowProps {
  vehicle: Vehicle
}

const VehicleScansRow = ({ vehicle }: VehicleScansRowProps): ReactElement => {
  const { t, formatRecentDay } = useLocale()
  const navigation = useAppNavigation()
  const now = useNow()
  const getVerdictTitle = useVerdictTitle()
  const latestScan = useScans(vehicle.id).at(0)
  const link = usePaidFeatureLink(
    'scanner',
    () => navigation.navigate('ScanHistory', { vehicleId: vehicle.id }),
    latestScan !== undefined,
  )
  const subtitle = latestScan
    ? joinCaption(getVerdictTitle(latestScan), formatRecentDay(latestScan.scannedAt, now))
    : t('scanner.noScans')

  return <ListRow icon="engine-outline" title={t('scanner.history')} subtitle={subtitle} {...link} />
}

export default VehicleScansRow
