import { MAP_PACK_CHUNK_BYTES, type PackFile } from './manifest'

/** The unit in which a file is downloaded, verified and repaired. */
export interface Chunk<File extends PackFile = PackFile> {
  file: File
  index: number
  byteOffset: number
  byteLength: number
  /** Less than `byteLength` when the chunk travels compressed. */
  downloadBytes: number
  sha256: string
}

export const listChunks = <File extends PackFile>(files: readonly File[]): Chunk<File>[] =>
  files.flatMap((file) =>
    file.chunkSha256.map((sha256, index) => {
      const byteOffset = index * MAP_PACK_CHUNK_BYTES
      const byteLength = Math.min(MAP_PACK_CHUNK_BYTES, file.sizeBytes - byteOffset)
      return { file, index, byteOffset, byteLength, downloadBytes: file.chunkGzipBytes?.[index] ?? byteLength, sha256 }
    }),
  )

export const sumDownloadBytes = (chunks: readonly Chunk[]): number =>
  chunks.reduce((sum, { downloadBytes }) => sum + downloadBytes, 0)

/** What the network carries for `files`, which is less than they occupy on the phone. */
export const getDownloadBytes = (files: readonly PackFile[]): number => sumDownloadBytes(listChunks(files))
