import type { ReactElement } from 'react'
import DetailRow from '@/components/DetailRow'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import { useStores } from '@/context/RuntimeContext'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'

interface VehicleDetailsSectionProps {
  vehicle: Vehicle
}

const VehicleDetailsSection = ({ vehicle }: VehicleDetailsSectionProps): ReactElement => {
  const { t, formatMileage, formatQuantity } = useLocale()
  const { garage } = useStores()
  const [makePrimary] = useAsyncAction(() => garage.getState().setPrimaryVehicle(vehicle.id))

  return (
    <>
      <SectionHeader title={t('garage.details')} />
      <ListCard>
        {vehicle.vin !== null && <DetailRow label={t('vehicle.vin')} value={vehicle.vin} />}
        {vehicle.frameNo !== null && <DetailRow label={t('vehicle.frameNo')} value={vehicle.frameNo} />}
        <DetailRow label={t('vehicle.year')} value={String(vehicle.year)} />
        {vehicle.engineCc > 0 && (
          <DetailRow label={t('vehicle.engine')} value={formatQuantity(vehicle.engineCc, t('common.cc'))} />
        )}
        <DetailRow label={t('vehicle.fuel')} value={t(`vehicle.${vehicle.fuel}`)} />
        {vehicle.mileage !== null && (
          <DetailRow label={t('vehicle.mileage')} value={formatMileage(vehicle.mileage, vehicle.mileageUnit)} />
        )}
        <DetailRow label={t('vehicle.bodyType')} value={t(`vehicle.${vehicle.bodyType}`)} />
        <DetailRow label={t('vehicle.steeringSide')} value={t(`vehicle.${vehicle.steeringSide}`)} />
      </ListCard>
      {!vehicle.isPrimary && (
        <ListCard>
          <ListRow
            icon="star-outline"
            title={t('garage.makePrimary')}
            subtitle={t('garage.makePrimaryHint')}
            onPress={makePrimary}
          />
        </ListCard>
      )}
    </>
  )
}

export default VehicleDetailsSection
