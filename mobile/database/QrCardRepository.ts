import { z } from 'zod'
import { QR_CARD_STATUSES, type QrCard, type QrCardDetails } from '@/domain/qrCard/qrCard'
import { instantSchema } from './columnSchemas'
import type { Database } from './Database'

const rowSchema = z.object({
  vehicleId: z.string(),
  url: z.string(),
  status: z.enum(QR_CARD_STATUSES),
  updatedAt: instantSchema,
})

export const listCards = (database: Database): Promise<QrCard[]> =>
  database.selectRows(rowSchema, 'SELECT * FROM qrCards')

/** Lists the cards of deleted vehicles. */
export const listOrphanedCards = (database: Database): Promise<QrCard[]> =>
  database.selectRows(rowSchema, 'SELECT * FROM qrCards WHERE vehicleId NOT IN (SELECT id FROM vehicles)')

export const saveCard = (database: Database, { vehicleId, url, status }: QrCardDetails, now: Date): Promise<void> =>
  database.runStatement('INSERT OR REPLACE INTO qrCards (vehicleId, url, status, updatedAt) VALUES (?, ?, ?, ?)', [
    vehicleId,
    url,
    status,
    now.toISOString(),
  ])

export const deleteCard = (database: Database, vehicleId: string): Promise<void> =>
  database.runStatement('DELETE FROM qrCards WHERE vehicleId = ?', [vehicleId])
