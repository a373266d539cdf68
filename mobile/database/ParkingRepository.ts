import { z } from 'zod'
import type { ParkingSpot } from '@/domain/parking/parkingSpot'
import { instantSchema } from './columnSchemas'
import type { Database } from './Database'

const rowSchema = z
  .object({
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    accuracyM: z.number().nullable(),
    note: z.string(),
    savedAt: instantSchema,
  })
  .transform(({ lat, lon, accuracyM, ...columns }) => ({
    ...columns,
    position: lat === null || lon === null || accuracyM === null ? null : { location: { lat, lon }, accuracyM },
  }))

export const findParkingSpot = async (database: Database): Promise<ParkingSpot | null> =>
  (await database.selectRows(rowSchema, 'SELECT * FROM parkingSpot')).at(0) ?? null

export const saveParkingSpot = (database: Database, { position, note, savedAt }: ParkingSpot): Promise<void> =>
  database.runStatement(
    'INSERT OR REPLACE INTO parkingSpot (id, lat, lon, accuracyM, note, savedAt) VALUES (1, ?, ?, ?, ?, ?)',
    [position?.location.lat ?? null, position?.location.lon ?? null, position?.accuracyM ?? null, note, savedAt],
  )

export const setParkingNote = (database: Database, note: string): Promise<void> =>
  database.runStatement('UPDATE parkingSpot SET note = ?', [note])

export const deleteParkingSpot = (database: Database): Promise<void> => database.runStatement('DELETE FROM parkingSpot')
