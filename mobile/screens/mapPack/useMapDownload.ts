import { useState } from 'react'
import { getDownloadBytes } from '@/domain/mapPack/chunks'
import { listAddedFiles } from '@/domain/mapPack/installation'
import type { MapPackManifest } from '@/domain/mapPack/manifest'
import { RESERVED_BYTES } from '@/stores/mapPack/downloadSlice'
import { usePublishedMap, type PublishedMap } from './usePublishedMap'

export interface MapDownloadModel extends PublishedMap {
  /** The newest build that is known. */
  manifest: MapPackManifest | null
  includesStreetNames: boolean
  setIncludesStreetNames: (includesStreetNames: boolean) => void
  /** The size of the download that the selection needs. */
  requiredBytes: number
  /** How much the user has to free before the download fits. */
  missingSpaceBytes: number
}

export const useMapDownload = (): MapDownloadModel => {
  const map = usePublishedMap('always')
  const { status, installed, published, download, freeBytes } = map
  const [selection, setIncludesStreetNames] = useState<boolean | null>(null)

  const usable = status === 'ready' ? installed : null
  const includesStreetNames =
    download?.target.hasStreetNames ?? (usable?.hasStreetNames || (selection ?? installed?.hasStreetNames ?? true))
  const requiredBytes = published
    ? getDownloadBytes(listAddedFiles({ manifest: published, hasStreetNames: includesStreetNames }, usable))
    : 0
  const requiredSpaceBytes = (download?.remainingSpaceBytes ?? 0) + RESERVED_BYTES

  return {
    ...map,
    manifest: download?.target.manifest ?? published ?? installed?.manifest ?? null,
    includesStreetNames,
    setIncludesStreetNames,
    requiredBytes,
    missingSpaceBytes: Math.max(0, requiredSpaceBytes - (freeBytes ?? Infinity)),
  }
}
