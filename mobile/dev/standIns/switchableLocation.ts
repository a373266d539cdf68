import type { Unsubscribe } from '@/adapters/Unsubscribe'
import type { GuidanceDependencies } from '@/runtime/features/guidance'
import { locationControls, simulatedLocationProvider, simulatedTripClock } from './simulatedLocation'

type LocationDependencies = Pick<GuidanceDependencies, 'locationProvider' | 'backgroundLocation' | 'tripClock'>
type Subscribe<Listener> = (listener: Listener) => Unsubscribe

const isSimulated = (): boolean => locationControls.getState().isSimulated

/** The result moves its listeners to the other source when the control changes. */
const switchSource =
  <Listener>(subscribeToDevice: Subscribe<Listener>, subscribeToSimulation: Subscribe<Listener>): Subscribe<Listener> =>
  (listener) => {
    const subscribe = (): Unsubscribe => (isSimulated() ? subscribeToSimulation : subscribeToDevice)(listener)
    let unsubscribe = subscribe()
    const unsubscribeFromControls = locationControls.subscribe((controls, previous) => {
      if (controls.isSimulated !== previous.isSimulated) {
        unsubscribe()
        unsubscribe = subscribe()
      }
    })
    return () => {
      unsubscribeFromControls()
      unsubscribe()
    }
  }

/** Lets the developer panel replace a phone's GPS and compass with the simulated ones. */
export const createSwitchableLocation = ({
  locationProvider,
  backgroundLocation,
  tripClock,
}: LocationDependencies): LocationDependencies => ({
  locationProvider: {
    permission: locationProvider.permission,
    subscribeToFixes: switchSource(locationProvider.subscribeToFixes, simulatedLocationProvider.subscribeToFixes),
    subscribeToCompass: switchSource(locationProvider.subscribeToCompass, simulatedLocationProvider.subscribeToCompass),
  },
  backgroundLocation: {
    ...backgroundLocation,
    defineTask: (handleFixes) => backgroundLocation.defineTask((fixes) => handleFixes(isSimulated() ? [] : fixes)),
  },
  tripClock: {
    getTimeMs: () => (isSimulated() ? simulatedTripClock : tripClock).getTimeMs(),
    subscribeToSeconds: switchSource(tripClock.subscribeToSeconds, simulatedTripClock.subscribeToSeconds),
  },
})
