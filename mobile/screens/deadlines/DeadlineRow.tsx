import type { ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import { DEADLINE_ICONS } from '@/config/deadlineStyles.config'
import type { Deadline } from '@/domain/deadlines/deadline'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { formatDueDate } from '@/lang/formatDeadline'
import { formatVehicleLabel } from '@/lang/formatVehicle'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useCountdown } from './useCountdown'

interface DeadlineRowProps {
  deadline: Deadline
  /** Named in the row, in a list that spans vehicles. */
  vehicle?: Vehicle
}

const DeadlineRow = ({ deadline, vehicle }: DeadlineRowProps): ReactElement => {
  const locale = useLocale()
  const navigation = useAppNavigation()
  const dueDateText = formatDueDate(locale, deadline.dueDate, useToday())
  const countdown = useCountdown(deadline)
  return (
    <ListRow
      icon={DEADLINE_ICONS[deadline.type]}
      tone={countdown.tone}
      title={locale.t(`deadlines.${deadline.type}`)}
      subtitle={vehicle ? `${dueDateText}\n${formatVehicleLabel(vehicle)}` : dueDateText}
      status={countdown}
      trailing={false}
      onPress={() => navigation.navigate('Deadline', { deadlineId: deadline.id })}
    />
  )
}

export default DeadlineRow
