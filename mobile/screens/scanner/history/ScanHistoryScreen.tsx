import { useState, type ReactElement } from 'react'
import SelectField from '@/components/forms/SelectField'
import CardList from '@/components/layout/CardList'
import ScreenFrame from '@/components/layout/ScreenFrame'
import ListCard from '@/components/ListCard'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import StateCard from '@/components/states/StateCard'
import SwipeToDelete from '@/components/SwipeToDelete'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import type { ScreenProps } from '@/navigation/routeTypes'
import { useGarageOptions } from '../useGarageOptions'
import { useScans } from '../useScans'
import DeleteScanDialog from './DeleteScanDialog'
import ScanRow from './ScanRow'

const ScanHistoryScreen = ({ navigation, route }: ScreenProps<'ScanHistory'>): ReactElement => {
  const { t } = useLocale()
  const [vehicleId, setVehicleId] = useState(route.params?.vehicleId ?? null)
  const [scanIdToDelete, setScanIdToDelete] = useState<string | null>(null)
  const scans = useScans(vehicleId)
  const vehicleOptions = useGarageOptions(t('scanner.allScans'))
  const { isLocked, onPress: startScan } = usePaidFeatureLink('scanner', () => navigation.navigate('ObdConnect'))

  const emptyState = (
    <StateCard
      icon="engine-outline"
      title={t('scanner.noScans')}
      message={t('scanner.noScansMessage')}
      action={{ label: t('scanner.scanCar'), onPress: startScan }}
    />
  )

  return (
    <ScreenFrame title={t('scanner.history')}>
      <CardList
        data={scans}
        keyExtractor={({ id }) => id}
        header={
          vehicleOptions.length > 1 && (
            <SelectField
              label={t('vehicle.vehicle')}
              options={vehicleOptions}
              value={vehicleId}
              onChange={setVehicleId}
            />
          )
        }
        footer={scans.length === 0 ? emptyState : isLocked && <ReadOnlyBanner feature="scanner" />}
        renderCard={(scan) => (
          <SwipeToDelete onDelete={() => setScanIdToDelete(scan.id)}>
            <ListCard>
              <ScanRow scan={scan} />
            </ListCard>
          </SwipeToDelete>
        )}
      />
      {scanIdToDelete !== null && <DeleteScanDialog scanId={scanIdToDelete} onClose={() => setScanIdToDelete(null)} />}
    </ScreenFrame>
  )
}

export default ScanHistoryScreen
