import type { Place } from '@/domain/destinations/place'
import type { LatLon } from '@/domain/geo/LatLon'
import type { Database } from './Database'

type PlaceRow = Omit<Place, 'coordinate'> & LatLon

/** Lists home, work, and then the custom places from the oldest. */
export const listPlaces = async (database: Database): Promise<Place[]> => {
  const rows = await database.selectRows<PlaceRow>(
    "SELECT * FROM places ORDER BY kind = 'home' DESC, kind = 'work' DESC, rowid",
  )
  return rows.map(({ lat, lon, ...columns }) => ({ ...columns, coordinate: { lat, lon } }))
}

/** Rejects a second home or work place. */
export const upsertPlace = (database: Database, { id, kind, label, detail, coordinate }: Place): Promise<void> =>
  database.runStatement(
    `INSERT INTO places (id, kind, label, detail, lat, lon) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET (kind, label, detail, lat, lon) =
       (excluded.kind, excluded.label, excluded.detail, excluded.lat, excluded.lon)`,
    [id, kind, label, detail, coordinate.lat, coordinate.lon],
  )

export const deletePlace = (database: Database, id: string): Promise<void> =>
  database.runStatement('DELETE FROM places WHERE id = ?', [id])
