import { MANIFEST_FILE_NAME, parseManifest, type MapPackManifest } from '@/domain/mapPack/manifest'
import type { ApiClient } from './apiClient'
import { zMapPackManifest } from './generated/zod.gen'

/** The server passes the file through unread, so the pack format validates it. Rejects with ApiError or MapPackError. */
export const getManifest = async (apiClient: ApiClient, signal?: AbortSignal): Promise<MapPackManifest> =>
  parseManifest(
    await apiClient.sendRequest({ method: 'get', url: `/map-packs/${MANIFEST_FILE_NAME}`, signal }, zMapPackManifest),
  )

export const getFileUrl = (serverUrl: string, buildId: string, fileName: string): string =>
  `${serverUrl.replace(/\/$/, '')}/map-packs/${buildId}/${fileName}`
