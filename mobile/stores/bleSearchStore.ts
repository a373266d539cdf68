import { createStore, type StoreApi } from 'zustand'
import { addDevice, type BleDevice } from '@/domain/obd/transport/bleDevices'
import { toObdError, type ObdFailure } from '@/domain/obd/transport/ObdError'
import type { StoreDependencies } from '@/runtime/dependencies'
import { logError } from '@/utils/logError'

export interface BleSearchState {
  devices: BleDevice[]
  isSearching: boolean
  failure: ObdFailure | null
  /** Never rejects. A search that finds nothing sets the failure `notFound`. */
  searchDevices(): Promise<void>
  /** Stops the search and forgets its result. */
  resetSearch(): void
}

export type BleSearchStore = StoreApi<BleSearchState>

export const createBleSearchStore = ({ searchBleDevices }: StoreDependencies): BleSearchStore => {
  let abortController: AbortController | undefined

  return createStore((set, get) => ({
    devices: [],
    isSearching: false,
    failure: null,

    searchDevices: async () => {
      if (get().isSearching) {
        return
      }
      abortController = new AbortController()
      const { signal } = abortController
      let failure: ObdFailure | null
      set({ devices: [], isSearching: true, failure: null })
      try {
        await searchBleDevices((device) => set({ devices: addDevice(get().devices, device) }), signal)
        failure = get().devices.length === 0 ? 'notFound' : null
      } catch (error) {
        logError('Searching for Bluetooth devices', error)
        failure = toObdError(error).failure
      }
      if (!signal.aborted) {
        set({ isSearching: false, failure })
      }
    },

    resetSearch: () => {
      abortController?.abort()
      set({ devices: [], isSearching: false, failure: null })
    },
  }))
}
