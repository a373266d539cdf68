import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { getValuationKey, type Valuation } from '@/domain/valuation/valuation'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import type { RequestStatus } from '@/stores/requestStatus'

export const useValuation = (vehicle: Vehicle): { valuation: Valuation | undefined; status: RequestStatus } => {
  const store = useStores().valuation
  const key = getValuationKey(vehicle)
  return {
    valuation: useStore(store, (state) => state.valuations[key]),
    status: useStore(store, (state) => state.statuses[key] ?? 'idle'),
  }
}
