import { getMonthStart, type CalendarDate } from '../dates/calendarDate'
import type { VehicleDeadline } from './deadline'

export interface AgendaItem extends VehicleDeadline {
  /** `overdue`, or the first day of a month, on the first item of that section. Null on the others. */
  section: 'overdue' | CalendarDate | null
}

/**
 * Lists the overdue deadlines, unless `monthStart` is in the future, and then those from `monthStart` on, by month.
 * `entries` is in ascending order of due date.
 */
export const listAgenda = (entries: VehicleDeadline[], monthStart: CalendarDate, today: CalendarDate): AgendaItem[] => {
  const overdueItems: AgendaItem[] = []
  const monthItems: AgendaItem[] = []
  let previousMonthStart: CalendarDate | null = null
  for (const { deadline, vehicle } of entries) {
    if (!deadline.isDone && deadline.dueDate < today) {
      overdueItems.push({ deadline, vehicle, section: overdueItems.length === 0 ? 'overdue' : null })
    } else if (deadline.dueDate >= monthStart) {
      const dueMonthStart = getMonthStart(deadline.dueDate)
      monthItems.push({ deadline, vehicle, section: dueMonthStart === previousMonthStart ? null : dueMonthStart })
      previousMonthStart = dueMonthStart
    }
  }
  return monthStart > today ? monthItems : overdueItems.concat(monthItems)
}

export const listDayAgenda = (entries: VehicleDeadline[], date: CalendarDate): AgendaItem[] =>
  entries.filter(({ deadline }) => deadline.dueDate === date).map((entry) => ({ ...entry, section: null }))
