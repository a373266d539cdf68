import { createStore, type StoreApi } from 'zustand'
import * as ValuationRepository from '@/database/ValuationRepository'
import { getValuationKey, mergeValuation, type Valuation, type ValuePoint } from '@/domain/valuation/valuation'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import type { StoreDependencies } from '@/runtime/dependencies'
import * as ValuationService from '@/services/ValuationService'
import { runInBackground } from '@/utils/logError'
import { toFailureStatus, type RequestStatus } from './requestStatus'

/** Each record is keyed by `getValuationKey`. */
export interface ValuationState {
  valuations: Partial<Record<string, Valuation>>
  statuses: Partial<Record<string, RequestStatus>>
  histories: Partial<Record<string, ValuePoint[]>>
  loadValuations(): Promise<void>
  loadHistory(vehicle: Vehicle): Promise<void>
  /** Never rejects: a failure is recorded in `statuses`, and the cached valuations stay. */
  refreshValuations(vehicles: Vehicle[]): Promise<void>
}

export type ValuationStore = StoreApi<ValuationState>

export const createValuationStore = ({ apiClient, database }: StoreDependencies): ValuationStore =>
  createStore((set, get) => {
    const setStatus = (vehicles: Vehicle[], status: RequestStatus): void =>
      set({
        statuses: {
          ...get().statuses,
          ...Object.fromEntries(vehicles.map((vehicle) => [getValuationKey(vehicle), status])),
        },
      })

    return {
      valuations: {},
      statuses: {},
      histories: {},

      loadValuations: async () => set({ valuations: await ValuationRepository.getLatestValuations(database) }),

      loadHistory: async (vehicle) => {
        const history = await ValuationRepository.listValueHistory(database, vehicle)
        set({ histories: { ...get().histories, [getValuationKey(vehicle)]: history } })
      },

      refreshValuations: async (requestedVehicles) => {
        const vehicles = requestedVehicles.filter((vehicle) => get().statuses[getValuationKey(vehicle)] !== 'loading')
        if (vehicles.length === 0) {
          return
        }
        setStatus(vehicles, 'loading')
        try {
          const received = await ValuationService.getValuations(apiClient, vehicles)
          const entries = vehicles.map((vehicle, index) => ({
            vehicle,
            valuation: mergeValuation(get().valuations[getValuationKey(vehicle)], received[index]),
          }))
          runInBackground('Caching valuations', ValuationRepository.saveValuations(database, entries))
          const changes = entries.map(({ vehicle, valuation }) => [getValuationKey(vehicle), valuation])
          set({ valuations: { ...get().valuations, ...Object.fromEntries(changes) } })
          setStatus(vehicles, 'ready')
        } catch (error) {
          setStatus(vehicles, toFailureStatus('Refreshing valuations', error))
        }
      },
    }
  })
