import type { CalendarDate } from '@/domain/dates/calendarDate'
import type { Deadline, DeadlineDetails } from '@/domain/deadlines/deadline'
import type { Database } from './Database'

type DeadlineRow = Omit<Deadline, 'reminderDays' | 'isDone'> & { reminderDaysJson: string; isDone: number }

/** Lists the earliest due date first. */
export const listDeadlines = async (database: Database): Promise<Deadline[]> => {
  const rows = await database.selectRows<DeadlineRow>('SELECT * FROM deadlines ORDER BY dueDate, rowid')
  return rows.map((row) => ({
    id: row.id,
    vehicleId: row.vehicleId,
    type: row.type,
    dueDate: row.dueDate,
    dueDateSetOn: row.dueDateSetOn,
    reminderDays: JSON.parse(row.reminderDaysJson),
    note: row.note,
    isDone: row.isDone === 1,
  }))
}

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
