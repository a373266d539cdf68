import { useState, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import SelectField from '@/components/forms/SelectField'
import CardList from '@/components/layout/CardList'
import ScreenFrame from '@/components/layout/ScreenFrame'
import ListCard from '@/components/ListCard'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import StateCard from '@/components/states/StateCard'
import SwipeToDelete from '@/components/SwipeToDelete'
import { useGarageOptions } from '@/hooks/useGarageOptions'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import type { ScreenProps } from '@/navigation/routeTypes'
import { useScans } from '../useScans'
import DeleteScanDialog from './DeleteScanDialog'
import ScanRow from './ScanRow'

const ScanHistoryScreen = ({ navigation, route }: ScreenProps<'ScanHistory'>): ReactElement => {
  const { t } = useLocale()
  const [vehicleId, setVehicleId] = useState(route.params?.vehicleId ?? null)
  const [scanIdToDelete, setScanIdToDelete] = useState<string | null>(null)
  const scans = useScans(vehicleId)
  const { options, isSearchable } = useGarageOptions()
  const { isLocked, onPress } = usePaidFeatureLink('scanner', () => navigation.navigate('ObdConnect', { vehicleId }))
  const scanAction = { label: t('scanner.scanCar'), icon: isLocked ? 'lock' : 'engine', onPress } as const
  const hasScans = scans.length > 0

  const header = (
    <>
      {isLocked && hasScans && <ReadOnlyBanner feature="scanner" />}
      {options.length > 0 && (
        <SelectField
          label={t('vehicle.vehicle')}
          options={[{ value: null, label: t('scanner.allScans') }, ...options]}
          isSearchable={isSearchable}
          value={vehicleId}
          onChange={setVehicleId}
        />
      )}
      {!hasScans && (
        <StateCard
          icon="engine-outline"
          title={t('scanner.noScans')}
          message={t('scanner.noScansMessage')}
          action={scanAction}
        />
      )}
    </>
  )

  return (
    <ScreenFrame title={t('scanner.history')} footer={hasScans && <ActionButton {...scanAction} />}>
      <CardList
        data={scans}
        keyExtractor={({ id }) => id}
        header={header}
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
