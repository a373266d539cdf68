import { devicePhotoPicker } from '@/adapters/photos/devicePhotoPicker'
import PhotoView from '@/adapters/photos/PhotoView'
import type { DocumentsDependencies } from '@/runtime/features/documents'
import { browserPhotoStorage } from '../standIns/browserPhotoStorage'
import { createSimulatedPermission } from '../standIns/simulatedPermission'

export const createBrowserDocumentsDependencies = (): DocumentsDependencies => ({
  // In a browser the real picker opens a file dialog, for the camera too.
  photoPicker: { ...devicePhotoPicker, cameraPermission: createSimulatedPermission('camera') },
  documentPhotos: browserPhotoStorage,
  PhotoView,
})
