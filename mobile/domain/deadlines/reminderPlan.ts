import { addCalendarDays, toCalendarDate } from '../dates/calendarDate'
import type { Vehicle } from '../vehicle/vehicle'
import { joinVehicles, REMINDER_OFFSETS, type Deadline } from './deadline'
import { createReminder, REMINDER_HOUR, type Reminder } from './reminders'

/** iOS keeps at most 64 pending notifications of an app, and not always the soonest. */
export const MAX_SCHEDULED_COUNT = 64

export interface ReminderPlan {
  /** The soonest future reminders, earliest first. */
  upcomingReminders: Reminder[]
  /** Today's reminders whose time has passed. The system can still deliver one late, so it must not be cancelled. */
  lateIds: string[]
}

/** `deadlines` is in ascending order of due date, so the soonest reminders are among the first 64 of each offset. */
export const planReminders = (deadlines: Deadline[], vehicles: Vehicle[], now: Date): ReminderPlan => {
  const today = toCalendarDate(now)
  const isPastReminderHour = now.getHours() >= REMINDER_HOUR
  const entries = joinVehicles(deadlines, vehicles)
  const lateIds: string[] = []

  const candidates = REMINDER_OFFSETS.flatMap((daysBefore) => {
    const dueDateRemindedToday = addCalendarDays(today, daysBefore)
    const reminders: Reminder[] = []
    for (const entry of entries) {
      const { isDone, dueDate, reminderDays } = entry.deadline
      if (isDone || dueDate < dueDateRemindedToday || !reminderDays.includes(daysBefore)) {
        continue
      }
      if (isPastReminderHour && dueDate === dueDateRemindedToday) {
        lateIds.push(createReminder(entry, daysBefore).id)
      } else if (reminders.length < MAX_SCHEDULED_COUNT) {
        reminders.push(createReminder(entry, daysBefore))
      } else {
        break
      }
    }
    return reminders
  })

  candidates.sort(
    (left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt) || left.daysBefore - right.daysBefore,
  )
  return { upcomingReminders: candidates.slice(0, MAX_SCHEDULED_COUNT), lateIds }
}
