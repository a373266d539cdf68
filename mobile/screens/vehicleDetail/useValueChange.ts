import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { getValuationKey, getValueChange, type Valuation, type ValueChange } from '@/domain/valuation/valuation'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { runInBackground } from '@/utils/logError'

/** The change since an earlier stored valuation. The history is read again whenever `valuation` changes. */
export const useValueChange = (vehicle: Vehicle, valuation: Valuation): ValueChange | null => {
  const store = useStores().valuation
  const history = useStore(store, (state) => state.histories[getValuationKey(vehicle)])

  useEffect(
    () => runInBackground('Loading the value history', store.getState().loadHistory(vehicle)),
    [store, vehicle, valuation],
  )

  return valuation.medianGel === null ? null : getValueChange(history ?? [])
}
