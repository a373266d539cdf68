import type { ComponentType } from 'react'
import type { PhotoPicker } from '@/adapters/photos/PhotoPicker'
import type { PhotoStorage } from '@/adapters/photos/PhotoStorage'
import type { PhotoViewProps } from '@/adapters/photos/PhotoView'
import { createDocumentStore, type DocumentStore } from '@/stores/documentStore'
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

  loadStores: ({ documents }) => documents.getState().loadDocuments(),
}
