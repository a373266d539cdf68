import type { VehicleDocument } from '@/domain/documents/document'
import type { Database } from './Database'

/** Lists the oldest first. */
export const listDocuments = (database: Database): Promise<VehicleDocument[]> =>
  database.selectRows('SELECT * FROM documents ORDER BY rowid')

/** Inserts the document, or updates the type and the photo of the one with its `id`. */
export const saveDocument = (
  database: Database,
  { id, vehicleId, type, photoPath, createdAt }: VehicleDocument,
): Promise<void> =>
  database.runStatement(
    `INSERT INTO documents (id, vehicleId, type, photoPath, createdAt) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET type = excluded.type, photoPath = excluded.photoPath`,
    [id, vehicleId, type, photoPath, createdAt],
  )

export const deleteDocument = (database: Database, id: string): Promise<void> =>
  database.runStatement('DELETE FROM documents WHERE id = ?', [id])
