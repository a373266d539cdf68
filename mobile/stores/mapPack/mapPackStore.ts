import { createStore, type StoreApi } from 'zustand'
import type { StoreDependencies } from '@/runtime/dependencies'
import { createDownloadSlice, type DownloadSlice } from './downloadSlice'
import { createInstallationSlice, type InstallationSlice } from './installationSlice'

export type MapPackState = InstallationSlice & DownloadSlice
export type MapPackStore = StoreApi<MapPackState>

export const createMapPackStore = (dependencies: StoreDependencies): MapPackStore =>
  createStore((_set, _get, store) => ({
    ...createInstallationSlice(dependencies, store),
    ...createDownloadSlice(dependencies, store),
  }))
