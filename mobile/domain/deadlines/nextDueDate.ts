import { addCalendarMonths, getCalendarMonth, getCalendarYear, type CalendarDate } from '../dates/calendarDate'
import type { VehicleDeadline } from './deadline'

const FIRST_INSPECTION_AGE = 4
const YEARLY_INSPECTION_AGE = 8
const OIL_INTERVAL_MONTHS = 6
const FEBRUARY = 2
const OCTOBER = 10

/** Georgia inspects no car under 4 years of age, every two years from 4 to 8, and yearly after that. */
const getInspectionIntervalYears = (ageYears: number): number => {
  if (ageYears < FIRST_INSPECTION_AGE) {
    return FIRST_INSPECTION_AGE - ageYears
  }
  return ageYears < YEARLY_INSPECTION_AGE ? 2 : 1
}

/** Advances `dueDate` by whole intervals, at least once, until it is after `today`. */
const getNextAnniversary = (
  dueDate: CalendarDate,
  today: CalendarDate,
  getIntervalYears: (dueYear: number) => number,
): CalendarDate => {
  const nextDate = addCalendarMonths(dueDate, 12 * getIntervalYears(getCalendarYear(dueDate)))
  return nextDate > today ? nextDate : getNextAnniversary(nextDate, today, getIntervalYears)
}

/** Winter tyres are required from 1 December to 1 March. A change from October to January fits them. */
const getNextTyreChange = (changeDate: CalendarDate): CalendarDate => {
  const year = getCalendarYear(changeDate)
  const month = getCalendarMonth(changeDate)
  if (month < FEBRUARY) {
    return `${year}-03-01`
  }
  return month < OCTOBER ? `${year}-12-01` : `${year + 1}-03-01`
}

/** The date to propose after a deadline is done. Null for a gas cylinder, whose certificate states the date. */
export const proposeNextDueDate = (
  { deadline, vehicle }: VehicleDeadline,
  today: CalendarDate,
): CalendarDate | null => {
  switch (deadline.type) {
    case 'inspection':
      return getNextAnniversary(deadline.dueDate, today, (dueYear) =>
        getInspectionIntervalYears(dueYear - vehicle.year),
      )
    case 'insurance':
      return getNextAnniversary(deadline.dueDate, today, () => 1)
    case 'oil':
      return addCalendarMonths(today, OIL_INTERVAL_MONTHS)
    case 'tyres':
      return getNextTyreChange(deadline.dueDate > today ? deadline.dueDate : today)
    case 'gas_cylinder':
      return null
  }
}
