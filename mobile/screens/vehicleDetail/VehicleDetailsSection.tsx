import type { ReactElement } from 'react'
import DetailRow from '@/components/DetailRow'
import ListCard from '@/components/ListCard'
import SectionHeader from '@/components/SectionHeader'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'

interface VehicleDetailsSectionProps {
  vehicle: Vehicle
}

const VehicleDetailsSection = ({ vehicle }: VehicleDetailsSectionProps): ReactElement => {
  const { t, formatMileage, formatQuantity } = useLocale()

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
        <DetailRow label={t('vehicle.steeringSide')} value={t(`vehicle.${vehicle.steeringSide}Short`)} />
      </ListCard>
    </>
  )
}

export default VehicleDetailsSection
