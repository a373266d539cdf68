import type { SavedEstimate } from '@/domain/customs/estimateCustoms'
import type { Database } from './Database'

const COLUMNS: (keyof SavedEstimate)[] = [
  'id',
  'vehicleId',
  'year',
  'engineCc',
  'fuel',
  'steeringSide',
  'importDate',
  'exciseTetri',
  'dutyTetri',
  'feesTetri',
  'totalTetri',
  'rateTableVersion',
  'savedAt',
]

export const listEstimates = (database: Database): Promise<SavedEstimate[]> =>
  database.selectRows('SELECT * FROM customsEstimates ORDER BY rowid DESC')

export const insertEstimate = (database: Database, estimate: SavedEstimate): Promise<void> =>
  database.runStatement(
    `INSERT INTO customsEstimates (${COLUMNS.join(', ')}) VALUES (${COLUMNS.map(() => '?').join(', ')})`,
    COLUMNS.map((column) => estimate[column]),
  )

export const deleteEstimate = (database: Database, id: string): Promise<void> =>
  database.runStatement('DELETE FROM customsEstimates WHERE id = ?', [id])
