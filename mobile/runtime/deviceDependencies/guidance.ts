import { systemTripClock } from '@/adapters/clock/systemTripClock'
import { deviceBackgroundLocation } from '@/adapters/location/deviceBackgroundLocation'
import { deviceLocationProvider } from '@/adapters/location/deviceLocationProvider'
import { keepDeviceAwake } from '@/adapters/screenLock/keepDeviceAwake'
import { createDeviceVoicePlayer } from '@/adapters/voice/createDeviceVoicePlayer'
import type { GuidanceDependencies } from '../features/guidance'

export const createGuidanceDependencies = (): GuidanceDependencies => ({
  locationProvider: deviceLocationProvider,
  backgroundLocation: deviceBackgroundLocation,
  tripClock: systemTripClock,
  voicePlayer: createDeviceVoicePlayer(),
  keepScreenAwake: keepDeviceAwake,
})
