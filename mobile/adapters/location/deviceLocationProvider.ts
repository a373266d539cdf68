import * as Location from 'expo-location'
import { logError } from '@/utils/logError'
import { createExpoPermission } from '../permissions/createExpoPermission'
import type { Unsubscribe } from '../Unsubscribe'
import type { LocationProvider } from './LocationProvider'
import { toLocationFix } from './toLocationFix'

export const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
}

/** The result also removes a subscription that resolves after it was called. */
const toUnsubscribe = (operation: string, subscribing: Promise<Location.LocationSubscription>): Unsubscribe => {
  const settled = subscribing.catch((error: unknown) => logError(operation, error))
  return () => void settled.then((subscription) => subscription?.remove())
}

export const deviceLocationProvider: LocationProvider = {
  permission: createExpoPermission(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),

  subscribeToFixes: (listener) =>
    toUnsubscribe(
      'Watching the position',
      Location.watchPositionAsync(FIX_OPTIONS, (location) => listener(toLocationFix(location))),
    ),

  subscribeToCompass: (listener) =>
    toUnsubscribe(
      'Watching the compass',
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        listener(trueHeading >= 0 ? trueHeading : magHeading),
      ),
    ),
}
