import type { ParkingSpot } from '@/domain/parking/parkingSpot'
import type { Database } from './Database'

type ParkingRow = Pick<ParkingSpot, 'note' | 'savedAt'> &
  ({ lat: number; lon: number; accuracyM: number } | { lat: null })

export const getParkingSpot = async (database: Database): Promise<ParkingSpot | null> => {
  const [row] = await database.selectRows<ParkingRow>('SELECT * FROM parkingSpot')
  if (!row) {
    return null
  }
  const position = row.lat === null ? null : { location: { lat: row.lat, lon: row.lon }, accuracyM: row.accuracyM }
  return { position, note: row.note, savedAt: row.savedAt }
}

export const saveParkingSpot = (database: Database, { position, note, savedAt }: ParkingSpot): Promise<void> =>
  database.runStatement(
    'INSERT OR REPLACE INTO parkingSpot (id, lat, lon, accuracyM, note, savedAt) VALUES (1, ?, ?, ?, ?, ?)',
    [position?.location.lat ?? null, position?.location.lon ?? null, position?.accuracyM ?? null, note, savedAt],
  )

export const deleteParkingSpot = (database: Database): Promise<void> => database.runStatement('DELETE FROM parkingSpot')
