import { Platform } from 'react-native'
import { createStore } from 'zustand'
import type { TripClock } from '@/adapters/clock/TripClock'
import type { BackgroundLocation } from '@/adapters/location/BackgroundLocation'
import type { LocationProvider } from '@/adapters/location/LocationProvider'
import type { LatLon } from '@/domain/geo/LatLon'
import type { LocationFix } from '@/domain/guidance/LocationFix'
import { createControls } from '../createControls'
import { createNoisyReceiver } from '../simulation/gpsNoise'
import type { Motion } from '../simulation/simulateDrive'
import { createSimulatedPermission } from './simulatedPermission'

export const SIGNALS = ['good', 'noisy', 'poor', 'none'] as const

export const FREEDOM_SQUARE = { lat: 41.6934, lon: 44.8015 }

interface LocationControls {
  /** On a phone, false selects its own GPS and compass. */
  isSimulated: boolean
  position: LatLon
  signal: (typeof SIGNALS)[number]
  /** Null for a phone without a compass. */
  compassDeg: number | null
  /** How fast time passes during a trip. At 0 the car stands still. */
  speedFactor: number
  /** Time stops when the car has reached this distance along the route. */
  pauseAtM: number | null
}

export const locationControls = createControls<LocationControls>('location', {
  isSimulated: Platform.OS === 'web',
  position: FREEDOM_SQUARE,
  signal: 'good',
  compassDeg: 0,
  speedFactor: 1,
  pauseAtM: null,
})

const currentSecond = createStore(() => ({ timeMs: Date.now(), fix: null as LocationFix | null }))
const receiveNoisyFix = createNoisyReceiver({ jitterM: 10, driftM: 3 }, 1)

const receiveFix = (motion: Motion, timestampMs: number): LocationFix | null => {
  const { signal } = locationControls.getState()
  if (signal === 'noisy') {
    return receiveNoisyFix(motion, timestampMs)
  }
  return signal === 'none' ? null : { ...motion, accuracyM: signal === 'good' ? 5 : 120, timestampMs }
}

export const getStandstill = (): Motion => ({
  location: locationControls.getState().position,
  speedMps: 0,
  courseDeg: 0,
})

/** Advances the simulated time by one second. `motion` is null where no satellite is in view. */
export const advanceSimulatedSecond = (motion: Motion | null): void => {
  const timeMs = currentSecond.getState().timeMs + 1000
  currentSecond.setState({ timeMs, fix: motion && receiveFix(motion, timeMs) })
}

export const simulatedTripClock: TripClock = {
  getTimeMs: () => currentSecond.getState().timeMs,
  subscribeToSeconds: (listener) => currentSecond.subscribe(() => listener()),
}

export const simulatedLocationProvider: LocationProvider = {
  permission: createSimulatedPermission('location'),

  subscribeToFixes: (listener) => {
    const sendFix = (fix: LocationFix | null): void => {
      if (fix) {
        listener(fix)
      }
    }
    const firstFixTimer = setTimeout(() => sendFix(receiveFix(getStandstill(), simulatedTripClock.getTimeMs())))
    const unsubscribe = currentSecond.subscribe(({ fix }) => sendFix(fix))
    return () => {
      clearTimeout(firstFixTimer)
      unsubscribe()
    }
  },

  subscribeToCompass: (listener) => {
    const sendHeading = ({ compassDeg }: LocationControls): void => {
      if (compassDeg !== null) {
        listener(compassDeg)
      }
    }
    sendHeading(locationControls.getState())
    return locationControls.subscribe(sendHeading)
  },
}

/** A page never runs in the background, so only the permission has an effect. */
export const simulatedBackgroundLocation: BackgroundLocation = {
  permission: createSimulatedPermission('backgroundLocation'),
  defineTask: () => undefined,
  startUpdates: async () => undefined,
  stopUpdates: async () => undefined,
}
