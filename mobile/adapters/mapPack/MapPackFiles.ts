import type { ByteRangeReader } from '@/domain/mapPack/ByteRangeReader'

export interface OpenPackFile extends ByteRangeReader {
  close(): void
}

/** One flat directory that is left out of backups. */
export interface MapPackFiles {
  /** The URL from which the map view reads the files, with a trailing slash. */
  getDirectoryUrl(): string
  getFreeBytes(): Promise<number>
  /** Returns each file's size in bytes by its name. */
  listFileSizes(): Promise<Map<string, number>>
  openFile(name: string): Promise<OpenPackFile>
  /** Lets the screen update first, so that a loop over a large file does not block it. */
  readChunk(name: string, byteOffset: number, byteLength: number): Promise<Uint8Array<ArrayBuffer>>
  /** Creates a missing file. `byteOffset` is at most the file's size. */
  writeChunk(name: string, byteOffset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>
  deleteFile(name: string): Promise<void>
}
