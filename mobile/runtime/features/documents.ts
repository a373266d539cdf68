import type { ComponentType } from 'react'
import type { PhotoPicker } from '@/adapters/photos/PhotoPicker'
import type { PhotoStorage } from '@/adapters/photos/PhotoStorage'
import type { PhotoViewProps } from '@/adapters/photos/PhotoView'
import { createDocumentStore, type DocumentStore } from '@/stores/documentStore'
import { runInBackground } from '@/utils/logError'
import type { Feature } from '../Feature'

export interface DocumentsDependencies {
  photoPicker: PhotoPicker
  documentPhotos: PhotoStorage
  PhotoView: ComponentType<PhotoViewProps>
}

export interface DocumentsStores {
  documents: DocumentStore
}

export const documentsFeature: Feature<DocumentsStores> = {
  createStores: (dependencies) => ({ documents: createDocumentStore(dependencies) }),

  // Home shows no document, so startup does not wait for the photo directory.
  startEffects: ({ stores }) => runInBackground('Loading documents', stores.documents.getState().loadDocuments()),
}
