import { z } from 'zod'
import type { SqlValue } from '@/adapters/sqlite/SqlConnection'
import {
  BODY_TYPES,
  FUELS,
  MILEAGE_UNITS,
  STEERING_SIDES,
  type Vehicle,
  type VehicleDetails,
} from '@/domain/vehicle/vehicle'
import { flagSchema, instantSchema } from './columnSchemas'
import type { Database } from './Database'

const detailsSchema = z.object({
  vin: z.string().nullable(),
  frameNo: z.string().nullable(),
  make: z.string(),
  model: z.string(),
  year: z.number(),
  engineCc: z.number(),
  fuel: z.enum(FUELS),
  mileage: z.number().nullable(),
  mileageUnit: z.enum(MILEAGE_UNITS),
  steeringSide: z.enum(STEERING_SIDES),
  bodyType: z.enum(BODY_TYPES),
})

const rowSchema = detailsSchema.extend({ id: z.string(), isPrimary: flagSchema, createdAt: instantSchema })

const DETAIL_COLUMNS = detailsSchema.keyof().options
const COLUMN_LIST = DETAIL_COLUMNS.join(', ')
const PLACEHOLDER_LIST = DETAIL_COLUMNS.map(() => '?').join(', ')

const toParameters = (details: VehicleDetails): SqlValue[] => DETAIL_COLUMNS.map((column) => details[column])

/** Lists the primary vehicle first, then the newest. */
export const listVehicles = (database: Database): Promise<Vehicle[]> =>
  database.selectRows(rowSchema, 'SELECT * FROM vehicles ORDER BY isPrimary DESC, rowid DESC')

/** The first vehicle of a garage becomes the primary one. */
export const insertVehicle = (
  database: Database,
  id: string,
  details: VehicleDetails,
  createdAt: Date,
): Promise<void> =>
  database.runStatement(
    `INSERT INTO vehicles (id, createdAt, isPrimary, ${COLUMN_LIST})
     VALUES (?, ?, NOT EXISTS (SELECT 1 FROM vehicles), ${PLACEHOLDER_LIST})`,
    [id, createdAt.toISOString(), ...toParameters(details)],
  )

export const updateVehicle = (database: Database, id: string, details: VehicleDetails): Promise<void> =>
  database.runStatement(`UPDATE vehicles SET (${COLUMN_LIST}) = (${PLACEHOLDER_LIST}) WHERE id = ?`, [
    ...toParameters(details),
    id,
  ])

export const setPrimaryVehicle = (database: Database, id: string): Promise<void> =>
  database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      'UPDATE vehicles SET isPrimary = 0 WHERE EXISTS (SELECT 1 FROM vehicles WHERE id = ?)',
      [id],
    )
    await transaction.runStatement('UPDATE vehicles SET isPrimary = 1 WHERE id = ?', [id])
  })

/** Deleting the primary vehicle promotes the oldest remaining one. */
export const deleteVehicle = (database: Database, id: string): Promise<void> =>
  database.runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM vehicles WHERE id = ?', [id])
    await transaction.runStatement(
      'UPDATE vehicles SET isPrimary = 1 WHERE id = (SELECT id FROM vehicles ORDER BY isPrimary DESC, rowid LIMIT 1)',
    )
  })
