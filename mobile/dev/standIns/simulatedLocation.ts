import type { LocationProvider } from '@/adapters/location/LocationProvider'
import type { LatLon } from '@/domain/geo/LatLon'
import { createControls } from '../createControls'
import { createSimulatedPermission } from './simulatedPermission'

interface LocationControls {
  position: LatLon
  signal: 'good' | 'poor' | 'none'
  compassDeg: number | null
}

export const locationControls = createControls<LocationControls>('location', {
  position: { lat: 41.6934, lon: 44.8015 },
  signal: 'good',
  compassDeg: 0,
})

export const simulatedLocationProvider: LocationProvider = {
  permission: createSimulatedPermission('location'),
  subscribeToFixes: (listener) => {
    const sendFix = ({ position, signal }: LocationControls): void => {
      if (signal !== 'none') {
        const accuracyM = signal === 'good' ? 5 : 120
        listener({ location: position, accuracyM, speedMps: 0, courseDeg: null, timestampMs: Date.now() })
      }
    }
    sendFix(locationControls.getState())
    return locationControls.subscribe(sendFix)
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
