import { File, FileMode, Paths, type Directory } from 'expo-file-system'
import { getNoBackupDirectory } from '../files/getNoBackupDirectory'
import type { MapPackFiles } from './MapPackFiles'

type FileHandle = ReturnType<File['open']>

const accessFile = <Result>(
  file: File,
  mode: FileMode,
  byteOffset: number,
  access: (handle: FileHandle) => Result,
): Result => {
  const handle = file.open(mode)
  try {
    handle.offset = byteOffset
    return access(handle)
  } finally {
    handle.close()
  }
}

const getDirectory = (): Directory => getNoBackupDirectory('map-packs')

export const deviceMapPackFiles: MapPackFiles = {
  getDirectoryUrl: () => getDirectory().uri.replace(/\/?$/, '/'),

  getFreeBytes: async () => Paths.availableDiskSpace,

  listFileSizes: async () =>
    new Map(
      getDirectory()
        .list()
        .map((entry) => [entry.name, entry.size ?? 0]),
    ),

  openFile: async (name) => {
    const handle = new File(getDirectory(), name).open(FileMode.ReadOnly)
    return {
      byteLength: handle.size ?? 0,
      readBytes: (byteOffset, byteLength) => {
        handle.offset = byteOffset
        return handle.readBytes(byteLength)
      },
      close: () => handle.close(),
    }
  },

  readChunk: async (name, byteOffset, byteLength) => {
    await new Promise<void>((resolve) => setTimeout(resolve, 0))
    return accessFile(new File(getDirectory(), name), FileMode.ReadOnly, byteOffset, (handle) =>
      handle.readBytes(byteLength),
    )
  },

  writeChunk: async (name, byteOffset, bytes) => {
    const file = new File(getDirectory(), name)
    if (!file.exists) {
      file.create()
    }
    accessFile(file, FileMode.ReadWrite, byteOffset, (handle) => handle.writeBytes(bytes))
  },

  deleteFile: async (name) => new File(getDirectory(), name).delete(),
}
