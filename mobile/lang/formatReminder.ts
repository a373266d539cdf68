import type { Reminder } from '@/domain/deadlines/reminders'
import { createAppLink } from '@/domain/links/appLinks'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { formatTypeCountdown } from './formatDeadline'
import { joinCaption, type Locale } from './locale'

interface ReminderMessage {
  id: string
  /** ISO 8601 instant. */
  fireAt: string
  title: string
  body: string
  /** Opens the deadline. */
  url: string
}

/** "Inspection in 7 days", above "Toyota Prius · 15 January" and the deadline's note. */
export const formatReminder = (
  locale: Locale,
  { id, fireAt, daysBefore, deadline, vehicle }: Reminder,
): ReminderMessage => ({
  id,
  fireAt,
  title: formatTypeCountdown(locale, deadline.type, daysBefore),
  body: joinCaption(getVehicleName(vehicle), locale.formatDate(deadline.dueDate, 'd MMMM'), deadline.note),
  url: createAppLink(`deadline/${deadline.id}`),
})
