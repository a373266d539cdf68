import { createStore, type StoreApi } from 'zustand'
import * as DocumentRepository from '@/database/DocumentRepository'
import type { DocumentType, VehicleDocument } from '@/domain/documents/document'
import type { StoreDependencies } from '@/runtime/dependencies'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { logError } from '@/utils/logError'

export interface DocumentState {
  /** Of every vehicle, oldest first. */
  documents: VehicleDocument[]
  /** The current URI for each `photoPath`. A photo that a phone restore left out has none. */
  photoUris: ReadonlyMap<string, string>
  /** Also deletes each photo that no document refers to, which completes a deletion or an interrupted save. */
  loadDocuments(): Promise<void>
  /** Adds one document for each of `sourceUris`. */
  addDocuments(vehicleId: string, type: DocumentType, sourceUris: string[]): Promise<void>
  setDocumentType(document: VehicleDocument, type: DocumentType): Promise<void>
  replacePhoto(document: VehicleDocument, sourceUri: string): Promise<void>
  deleteDocument(id: string): Promise<void>
}

export type DocumentStore = StoreApi<DocumentState>

export const createDocumentStore = ({ database, documentPhotos, clock, createId }: StoreDependencies): DocumentStore =>
  createStore((set) => {
    // One operation at a time, so that the cleanup never deletes a photo whose row is about to be written.
    const enqueueTask = createSerialQueue()

    const deleteUnusedPhotos = async (storedPaths: string[]): Promise<void> => {
      const usedPaths = new Set(await DocumentRepository.listPhotoPaths(database))
      const unusedPaths = storedPaths.filter((photoPath) => !usedPaths.has(photoPath))
      await Promise.all(unusedPaths.map((photoPath) => documentPhotos.deletePhoto(photoPath)))
    }

    const reconcilePhotos = async (): Promise<void> => {
      const documents = await DocumentRepository.listDocuments(database)
      const photoUris = await documentPhotos.listPhotoUris()
      set({ documents, photoUris })
      // The next change or start tries again, so this failure must not make a completed save look failed.
      await deleteUnusedPhotos([...photoUris.keys()]).catch((error) => logError('Deleting unused photos', error))
    }

    const applyChange = (change: () => Promise<void>): Promise<void> =>
      enqueueTask(() => change().finally(reconcilePhotos))

    return {
      documents: [],
      photoUris: new Map(),

      loadDocuments: () => enqueueTask(reconcilePhotos),

      addDocuments: (vehicleId, type, sourceUris) =>
        applyChange(async () => {
          for (const sourceUri of sourceUris) {
            const photoPath = await documentPhotos.savePhoto(sourceUri, createId())
            const createdAt = clock.getNow().toISOString()
            await DocumentRepository.insertDocument(database, { id: createId(), vehicleId, type, photoPath, createdAt })
          }
        }),

      setDocumentType: ({ id }, type) => applyChange(() => DocumentRepository.setDocumentType(database, id, type)),

      replacePhoto: ({ id }, sourceUri) =>
        applyChange(async () => {
          const photoPath = await documentPhotos.savePhoto(sourceUri, createId())
          await DocumentRepository.setPhotoPath(database, id, photoPath)
        }),

      deleteDocument: (id) => applyChange(() => DocumentRepository.deleteDocument(database, id)),
    }
  })
