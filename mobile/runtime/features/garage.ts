import type { BarcodeScanner } from '@/adapters/barcodeScanner/BarcodeScanner'
import type { VinTables } from '@/domain/vehicle/identifier/vinTables'
import { createGarageStore, type GarageStore } from '@/stores/garageStore'
import type { Feature } from '../Feature'

export interface GarageDependencies {
  barcodeScanner: BarcodeScanner
  /** Evaluates the tables on the first call. */
  loadVinTables: () => VinTables
}

export interface GarageStores {
  garage: GarageStore
}

export const garageFeature: Feature<GarageStores> = {
  createStores: (dependencies) => ({ garage: createGarageStore(dependencies) }),

  loadStores: ({ garage }) => garage.getState().loadVehicles(),
}
