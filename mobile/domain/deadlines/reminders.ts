import { addDays } from 'date-fns/addDays'
import { addCalendarDays, toCalendarDate, toLocalInstant, type CalendarDate } from '../dates/calendarDate'
import type { Vehicle } from '../vehicle/vehicle'
import { joinVehicles, REMINDER_OFFSETS, type Deadline, type ReminderOffset, type VehicleDeadline } from './deadline'

export const REMINDER_HOUR = 10

export interface Reminder extends VehicleDeadline {
  /** Stays the same until the due date changes. */
  id: string
  daysBefore: ReminderOffset
  /** ISO 8601 instant of 10:00 in the phone's current time zone. */
  fireAt: string
}

export const getReminderTime = (dueDate: CalendarDate, daysBefore: ReminderOffset): Date =>
  addDays(toLocalInstant(dueDate, REMINDER_HOUR), -daysBefore)

export const createReminder = ({ deadline, vehicle }: VehicleDeadline, daysBefore: ReminderOffset): Reminder => ({
  id: `reminder_${deadline.id}_${deadline.dueDate}_${daysBefore}`,
  daysBefore,
  fireAt: getReminderTime(deadline.dueDate, daysBefore).toISOString(),
  deadline,
  vehicle,
})

/** Lists past and future reminders, earliest first. A done deadline has none, and none precedes `dueDateSetOn`. */
export const listReminders = (entry: VehicleDeadline): Reminder[] => {
  const { isDone, reminderDays, dueDateSetOn } = entry.deadline
  const earliestInstant = toLocalInstant(dueDateSetOn).toISOString()
  return REMINDER_OFFSETS.filter((daysBefore) => !isDone && reminderDays.includes(daysBefore))
    .map((daysBefore) => createReminder(entry, daysBefore))
    .filter(({ fireAt }) => fireAt >= earliestInstant)
}

/** Lists the reminders of open deadlines whose time has come, whether or not the system showed them. */
export const listDueReminders = (deadlines: Deadline[], vehicles: Vehicle[], now: Date): Reminder[] => {
  const lastDueDate = addCalendarDays(toCalendarDate(now), Math.max(...REMINDER_OFFSETS))
  const nearDeadlines = deadlines.filter(({ isDone, dueDate }) => !isDone && dueDate <= lastDueDate)
  const nowInstant = now.toISOString()
  return joinVehicles(nearDeadlines, vehicles)
    .flatMap(listReminders)
    .filter(({ fireAt }) => fireAt <= nowInstant)
}
