import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { getISODay } from 'date-fns/getISODay'
import { addCalendarDays, toLocalInstant, type CalendarDate } from './calendarDate'

const WEEK_LENGTH = 7

/** The weeks, from Monday to Sunday, that cover the month of `monthStart`. They include days of adjacent months. */
export const listMonthWeeks = (monthStart: CalendarDate): CalendarDate[][] => {
  const firstDay = toLocalInstant(monthStart)
  const leadingDayCount = getISODay(firstDay) - 1
  const weekCount = Math.ceil((leadingDayCount + getDaysInMonth(firstDay)) / WEEK_LENGTH)
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: WEEK_LENGTH }, (_day, dayIndex) =>
      addCalendarDays(monthStart, weekIndex * WEEK_LENGTH + dayIndex - leadingDayCount),
    ),
  )
}
