import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { createStoredValue } from '@/database/storedValue'
import type { StoreDependencies } from '@/runtime/dependencies'
import { zPriceIndex } from '@/services/generated/zod.gen'
import * as PriceIndexService from '@/services/PriceIndexService'
import { runInBackground } from '@/utils/logError'
import { toFailureStatus, type RequestStatus } from './requestStatus'

const priceIndexSchema = z.object({ points: zPriceIndex, fetchedAt: z.string() })

export interface PriceIndexState {
  index: z.infer<typeof priceIndexSchema> | null
  status: RequestStatus
  loadCachedIndex(): Promise<void>
  /** Never rejects: a failure is recorded in `status`, and the cached index stays. */
  fetchIndex(): Promise<void>
}

export type PriceIndexStore = StoreApi<PriceIndexState>

export const createPriceIndexStore = ({ apiClient, clock, preferenceStorage }: StoreDependencies): PriceIndexStore => {
  const cachedIndex = createStoredValue(preferenceStorage, 'priceIndex', priceIndexSchema)

  return createStore((set) => ({
    index: null,
    status: 'idle',

    loadCachedIndex: async () => set({ index: await cachedIndex.readValue() }),

    fetchIndex: async () => {
      set({ status: 'loading' })
      try {
        const index = {
          points: await PriceIndexService.getPriceIndex(apiClient),
          fetchedAt: clock.getNow().toISOString(),
        }
        set({ index, status: 'ready' })
        runInBackground('Caching the price index', cachedIndex.writeValue(index))
      } catch (error) {
        set({ status: toFailureStatus('Fetching the price index', error) })
      }
    },
  }))
}
