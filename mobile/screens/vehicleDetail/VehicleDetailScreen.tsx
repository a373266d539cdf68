import { useState, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import IconButton from '@/components/IconButton'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import { getVehicleAccess } from '@/domain/entitlement/access'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useAccess } from '@/hooks/useAccess'
import { useLocale } from '@/hooks/useLocale'
import { useVehicle } from '@/hooks/useVehicles'
import type { ScreenProps } from '@/navigation/routeTypes'
import VehicleDeadlinesSection from '../deadlines/VehicleDeadlinesSection'
import DeleteVehicleDialog from '../garage/DeleteVehicleDialog'
import MakePrimaryCard from './MakePrimaryCard'
import MissingVehicleScreen from './MissingVehicleScreen'
import RecordsSection from './RecordsSection'
import ValueSection from './ValueSection'
import VehicleDetailsSection from './VehicleDetailsSection'

const VehicleDetailScreen = ({ navigation, route }: ScreenProps<'VehicleDetail'>): ReactElement => {
  const { t } = useLocale()
  const { accessContext, runWithAccess } = useAccess()
  const vehicle = useVehicle(route.params.vehicleId)
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  if (!vehicle) {
    return <MissingVehicleScreen />
  }

  const access = getVehicleAccess(accessContext, vehicle)
  const editVehicle = (): void =>
    runWithAccess('extraVehicles', () => navigation.navigate('VehicleForm', { vehicleId: vehicle.id }), access)

  return (
    <ScrollScreen
      title={getVehicleName(vehicle)}
      actions={<IconButton icon="pencil-outline" label={t('common.edit')} color="onAppBar" onPress={editVehicle} />}
    >
      {access === 'readOnly' && <ReadOnlyBanner feature="extraVehicles" />}
      <ValueSection vehicle={vehicle} />
      {access === 'readOnly' && <MakePrimaryCard vehicleId={vehicle.id} />}
      <VehicleDeadlinesSection vehicle={vehicle} />
      <RecordsSection vehicle={vehicle} />
      <VehicleDetailsSection vehicle={vehicle} />
      {access === 'full' && !vehicle.isPrimary && <MakePrimaryCard vehicleId={vehicle.id} />}
      <ActionButton
        variant="dangerOutlined"
        icon="trash-can-outline"
        label={t('garage.deleteVehicle')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <DeleteVehicleDialog
          vehicle={vehicle}
          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </ScrollScreen>
  )
}

export default VehicleDetailScreen
