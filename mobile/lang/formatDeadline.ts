import { getCalendarYear, type CalendarDate } from '@/domain/dates/calendarDate'
import type { DeadlineType } from '@/domain/deadlines/deadline'
import type { Locale } from './locale'

/** "In 7 days", "Tomorrow", "Today" or "3 days overdue". */
export const formatCountdown = ({ t }: Locale, daysLeft: number): string => {
  if (daysLeft === 0 || daysLeft === 1) {
    return t(daysLeft === 0 ? 'deadlines.today' : 'deadlines.tomorrow')
  }
  return t(daysLeft < 0 ? 'deadlines.daysOverdue' : 'deadlines.inDays', { count: Math.abs(daysLeft) })
}

/** "Inspection in 7 days", "Inspection tomorrow", "Inspection today" or "Inspection overdue". */
export const formatTypeCountdown = ({ t }: Locale, type: DeadlineType, daysLeft: number): string => {
  const parameters = { type: t(`deadlines.${type}`), count: daysLeft }
  if (daysLeft === 0 || daysLeft === 1) {
    return t(daysLeft === 0 ? 'deadlines.typeToday' : 'deadlines.typeTomorrow', parameters)
  }
  return t(daysLeft < 0 ? 'deadlines.typeOverdue' : 'deadlines.typeInDays', parameters)
}

/** "15 January", with the year when it is not that of `today`. */
export const formatDueDate = ({ formatDate }: Locale, date: CalendarDate, today: CalendarDate): string =>
  getCalendarYear(date) === getCalendarYear(today) ? formatDate(date, 'd MMMM') : formatDate(date)

/** Formats `date` as the start of a heading. Russian month and day names are lower case; Georgian has no title case. */
export const formatDateHeading = ({ language, formatDate }: Locale, date: CalendarDate, pattern: string): string => {
  const text = formatDate(date, pattern)
  return language === 'ka' ? text : text[0].toUpperCase() + text.slice(1)
}
