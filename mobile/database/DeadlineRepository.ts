import { z } from 'zod'
import type { CalendarDate } from '@/domain/dates/calendarDate'
import { DEADLINE_TYPES, REMINDER_OFFSETS, type Deadline, type DeadlineDetails } from '@/domain/deadlines/deadline'
import { calendarDateSchema, flagSchema, jsonTextSchema } from './columnSchemas'
import type { Database } from './Database'

const rowSchema = z
  .object({
    id: z.string(),
    vehicleId: z.string(),
    type: z.enum(DEADLINE_TYPES),
    dueDate: calendarDateSchema,
    dueDateSetOn: calendarDateSchema,
    // An extra reminder does less harm than a hidden deadline.
    reminderDaysJson: jsonTextSchema.pipe(z.array(z.literal(REMINDER_OFFSETS))).catch([...REMINDER_OFFSETS]),
    note: z.string(),
    isDone: flagSchema,
  })
  .transform(({ reminderDaysJson, ...columns }) => ({ ...columns, reminderDays: reminderDaysJson }))

/** Lists the earliest due date first. */
export const listDeadlines = (database: Database): Promise<Deadline[]> =>
  database.selectRows(rowSchema, 'SELECT * FROM deadlines ORDER BY dueDate, rowid')

/** Inserts or updates the deadline `id`. An update keeps `dueDateSetOn` unless the due date changes. */
export const saveDeadline = (
  database: Database,
  id: string,
  { vehicleId, type, dueDate, reminderDays, note }: DeadlineDetails,
  today: CalendarDate,
): Promise<void> =>
  database.runStatement(
    `INSERT INTO deadlines (id, vehicleId, type, dueDate, dueDateSetOn, reminderDaysJson, note)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       vehicleId = excluded.vehicleId,
       type = excluded.type,
       dueDate = excluded.dueDate,
       dueDateSetOn = iif(dueDate = excluded.dueDate, dueDateSetOn, excluded.dueDateSetOn),
       reminderDaysJson = excluded.reminderDaysJson,
       note = excluded.note`,
    [id, vehicleId, type, dueDate, today, JSON.stringify(reminderDays), note],
  )

export const setDeadlineDone = (database: Database, id: string, isDone: boolean): Promise<void> =>
  database.runStatement('UPDATE deadlines SET isDone = ? WHERE id = ?', [Number(isDone), id])

export const deleteDeadline = (database: Database, id: string): Promise<void> =>
  database.runStatement('DELETE FROM deadlines WHERE id = ?', [id])
