import { createStore, type StoreApi } from 'zustand'
import * as CustomsEstimateRepository from '@/database/CustomsEstimateRepository'
import type { CustomsEstimate, SavedEstimate } from '@/domain/customs/estimateCustoms'
import type { StoreDependencies } from '@/runtime/dependencies'

export interface CustomsState {
  /** Newest first. Each keeps the amounts of its own rate table. */
  estimates: SavedEstimate[]
  loadEstimates(): Promise<void>
  saveEstimate(estimate: CustomsEstimate, vehicleId: string | null): Promise<void>
  deleteEstimate(id: string): Promise<void>
}

export type CustomsStore = StoreApi<CustomsState>

export const createCustomsStore = ({ database, clock, createId }: StoreDependencies): CustomsStore =>
  createStore((set, get) => ({
    estimates: [],

    loadEstimates: async () => set({ estimates: await CustomsEstimateRepository.listEstimates(database) }),

    saveEstimate: async (estimate, vehicleId) => {
      const savedAt = clock.getNow().toISOString()
      await CustomsEstimateRepository.insertEstimate(database, { ...estimate, id: createId(), vehicleId, savedAt })
      await get().loadEstimates()
    },

    deleteEstimate: async (id) => {
      await CustomsEstimateRepository.deleteEstimate(database, id)
      await get().loadEstimates()
    },
  }))
