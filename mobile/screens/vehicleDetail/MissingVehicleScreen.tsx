import type { ReactElement } from 'react'
import ScrollScreen from '@/components/layout/ScrollScreen'
import StateCard from '@/components/states/StateCard'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** Shown for a link to a vehicle that is no longer in the garage. */
const MissingVehicleScreen = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  return (
    <ScrollScreen title={t('vehicle.vehicle')}>
      <StateCard
        icon="car-off"
        title={t('garage.missingTitle')}
        message={t('garage.missingMessage')}
        action={{ label: t('garage.openGarage'), onPress: () => navigation.popTo('Tabs', { screen: 'Garage' }) }}
      />
    </ScrollScreen>
  )
}

export default MissingVehicleScreen
