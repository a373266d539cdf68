import { getDownloadBytes, sumDownloadBytes, type Chunk } from './chunks'
import type { PackFile } from './manifest'

export interface DownloadProgress {
  /** These two count what the network carries. */
  receivedBytes: number
  totalBytes: number
  /** What the rest of the download will occupy on the phone. */
  remainingSpaceBytes: number
}

export const getDownloadProgress = (files: PackFile[], remainingChunks: Chunk[]): DownloadProgress => {
  const totalBytes = getDownloadBytes(files)
  return {
    receivedBytes: totalBytes - sumDownloadBytes(remainingChunks),
    totalBytes,
    remainingSpaceBytes: remainingChunks.reduce((sum, { byteLength }) => sum + byteLength, 0),
  }
}
