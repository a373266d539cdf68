import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import ChoiceChip from '@/components/ChoiceChip'
import SectionHeader from '@/components/SectionHeader'
import { SPACING } from '@/config/theme.config'
import { toCalendarDate, type CalendarDate } from '@/domain/dates/calendarDate'
import { REMINDER_OFFSETS, type ReminderOffset } from '@/domain/deadlines/deadline'
import { getReminderTime } from '@/domain/deadlines/reminders'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { formatDueDate } from '@/lang/formatDeadline'
import type { Locale } from '@/lang/locale'
import ReminderWarning from './ReminderWarning'

interface ReminderChipsProps {
  dueDate: CalendarDate | null
  /** In the order of `REMINDER_OFFSETS`. */
  value: ReminderOffset[]
  onChange: (reminderDays: ReminderOffset[]) => void
}

const describeOutcome = (
  locale: Locale,
  dueDate: CalendarDate | null,
  offsets: ReminderOffset[],
  now: Date,
): string => {
  const today = toCalendarDate(now)
  if (dueDate && dueDate < today) {
    return locale.t('deadlines.datePassed')
  }
  if (offsets.length === 0) {
    return locale.t('deadlines.noReminders')
  }
  if (!dueDate) {
    return locale.t('deadlines.reminderTime')
  }
  const nextTime = offsets.map((daysBefore) => getReminderTime(dueDate, daysBefore)).find((time) => time > now)
  return nextTime
    ? locale.t('deadlines.nextReminder', { date: formatDueDate(locale, toCalendarDate(nextTime), today) })
    : locale.t('deadlines.remindersPassed')
}

const ReminderChips = ({ dueDate, value, onChange }: ReminderChipsProps): ReactElement => {
  const locale = useLocale()
  const now = useNow()

  const renderChip = (daysBefore: ReminderOffset): ReactElement => {
    const isSelected = value.includes(daysBefore)
    const toggledValue = REMINDER_OFFSETS.filter((offset) =>
      offset === daysBefore ? !isSelected : value.includes(offset),
    )
    return (
      <ChoiceChip
        key={daysBefore}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={locale.t('deadlines.daysBefore', { count: daysBefore })}
        label={locale.t('deadlines.dayCount', { count: daysBefore })}
        icon={isSelected ? 'check' : 'plus'}
        isSelected={isSelected}
        onPress={() => onChange(toggledValue)}
        style={styles.chip}
      />
    )
  }

  return (
    <>
      <SectionHeader title={locale.t('deadlines.remindBefore')} />
      <View style={styles.group}>{REMINDER_OFFSETS.map(renderChip)}</View>
      <AppText aria-live="polite" variant="caption" color="textSecondary">
        {describeOutcome(locale, dueDate, value, now)}
      </AppText>
      {value.length > 0 && <ReminderWarning isRequestedOnSave />}
    </>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs },
})

export default ReminderChips
