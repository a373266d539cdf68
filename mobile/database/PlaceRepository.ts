import { z } from 'zod'
import { PLACE_KINDS, type Place } from '@/domain/destinations/place'
import type { Database } from './Database'

const rowSchema = z
  .object({
    id: z.string(),
    kind: z.enum(PLACE_KINDS),
    label: z.string(),
    detail: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
  })
  .transform(({ lat, lon, ...columns }) => ({ ...columns, coordinate: { lat, lon } }))

/** Lists home, work, and then the custom places from the oldest. */
export const listPlaces = (database: Database): Promise<Place[]> =>
  database.selectRows(rowSchema, "SELECT * FROM places ORDER BY kind = 'home' DESC, kind = 'work' DESC, rowid")

/** Rejects a second home or work place. */
export const savePlace = (database: Database, { id, kind, label, detail, coordinate }: Place): Promise<void> =>
  database.runStatement(
    `INSERT INTO places (id, kind, label, detail, lat, lon) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET (kind, label, detail, lat, lon) =
       (excluded.kind, excluded.label, excluded.detail, excluded.lat, excluded.lon)`,
    [id, kind, label, detail, coordinate.lat, coordinate.lon],
  )

export const deletePlace = (database: Database, id: string): Promise<void> =>
  database.runStatement('DELETE FROM places WHERE id = ?', [id])
