import type { LocationProvider } from '@/adapters/location/LocationProvider'
import { createLocationPermissionStore, type LocationPermissionStore } from '@/stores/locationPermissionStore'
import type { Feature } from '../Feature'

export interface GuidanceDependencies {
  locationProvider: LocationProvider
}

export interface GuidanceStores {
  locationPermission: LocationPermissionStore
}

export const guidanceFeature: Feature<GuidanceStores> = {
  createStores: (dependencies) => ({ locationPermission: createLocationPermissionStore(dependencies) }),
}
