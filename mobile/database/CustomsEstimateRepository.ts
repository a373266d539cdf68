import { z } from 'zod'
import type { SavedEstimate } from '@/domain/customs/estimateCustoms'
import { FUELS, STEERING_SIDES } from '@/domain/vehicle/vehicle'
import { calendarDateSchema, instantSchema } from './columnSchemas'
import type { Database } from './Database'

const rowSchema = z.object({
  id: z.string(),
  vehicleId: z.string().nullable(),
  year: z.number(),
  engineCc: z.number(),
  fuel: z.enum(FUELS),
  steeringSide: z.enum(STEERING_SIDES),
  importDate: calendarDateSchema,
  exciseTetri: z.number(),
  dutyTetri: z.number(),
  feesTetri: z.number(),
  totalTetri: z.number(),
  rateTableVersion: z.string(),
  savedAt: instantSchema,
})

const CONTENT_COLUMNS = rowSchema.omit({ id: true, savedAt: true }).keyof().options
const COLUMN_LIST = CONTENT_COLUMNS.join(', ')
const PLACEHOLDER_LIST = CONTENT_COLUMNS.map(() => '?').join(', ')

export const listEstimates = (database: Database): Promise<SavedEstimate[]> =>
  database.selectRows(rowSchema, 'SELECT * FROM customsEstimates ORDER BY rowid DESC')

/** Stores nothing when an estimate that differs only in `id` and `savedAt` is stored. */
export const insertEstimate = (database: Database, estimate: SavedEstimate): Promise<void> => {
  const values = CONTENT_COLUMNS.map((column) => estimate[column])
  return database.runStatement(
    `INSERT INTO customsEstimates (id, savedAt, ${COLUMN_LIST}) SELECT ?, ?, ${PLACEHOLDER_LIST}
     WHERE NOT EXISTS (SELECT 1 FROM customsEstimates WHERE (${COLUMN_LIST}) IS (${PLACEHOLDER_LIST}))`,
    [estimate.id, estimate.savedAt, ...values, ...values],
  )
}

export const deleteEstimate = (database: Database, id: string): Promise<void> =>
  database.runStatement('DELETE FROM customsEstimates WHERE id = ?', [id])
