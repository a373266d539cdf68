import type { ReactElement } from 'react'
import StatusChip from '@/components/StatusChip'
import { DEADLINE_TONES } from '@/config/deadlineStyles.config'
import { countDaysBetween } from '@/domain/dates/calendarDate'
import { getDeadlineStatus } from '@/domain/deadlines/deadline'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { formatTypeCountdown } from '@/lang/formatDeadline'
import { useOpenDeadlines } from './useDeadlines'

interface DueDeadlineChipProps {
  vehicle: Vehicle
}

/** The earliest deadline of `vehicle`, if it is overdue or due soon. */
const DueDeadlineChip = ({ vehicle }: DueDeadlineChipProps): ReactElement | null => {
  const locale = useLocale()
  const today = useToday()
  const deadline = useOpenDeadlines(vehicle.id).at(0)
  if (!deadline) {
    return null
  }
  const daysLeft = countDaysBetween(today, deadline.dueDate)
  const status = getDeadlineStatus(deadline, daysLeft)
  if (status === 'upcoming') {
    return null
  }
  return <StatusChip tone={DEADLINE_TONES[status]} label={formatTypeCountdown(locale, deadline.type, daysLeft)} />
}

export default DueDeadlineChip
