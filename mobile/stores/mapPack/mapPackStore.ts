import { createStore, type StoreApi } from 'zustand'
import type { StoreDependencies } from '@/runtime/dependencies'
import { createDownloadSlice, type DownloadSlice } from './downloadSlice'
import { createFileQueue } from './fileQueue'
import { createInstallationSlice, type InstallationSlice } from './installationSlice'

export type MapPackState = InstallationSlice & DownloadSlice
export type MapPackStore = StoreApi<MapPackState>

export const createMapPackStore = (dependencies: StoreDependencies): MapPackStore => {
  const fileQueue = createFileQueue()
  return createStore((_set, _get, store) => ({
    ...createInstallationSlice(dependencies, store, fileQueue),
    ...createDownloadSlice(dependencies, store, fileQueue),
  }))
}
