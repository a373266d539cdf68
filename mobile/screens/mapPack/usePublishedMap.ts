import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { isUpdateAvailable, listInstallationFiles, sumSizeBytes } from '@/domain/mapPack/installation'
import { subscribeToResume } from '@/stores/deviceStore'
import type { MapPackState } from '@/stores/mapPack/mapPackStore'

export interface PublishedMap extends MapPackState {
  hasUpdate: boolean
  installedBytes: number
}

/** The map pack's state. It asks the server for its manifest on mount, and when the app or the connection returns. */
export const usePublishedMap = (checkPolicy: 'always' | 'whenInstalled'): PublishedMap => {
  const { mapPack, device } = useStores()
  const state = useStore(mapPack)
  const { status, installed, published, checkForUpdate } = state
  const isCheckNeeded = checkPolicy === 'always' || installed !== null

  useEffect(() => {
    if (!isCheckNeeded) {
      return undefined
    }
    void checkForUpdate()
    return subscribeToResume(device, checkForUpdate)
  }, [isCheckNeeded, device, checkForUpdate])

  return {
    ...state,
    hasUpdate: status === 'ready' && !!installed && !!published && isUpdateAvailable(installed, published),
    installedBytes: sumSizeBytes(listInstallationFiles(installed)),
  }
}
