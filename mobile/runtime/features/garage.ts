import type { BarcodeScanner } from '@/adapters/barcodeScanner/BarcodeScanner'
import type { VinTables } from '@/domain/vehicle/identifier/vinTables'
import { subscribeToResume } from '@/stores/deviceStore'
import { createGarageStore, type GarageStore } from '@/stores/garageStore'
import { createMarketStore, type MarketStore } from '@/stores/marketStore'
import { createValuationStore, type ValuationStore } from '@/stores/valuationStore'
import { refreshGarageValues } from '@/stores/workflows/refreshGarageValues'
import type { Feature } from '../Feature'

const VALUATION_REFRESH_AGE_MS = 60 * 60_000

export interface GarageDependencies {
  barcodeScanner: BarcodeScanner
  /** Evaluates the tables on the first call. */
  loadVinTables: () => VinTables
}

export interface GarageStores {
  garage: GarageStore
  valuation: ValuationStore
  market: MarketStore
}

export const garageFeature: Feature<GarageStores> = {
  createStores: (dependencies) => ({
    garage: createGarageStore(dependencies),
    valuation: createValuationStore(dependencies),
    market: createMarketStore(dependencies),
  }),

  loadStores: ({ garage, valuation }) =>
    Promise.all([garage.getState().loadVehicles(), valuation.getState().loadValuations()]),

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
