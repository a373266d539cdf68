import type { PhotoStorage } from '@/adapters/photos/PhotoStorage'

const objectUrlsByPath = new Map<string, string>()

const getDirectory = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('document-photos', { create: true })

/** Keeps the photos in the browser's origin private file system. */
export const browserPhotoStorage: PhotoStorage = {
  savePhoto: async (sourceUri, baseName) => {
    const handle = await (await getDirectory()).getFileHandle(baseName, { create: true })
    const { body } = await fetch(sourceUri)
    await body?.pipeTo(await handle.createWritable())
    return baseName
  },

  listPhotoUris: async () => {
    const directory = await getDirectory()
    for await (const photoPath of directory.keys()) {
      if (!objectUrlsByPath.has(photoPath)) {
        const file = await (await directory.getFileHandle(photoPath)).getFile()
        objectUrlsByPath.set(photoPath, URL.createObjectURL(file))
      }
    }
    return new Map(objectUrlsByPath)
  },

  deletePhoto: async (photoPath) => {
    objectUrlsByPath.delete(photoPath)
    await (await getDirectory()).removeEntry(photoPath)
  },
}
