import type { TripClock } from '@/adapters/clock/TripClock'
import type { BackgroundLocation } from '@/adapters/location/BackgroundLocation'
import type { LocationProvider } from '@/adapters/location/LocationProvider'
import type { Unsubscribe } from '@/adapters/Unsubscribe'
import type { VoicePlayer } from '@/adapters/voice/VoicePlayer'
import { createGuidanceSettingsStore, type GuidanceSettingsStore } from '@/stores/guidanceSettingsStore'
import { createLocationPermissionStore, type LocationPermissionStore } from '@/stores/locationPermissionStore'
import { createTripStore, type TripStore } from '@/stores/tripStore'
import { rerouteTrips } from '@/stores/workflows/trip/rerouteTrips'
import { speakPrompts } from '@/stores/workflows/trip/speakPrompts'
import { spendFreeDriveOnFirstFix } from '@/stores/workflows/trip/startTrip'
import { trackTrips } from '@/stores/workflows/trip/trackTrips'
import type { Feature } from '../Feature'

export interface GuidanceDependencies {
  locationProvider: LocationProvider
  backgroundLocation: BackgroundLocation
  tripClock: TripClock
  voicePlayer: VoicePlayer
  /** The screen stays on until the result is called. */
  keepScreenAwake: () => Unsubscribe
}

export interface GuidanceStores {
  locationPermission: LocationPermissionStore
  guidanceSettings: GuidanceSettingsStore
  trip: TripStore
}

export const guidanceFeature: Feature<GuidanceStores> = {
  createStores: (dependencies) => ({
    locationPermission: createLocationPermissionStore(dependencies),
    guidanceSettings: createGuidanceSettingsStore(dependencies),
    trip: createTripStore(dependencies),
  }),

  loadStores: ({ guidanceSettings, trip }) =>
    Promise.all([guidanceSettings.getState().loadSettings(), trip.getState().loadTrip()]),

  startEffects: (runtime) => {
    speakPrompts(runtime)
    rerouteTrips(runtime)
    spendFreeDriveOnFirstFix(runtime)
    trackTrips(runtime)
  },

  registerHeadlessTasks: ({ dependencies, stores, ensureStarted }) =>
    dependencies.backgroundLocation.defineTask(async (fixes) => {
      await ensureStarted()
      // The earlier fixes of a batch describe road that the car has already passed.
      fixes.slice(-1).forEach(stores.trip.getState().handleFix)
    }),
}
