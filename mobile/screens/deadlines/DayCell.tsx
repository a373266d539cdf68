import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Touchable from '@/components/Touchable'
import { DEADLINE_TONES } from '@/config/deadlineStyles.config'
import { RADIUS, TOUCH_TARGET, type ColorName } from '@/config/theme.config'
import { countDaysBetween, getDayOfMonth, type CalendarDate } from '@/domain/dates/calendarDate'
import { getDeadlineStatus, type Deadline } from '@/domain/deadlines/deadline'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { joinCaption } from '@/lang/locale'

interface DayCellProps {
  date: CalendarDate
  today: CalendarDate
  /** Those due on `date`. */
  deadlines: Deadline[]
  isSelected: boolean
  onPress: () => void
}

const MAX_DOT_COUNT = 3

const getCellColors = ({
  date,
  today,
  deadlines,
  isSelected,
}: DayCellProps): { fill: ColorName; content: ColorName } => {
  if (isSelected) {
    return { fill: 'primary', content: 'onPrimary' }
  }
  const deadline = deadlines.find(({ isDone }) => !isDone) ?? deadlines.at(0)
  if (!deadline) {
    return { fill: 'surface', content: date < today ? 'textSecondary' : 'text' }
  }
  const tone = DEADLINE_TONES[getDeadlineStatus(deadline, countDaysBetween(today, date))]
  return { fill: `${tone}Tint`, content: tone }
}

const DayCell = (props: DayCellProps): ReactElement => {
  const { date, today, deadlines, isSelected, onPress } = props
  const colors = useColors()
  const { t, formatDate } = useLocale()
  const { fill, content } = getCellColors(props)
  const isToday = date === today
  const hasDeadlines = deadlines.length > 0

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinCaption(
        formatDate(date, 'd MMMM'),
        isToday && t('common.today'),
        hasDeadlines && t('deadlines.deadlineCount', { count: deadlines.length }),
      )}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.day, { backgroundColor: colors[fill], borderColor: colors[isToday ? 'primary' : fill] }]}>
        <AppText variant={isToday || hasDeadlines ? 'bodyStrong' : 'body'} color={content} maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(date)}
        </AppText>
        <View style={styles.dots}>
          {deadlines.slice(0, MAX_DOT_COUNT).map(({ id }) => (
            <View key={id} style={[styles.dot, { backgroundColor: colors[content] }]} />
          ))}
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  cell: { height: TOUCH_TARGET, padding: 2 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control, borderWidth: 1.5 },
  dots: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: 2 },
})

export default DayCell
