import { MapPackError } from '@/domain/mapPack/MapPackError'
import type { StoreDependencies } from '@/runtime/dependencies'
import { ApiError } from '@/services/ApiError'
import * as MapPackService from '@/services/MapPackService'
import { assertNotAborted } from './fileQueue'
import type { InstallationChunk } from './storedChunks'

const MAX_ATTEMPT_COUNT = 3

interface ChunkDownload {
  buildId: string
  chunk: InstallationChunk
  signal: AbortSignal
}

const fetchVerifiedBytes = async (
  { mapPackTransfer, httpConfig, connectivity }: StoreDependencies,
  { buildId, chunk, signal }: ChunkDownload,
): Promise<Uint8Array<ArrayBuffer>> => {
  assertNotAborted(signal)
  if (!connectivity.isOnline()) {
    throw new ApiError('connection', 'The device has no network connection')
  }
  const request = MapPackService.createChunkRequest(httpConfig.baseURL, buildId, chunk)
  const { status, bytes } = await mapPackTransfer.fetchChunk(request, signal).catch((error: unknown) => {
    throw new ApiError('connection', String(error))
  })
  if (status !== request.expectedStatus) {
    throw new ApiError(
      'server',
      `${request.url} answered with status ${status}; expected ${request.expectedStatus}`,
      status,
    )
  }
  if ((await mapPackTransfer.computeSha256(bytes)) !== chunk.sha256) {
    throw new MapPackError('corrupt', `Chunk ${chunk.index} of ${chunk.file.name} has a wrong checksum`)
  }
  return bytes
}

const fetchWithRetries = async (
  dependencies: StoreDependencies,
  download: ChunkDownload,
  attemptCount: number,
): Promise<Uint8Array<ArrayBuffer>> => {
  try {
    return await fetchVerifiedBytes(dependencies, download)
  } catch (error) {
    if (attemptCount === 1) {
      throw error
    }
    return fetchWithRetries(dependencies, download, attemptCount - 1)
  }
}

/** Writes the chunk only when it matches its checksum. The chunks before it in its file must be stored. */
export const downloadChunk = async (dependencies: StoreDependencies, download: ChunkDownload): Promise<void> => {
  const { file, byteOffset } = download.chunk
  const bytes = await fetchWithRetries(dependencies, download, MAX_ATTEMPT_COUNT)
  await dependencies.mapPackFiles.writeChunk(file.storedName, byteOffset, bytes)
}
