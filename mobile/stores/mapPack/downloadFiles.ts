import type { InstallationFile } from '@/domain/mapPack/installation'
import { MAP_PACK_CHUNK_BYTES } from '@/domain/mapPack/manifest'
import { MapPackError } from '@/domain/mapPack/MapPackError'
import type { StoreDependencies } from '@/runtime/dependencies'
import { ApiError } from '@/services/ApiError'
import * as MapPackService from '@/services/MapPackService'

const CHUNK_ATTEMPT_COUNT = 3

interface FilesDownload {
  buildId: string
  files: InstallationFile[]
  signal: AbortSignal
  onProgress: (verifiedBytes: number) => void
}

interface Chunk {
  file: InstallationFile
  byteOffset: number
  byteLength: number
  sha256: string
}

const listChunks = (file: InstallationFile): Chunk[] =>
  file.chunkSha256.map((sha256, chunkIndex) => {
    const byteOffset = chunkIndex * MAP_PACK_CHUNK_BYTES
    return { file, byteOffset, byteLength: Math.min(MAP_PACK_CHUNK_BYTES, file.sizeBytes - byteOffset), sha256 }
  })

/** The bytes of `files` that are on the phone, verified or not. */
export const sumStoredBytes = (files: InstallationFile[], fileSizes: Map<string, number>): number =>
  files.reduce((sum, { storedName, sizeBytes }) => sum + Math.min(sizeBytes, fileSizes.get(storedName) ?? 0), 0)

/**
 * Makes every chunk of `files` match its checksum. A chunk that already does is not requested,
 * so the same call resumes an interrupted download and repairs a damaged pack.
 */
export const downloadFiles = async (
  { mapPackFiles, mapPackTransfer, httpConfig, connectivity }: StoreDependencies,
  { buildId, files, signal, onProgress }: FilesDownload,
): Promise<void> => {
  const fileSizes = await mapPackFiles.listFileSizes()

  const isChunkStored = async ({ file, byteOffset, byteLength, sha256 }: Chunk): Promise<boolean> =>
    byteOffset + byteLength <= (fileSizes.get(file.storedName) ?? 0) &&
    sha256 ===
      (await mapPackTransfer.computeSha256(await mapPackFiles.readChunk(file.storedName, byteOffset, byteLength)))

  const fetchChunk = async ({ file, byteOffset, byteLength, sha256 }: Chunk): Promise<Uint8Array<ArrayBuffer>> => {
    if (!connectivity.isOnline()) {
      throw new ApiError('connection', 'The device has no network connection')
    }
    const url = MapPackService.getFileUrl(httpConfig.baseURL, buildId, file.name)
    const { status, bytes } = await mapPackTransfer
      .fetchRange({ url, byteOffset, byteLength, signal })
      .catch((error: unknown) => {
        throw new ApiError('connection', String(error))
      })
    if (status !== 206) {
      throw new ApiError('server', `Range request for ${file.name} answered with status ${status}`, status)
    }
    if ((await mapPackTransfer.computeSha256(bytes)) !== sha256) {
      throw new MapPackError('corrupt', `The chunk of ${file.name} at byteOffset ${byteOffset} has a wrong checksum`)
    }
    return bytes
  }

  const fetchChunkWithRetries = (chunk: Chunk, attemptCount: number): Promise<Uint8Array<ArrayBuffer>> =>
    fetchChunk(chunk).catch((error: unknown) =>
      attemptCount > 1 && !signal.aborted ? fetchChunkWithRetries(chunk, attemptCount - 1) : Promise.reject(error),
    )

  for (const { storedName, sizeBytes } of files) {
    if ((fileSizes.get(storedName) ?? 0) > sizeBytes) {
      await mapPackFiles.deleteFile(storedName)
      fileSizes.delete(storedName)
    }
  }

  let verifiedBytes = 0
  for (const chunk of files.flatMap(listChunks)) {
    const isStored = await isChunkStored(chunk)
    if (signal.aborted) {
      throw new Error('The download was aborted')
    }
    if (!isStored) {
      const bytes = await fetchChunkWithRetries(chunk, CHUNK_ATTEMPT_COUNT)
      await mapPackFiles.writeChunk(chunk.file.storedName, chunk.byteOffset, bytes)
    }
    verifiedBytes += chunk.byteLength
    onProgress(verifiedBytes)
  }
}
