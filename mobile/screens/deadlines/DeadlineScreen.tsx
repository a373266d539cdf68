import type { ReactElement } from 'react'
import ScrollScreen from '@/components/layout/ScrollScreen'
import StateCard from '@/components/states/StateCard'
import { useLocale } from '@/hooks/useLocale'
import { useVehicle } from '@/hooks/useVehicles'
import type { ScreenProps } from '@/navigation/routeTypes'
import DeadlineDetail from './DeadlineDetail'
import { useDeadlines } from './useDeadlines'

/** A notification or a widget can link to a deadline that has since been deleted. */
const DeadlineScreen = ({ navigation, route }: ScreenProps<'Deadline'>): ReactElement => {
  const { t } = useLocale()
  const deadline = useDeadlines().find(({ id }) => id === route.params.deadlineId)
  const vehicle = useVehicle(deadline?.vehicleId)

  if (deadline && vehicle) {
    return <DeadlineDetail key={deadline.id} deadline={deadline} vehicle={vehicle} />
  }
  return (
    <ScrollScreen title={t('deadlines.deadline')}>
      <StateCard
        icon="calendar-remove-outline"
        title={t('deadlines.missingTitle')}
        message={t('deadlines.missingMessage')}
        action={{ label: t('deadlines.openCalendar'), onPress: () => navigation.popTo('Tabs', { screen: 'Calendar' }) }}
      />
    </ScrollScreen>
  )
}

export default DeadlineScreen
