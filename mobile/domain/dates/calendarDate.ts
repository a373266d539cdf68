import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'

/** A day without a time or a time zone, as `2027-01-15`. Comparing two as strings compares them in time. */
export type CalendarDate = string

/** The day of `instant` in the phone's time zone. */
export const toCalendarDate = (instant: Date): CalendarDate => formatISO(instant, { representation: 'date' })

export const getCalendarYear = (date: CalendarDate): number => Number(date.slice(0, 4))

/** From 1 for January to 12. */
export const getCalendarMonth = (date: CalendarDate): number => Number(date.slice(5, 7))

export const getDayOfMonth = (date: CalendarDate): number => Number(date.slice(8))

/** The instant at which the phone's clock shows `hour` on `date`. */
export const toLocalInstant = (date: CalendarDate, hour = 0): Date =>
  new Date(getCalendarYear(date), getCalendarMonth(date) - 1, getDayOfMonth(date), hour)

export const addCalendarDays = (date: CalendarDate, dayCount: number): CalendarDate =>
  toCalendarDate(addDays(toLocalInstant(date), dayCount))

/** A day that the resulting month lacks becomes that month's last day. */
export const addCalendarMonths = (date: CalendarDate, monthCount: number): CalendarDate =>
  toCalendarDate(addMonths(toLocalInstant(date), monthCount))

/** Negative when `endDate` is before `startDate`. */
export const countDaysBetween = (startDate: CalendarDate, endDate: CalendarDate): number =>
  differenceInCalendarDays(toLocalInstant(endDate), toLocalInstant(startDate))

export const getMonthStart = (date: CalendarDate): CalendarDate => `${date.slice(0, 8)}01`
