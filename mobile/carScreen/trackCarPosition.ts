import type { Unsubscribe } from '@/adapters/Unsubscribe'
import type { LocationFix } from '@/domain/guidance/LocationFix'
import type { Runtime } from '@/runtime/createRuntime'

/** Follows the position while the car shows the app or a trip is under way. */
export const trackCarPosition = ({ dependencies, stores }: Runtime): Unsubscribe[] => {
  const { carScreen, device, locationPermission, trip } = stores
  let unsubscribeFromFixes: Unsubscribe | null = null

  const handleFix = (fix: LocationFix): void => {
    carScreen.getState().setFix(fix)
    if (trip.getState().isForegroundOnly) {
      trip.getState().handleFix(fix)
    }
  }

  const stopTracking = (): void => {
    unsubscribeFromFixes?.()
    unsubscribeFromFixes = null
  }

  const syncTracking = (): void => {
    const { isVisible, fix, setFix } = carScreen.getState()
    if (locationPermission.getState().status === 'granted' && (isVisible || trip.getState().trip)) {
      unsubscribeFromFixes ??= dependencies.locationProvider.subscribeToFixes(handleFix)
    } else {
      stopTracking()
      if (fix) {
        setFix(null)
      }
    }
  }

  return [
    stopTracking,
    carScreen.subscribe(syncTracking),
    locationPermission.subscribe(syncTracking),
    trip.subscribe(syncTracking),
    // Android pauses the existing subscriptions when the phone's screen leaves the app, but serves a new one.
    device.subscribe(({ isForeground }, previous) => {
      if (!isForeground && previous.isForeground) {
        stopTracking()
        syncTracking()
      }
    }),
  ]
}
