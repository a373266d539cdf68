import { z } from 'zod'
import type { CalendarDate } from '../dates/calendarDate'
import { DEADLINE_TYPES, REMINDER_OFFSETS, type Deadline, type DeadlineDetails } from './deadline'

export const MAX_NOTE_LENGTH = 200

export type DeadlineFormValues = Omit<DeadlineDetails, 'dueDate'> & { dueDate: CalendarDate | null }

/** Rejects a copy of an open deadline among `otherDeadlines`, which would double its reminders, with code `custom`. */
export const createDeadlineFormSchema = (otherDeadlines: Deadline[]): z.ZodType<DeadlineDetails, DeadlineFormValues> =>
  z
    .object({
      vehicleId: z.string(),
      type: z.enum(DEADLINE_TYPES),
      dueDate: z.string().nullable().pipe(z.iso.date()),
      reminderDays: z.array(z.literal(REMINDER_OFFSETS)),
      note: z.string().trim().max(MAX_NOTE_LENGTH),
    })
    .refine(
      ({ vehicleId, type, dueDate }) =>
        !otherDeadlines.some(
          (other) => !other.isDone && other.vehicleId === vehicleId && other.type === type && other.dueDate === dueDate,
        ),
      { path: ['dueDate'] },
    )
