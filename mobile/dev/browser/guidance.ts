import type { GuidanceDependencies } from '@/runtime/features/guidance'
import { createBrowserVoicePlayer } from '../standIns/browserVoicePlayer'
import {
  simulatedBackgroundLocation,
  simulatedLocationProvider,
  simulatedTripClock,
} from '../standIns/simulatedLocation'

export const createBrowserGuidanceDependencies = (): GuidanceDependencies => ({
  locationProvider: simulatedLocationProvider,
  backgroundLocation: simulatedBackgroundLocation,
  tripClock: simulatedTripClock,
  voicePlayer: createBrowserVoicePlayer(),
  keepScreenAwake: () => () => undefined,
})
