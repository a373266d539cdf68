import { devicePhotoPicker } from '@/adapters/photos/devicePhotoPicker'
import { devicePhotoStorage } from '@/adapters/photos/devicePhotoStorage'
import PhotoView from '@/adapters/photos/PhotoView'
import type { DocumentsDependencies } from '../features/documents'

export const createDocumentsDependencies = (): DocumentsDependencies => ({
  photoPicker: devicePhotoPicker,
  documentPhotos: devicePhotoStorage,
  PhotoView,
})
