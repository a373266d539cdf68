import type { MapPackFiles } from '@/adapters/mapPack/MapPackFiles'
import { createMemoryReader } from '@/domain/mapPack/ByteRangeReader'
import { createControls } from '../createControls'

export const PACK_URL_SCHEME = 'pack'

/** A number replaces the browser's own estimate of the free space. */
const storageControls = createControls<{ freeBytes: number | null }>('mapStorage', { freeBytes: null })

const getDirectory = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('map-packs', { create: true })

export const getStoredFile = async (name: string): Promise<File> =>
  (await (await getDirectory()).getFileHandle(name)).getFile()

/** Keeps the packs in the browser's origin private file system. */
export const browserMapPackFiles: MapPackFiles = {
  getDirectoryUrl: () => `${PACK_URL_SCHEME}://files/`,

  getFreeBytes: async () => {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate()
    return storageControls.getState().freeBytes ?? quota - usage
  },

  listFileSizes: async () => {
    const fileSizes = new Map<string, number>()
    for await (const name of (await getDirectory()).keys()) {
      fileSizes.set(name, (await getStoredFile(name)).size)
    }
    return fileSizes
  },

  // A page has no synchronous file access, so an open file is held in memory.
  openFile: async (name) => {
    const bytes = new Uint8Array(await (await getStoredFile(name)).arrayBuffer())
    return { ...createMemoryReader(bytes), close: () => undefined }
  },

  readChunk: async (name, byteOffset, byteLength) =>
    new Uint8Array(await (await getStoredFile(name)).slice(byteOffset, byteOffset + byteLength).arrayBuffer()),

  writeChunk: async (name, byteOffset, bytes) => {
    const handle = await (await getDirectory()).getFileHandle(name, { create: true })
    const stream = await handle.createWritable({ keepExistingData: true })
    await stream.write({ type: 'write', position: byteOffset, data: bytes })
    await stream.close()
  },

  deleteFile: async (name) => (await getDirectory()).removeEntry(name),
}
