import type { ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import { DEADLINE_ICONS } from '@/config/deadlineStyles.config'
import type { Deadline } from '@/domain/deadlines/deadline'
import { getVehicleName, type Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { useVehicles } from '@/hooks/useVehicles'
import { formatDueDate } from '@/lang/formatDeadline'
import { formatVehicleLabel } from '@/lang/formatVehicle'
import { joinCaption } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useCountdown } from './useCountdown'

interface DeadlineRowProps {
  deadline: Deadline
  /** Named in the row, in a list that spans vehicles. */
  vehicle?: Vehicle
}

/** Only a vehicle that shares its name with another needs a second line, with its year and serial number. */
const formatSubtitle = (dueDateText: string, vehicle: Vehicle, vehicles: Vehicle[]): string => {
  const name = getVehicleName(vehicle)
  const isAmbiguous = vehicles.some((other) => other.id !== vehicle.id && getVehicleName(other) === name)
  return isAmbiguous ? `${dueDateText}\n${formatVehicleLabel(vehicle)}` : joinCaption(dueDateText, name)
}

const DeadlineRow = ({ deadline, vehicle }: DeadlineRowProps): ReactElement => {
  const locale = useLocale()
  const navigation = useAppNavigation()
  const dueDateText = formatDueDate(locale, deadline.dueDate, useToday())
  const vehicles = useVehicles()
  const countdown = useCountdown(deadline)
  return (
    <ListRow
      icon={DEADLINE_ICONS[deadline.type]}
      tone={countdown.tone}
      title={locale.t(`deadlines.${deadline.type}`)}
      subtitle={vehicle ? formatSubtitle(dueDateText, vehicle, vehicles) : dueDateText}
      status={countdown}
      trailing={false}
      onPress={() => navigation.navigate('Deadline', { deadlineId: deadline.id })}
    />
  )
}

export default DeadlineRow
