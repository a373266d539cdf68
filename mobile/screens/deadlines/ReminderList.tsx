import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import { toCalendarDate } from '@/domain/dates/calendarDate'
import type { VehicleDeadline } from '@/domain/deadlines/deadline'
import { listReminders, type Reminder } from '@/domain/deadlines/reminders'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { formatDueDate } from '@/lang/formatDeadline'
import { joinCaption } from '@/lang/locale'
import ReminderWarning from './ReminderWarning'

/** An overdue deadline has no reminders left to show. */
const ReminderList = (entry: VehicleDeadline): ReactElement | null => {
  const locale = useLocale()
  const { t } = locale
  const now = useNow()
  const reminders = listReminders(entry)
  const isPending = ({ fireAt }: Reminder): boolean => new Date(fireAt) > now

  if (entry.deadline.dueDate < toCalendarDate(now)) {
    return null
  }

  const renderRow = (reminder: Reminder): ReactElement => {
    const date = formatDueDate(locale, toCalendarDate(new Date(reminder.fireAt)), toCalendarDate(now))
    const title = t('deadlines.daysBefore', { count: reminder.daysBefore })
    return isPending(reminder) ? (
      <ListRow
        key={reminder.id}
        icon="bell-ring-outline"
        title={title}
        subtitle={t('deadlines.reminderOn', { date })}
      />
    ) : (
      <ListRow
        key={reminder.id}
        icon="bell-check-outline"
        tone="neutral"
        title={title}
        subtitle={joinCaption(date, t('deadlines.reminderPassed'))}
      />
    )
  }

  return (
    <>
      <SectionHeader title={t('deadlines.reminders')} />
      {reminders.some(isPending) && <ReminderWarning />}
      <ListCard>
        {reminders.map(renderRow)}
        {reminders.length === 0 && (
          <ListRow icon="bell-off-outline" tone="neutral" title={t('deadlines.noReminders')} />
        )}
      </ListCard>
    </>
  )
}

export default ReminderList
