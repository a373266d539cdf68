import { createParkingStore, type ParkingStore } from '@/stores/parkingStore'
import type { Feature } from '../Feature'

export interface ParkingStores {
  parking: ParkingStore
}

export const parkingFeature: Feature<ParkingStores> = {
  createStores: (dependencies) => ({ parking: createParkingStore(dependencies) }),
  loadStores: ({ parking }) => parking.getState().loadSpot(),
}
