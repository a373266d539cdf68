import { File, type Directory } from 'expo-file-system'
import { getNoBackupDirectory } from '../files/getNoBackupDirectory'
import type { PhotoStorage } from './PhotoStorage'

const getDirectory = (): Directory => getNoBackupDirectory('document-photos')

export const devicePhotoStorage: PhotoStorage = {
  savePhoto: async (sourceUri, baseName) => {
    const source = new File(sourceUri)
    const photoPath = `${baseName}${source.extension}`
    await source.move(new File(getDirectory(), photoPath))
    return photoPath
  },

  listPhotoUris: async () => {
    const entries = getDirectory().list()
    return new Map(entries.map(({ name, uri }) => [name, uri]))
  },

  deletePhoto: async (photoPath) => new File(getDirectory(), photoPath).delete(),
}
