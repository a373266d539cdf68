import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import { SPACING } from '@/config/theme.config'
import { addCalendarMonths, getMonthStart, type CalendarDate } from '@/domain/dates/calendarDate'
import { listMonthWeeks } from '@/domain/dates/monthGrid'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { formatDateHeading } from '@/lang/formatDeadline'
import { createSwipeGesture, type PageOffset } from '@/utils/createSwipeGesture'
import DayCell from './DayCell'
import { useDeadlines } from './useDeadlines'

interface MonthCardProps {
  monthStart: CalendarDate
  selectedDate: CalendarDate | null
  onChangeMonth: (monthStart: CalendarDate) => void
  /** Called with null when the selected day is pressed again. */
  onSelectDate: (date: CalendarDate | null) => void
}

/** A column does not grow with the text size. */
const MAX_WEEKDAY_FONT_SCALE = 1.1

const MonthCard = ({ monthStart, selectedDate, onChangeMonth, onSelectDate }: MonthCardProps): ReactElement => {
  const locale = useLocale()
  const today = useToday()
  const deadlines = useDeadlines()
  const nextMonthStart = addCalendarMonths(monthStart, 1)
  const monthDeadlines = useMemo(
    () => deadlines.filter(({ dueDate }) => dueDate >= monthStart && dueDate < nextMonthStart),
    [deadlines, monthStart, nextMonthStart],
  )
  const weeks = listMonthWeeks(monthStart)
  const title = formatDateHeading(locale, monthStart, 'LLLL yyyy')

  const changeMonth = (offset: PageOffset): void => onChangeMonth(addCalendarMonths(monthStart, offset))

  const renderDay = (date: CalendarDate): ReactElement => (
    <View key={date} style={styles.column}>
      {getMonthStart(date) === monthStart && (
        <DayCell
          date={date}
          today={today}
          deadlines={monthDeadlines.filter(({ dueDate }) => dueDate === date)}
          isSelected={date === selectedDate}
          onPress={() => onSelectDate(date === selectedDate ? null : date)}
        />
      )}
    </View>
  )

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" aria-live="polite" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={locale.t('deadlines.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          color="primary"
          label={locale.t('deadlines.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
            style={styles.column}
          >
            {formatDateHeading(locale, date, 'EEEEEE')}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={createSwipeGesture(changeMonth)} touchAction="pan-y">
        <View collapsable={false} role="radiogroup" aria-label={title}>
          {weeks.map((week) => (
            <View key={week[0]} style={styles.row}>
              {week.map(renderDay)}
            </View>
          ))}
        </View>
      </GestureDetector>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: SPACING.sm },
  column: { flex: 1 },
})

export default MonthCard
