import { subscribeToResume } from '@/stores/deviceStore'
import { createMarketStore, type MarketStore } from '@/stores/marketStore'
import { createValuationStore, type ValuationStore } from '@/stores/valuationStore'
import { refreshGarageValues } from '@/stores/workflows/refreshGarageValues'
import type { Feature } from '../Feature'
import { garageFeature } from './garage'

const VALUATION_REFRESH_AGE_MS = 60 * 60_000

export interface ValuationStores {
  valuation: ValuationStore
  market: MarketStore
}

export const valuationFeature: Feature<ValuationStores> = {
  createStores: (dependencies) => ({
    valuation: createValuationStore(dependencies),
    market: createMarketStore(dependencies),
  }),

  loadStores: ({ valuation }) => valuation.getState().loadValuations(),

  requiredFeatures: [garageFeature],

  startEffects: ({ stores }) => {
    const refreshDueValues = (): void => void refreshGarageValues(stores, VALUATION_REFRESH_AGE_MS)
    refreshDueValues()
    subscribeToResume(stores.device, refreshDueValues)
    stores.garage.subscribe(refreshDueValues)
    stores.entitlement.subscribe((state, previous) => {
      if (state.isSubscribed && !previous.isSubscribed) {
        refreshDueValues()
      }
    })
  },
}
