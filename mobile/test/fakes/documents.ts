import { createElement } from 'react'
import { Image } from 'react-native'
import { createFakePermission } from './core'

const createFakePhotoStorage = () => {
  const storage = {
    directoryUri: 'file:///container/',
    photoPaths: new Set(),
    savePhoto: async (_sourceUri, baseName) => {
      storage.photoPaths.add(`${baseName}.jpg`)
      return `${baseName}.jpg`
    },
    listPhotoUris: async () => new Map([...storage.photoPaths].map((path) => [path, storage.directoryUri + path])),
    deletePhoto: async (photoPath) => void storage.photoPaths.delete(photoPath),
  }
  return storage
}

export const createDocumentsFakes = () => ({
  photoPicker: {
    cameraPermission: createFakePermission(),
    takePhoto: jest.fn(async () => ['file:///cache/camera.jpg']),
    pickPhotos: jest.fn(async () => ['file:///cache/picked.jpg']),
  },
  documentPhotos: createFakePhotoStorage(),
  PhotoView: ({ uri, label, onError }) => createElement(Image, { source: { uri }, alt: label, onError }),
})
