import type { ReactElement } from 'react'
import { useAddVehicle } from '@/hooks/useAddVehicle'
import { useLocale } from '@/hooks/useLocale'
import VehicleArtwork from '../vehicleArtwork/VehicleArtwork'
import StateCard from './StateCard'

const EmptyGarageCard = (): ReactElement => {
  const { t } = useLocale()
  const addVehicle = useAddVehicle()
  return (
    <StateCard
      artwork={<VehicleArtwork bodyType="sedan" paint="orange" width={240} />}
      title={t('garage.emptyTitle')}
      message={t('garage.emptyMessage')}
      action={{ label: t('garage.addVehicle'), icon: 'plus', onPress: addVehicle }}
    />
  )
}

export default EmptyGarageCard
