import { createStore, type StoreApi } from 'zustand'
import type { PermissionStatus } from '@/adapters/permissions/Permission'
import type { StoreDependencies } from '@/runtime/dependencies'

/** Shared, because a grant on one screen must reach the screens that stay mounted below it. */
export interface LocationPermissionState {
  /** Null until it is known. */
  status: PermissionStatus | null
  refreshStatus(): Promise<void>
  requestAccess(): Promise<PermissionStatus>
}

export type LocationPermissionStore = StoreApi<LocationPermissionState>

export const createLocationPermissionStore = ({ locationProvider }: StoreDependencies): LocationPermissionStore =>
  createStore((set, get) => ({
    status: null,

    refreshStatus: async () => {
      const status = await locationProvider.permission.getStatus()
      // Android still reports `undetermined` after a first refusal, which must keep showing as denied.
      if (status !== 'undetermined' || get().status !== 'denied') {
        set({ status })
      }
    },

    requestAccess: async () => {
      const status = await locationProvider.permission.requestAccess()
      set({ status })
      return status
    },
  }))
