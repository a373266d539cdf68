import type { StatusChipProps } from '@/components/StatusChip'
import { DEADLINE_TONES } from '@/config/deadlineStyles.config'
import { countDaysBetween } from '@/domain/dates/calendarDate'
import { getDeadlineStatus, type Deadline } from '@/domain/deadlines/deadline'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { formatCountdown } from '@/lang/formatDeadline'

export const useCountdown = (deadline: Deadline): StatusChipProps => {
  const locale = useLocale()
  const daysLeft = countDaysBetween(useToday(), deadline.dueDate)
  return {
    label: deadline.isDone ? locale.t('deadlines.done') : formatCountdown(locale, daysLeft),
    tone: DEADLINE_TONES[getDeadlineStatus(deadline, daysLeft)],
  }
}
