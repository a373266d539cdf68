import type { QrCard, QrCardDetails } from '@/domain/qrCard/qrCard'
import type { Database } from './Database'

export const listCards = (database: Database): Promise<QrCard[]> => database.selectRows('SELECT * FROM qrCards')

/** Lists the cards of deleted vehicles. */
export const listOrphanedCards = (database: Database): Promise<QrCard[]> =>
  database.selectRows('SELECT * FROM qrCards WHERE vehicleId NOT IN (SELECT id FROM vehicles)')

export const saveCard = (database: Database, { vehicleId, url, status }: QrCardDetails, now: Date): Promise<void> =>
  database.runStatement('REPLACE INTO qrCards (vehicleId, url, status, updatedAt) VALUES (?, ?, ?, ?)', [
    vehicleId,
    url,
    status,
    now.toISOString(),
  ])

export const deleteCard = (database: Database, vehicleId: string): Promise<void> =>
  database.runStatement('DELETE FROM qrCards WHERE vehicleId = ?', [vehicleId])
