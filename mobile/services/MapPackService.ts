import type { ChunkRequest } from '@/adapters/mapPack/MapPackTransfer'
import type { Chunk } from '@/domain/mapPack/chunks'
import { MANIFEST_FILE_NAME, parseManifest, type MapPackManifest } from '@/domain/mapPack/manifest'
import type { ApiClient } from './apiClient'
import { zMapPackManifest } from './generated/zod.gen'

/** The server passes the file through unread, so the pack format validates it. Rejects with ApiError or MapPackError. */
export const getManifest = async (apiClient: ApiClient, signal?: AbortSignal): Promise<MapPackManifest> =>
  parseManifest(
    await apiClient.sendRequest({ method: 'get', url: `/map-packs/${MANIFEST_FILE_NAME}`, signal }, zMapPackManifest),
  )

/** Asks for the chunk's gzip copy when the manifest lists one, and otherwise for its range of the file. */
export const createChunkRequest = (serverUrl: string, buildId: string, chunk: Chunk): ChunkRequest => {
  const { file, index, byteOffset, byteLength } = chunk
  const fileUrl = `${serverUrl.replace(/\/$/, '')}/map-packs/${buildId}/${file.name}`
  if (file.chunkGzipBytes) {
    return { url: `${fileUrl}/chunks/${index}`, headers: {}, expectedStatus: 200, byteLength }
  }
  const headers = { Range: `bytes=${byteOffset}-${byteOffset + byteLength - 1}` }
  return { url: fileUrl, headers, expectedStatus: 206, byteLength }
}
