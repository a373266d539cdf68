import { z } from 'zod'
import { DOCUMENT_TYPES, type DocumentType, type VehicleDocument } from '@/domain/documents/document'
import { instantSchema } from './columnSchemas'
import type { Database } from './Database'

const rowSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  photoPath: z.string(),
  createdAt: instantSchema,
})

const photoPathRowSchema = rowSchema.pick({ photoPath: true }).transform(({ photoPath }) => photoPath)

/** Lists the oldest first. */
export const listDocuments = (database: Database): Promise<VehicleDocument[]> =>
  database.selectRows(rowSchema, 'SELECT * FROM documents ORDER BY rowid')

/** Includes the photo of a damaged row that `listDocuments` omits. */
export const listPhotoPaths = (database: Database): Promise<string[]> =>
  database.selectRows(photoPathRowSchema, 'SELECT photoPath FROM documents')

export const insertDocument = (
  database: Database,
  { id, vehicleId, type, photoPath, createdAt }: VehicleDocument,
): Promise<void> =>
  database.runStatement('INSERT INTO documents (id, vehicleId, type, photoPath, createdAt) VALUES (?, ?, ?, ?, ?)', [
    id,
    vehicleId,
    type,
    photoPath,
    createdAt,
  ])

export const setDocumentType = (database: Database, id: string, type: DocumentType): Promise<void> =>
  database.runStatement('UPDATE documents SET type = ? WHERE id = ?', [type, id])

export const setPhotoPath = (database: Database, id: string, photoPath: string): Promise<void> =>
  database.runStatement('UPDATE documents SET photoPath = ? WHERE id = ?', [photoPath, id])

export const deleteDocument = (database: Database, id: string): Promise<void> =>
  database.runStatement('DELETE FROM documents WHERE id = ?', [id])
