import type { Destination } from '@/domain/destinations/destination'
import { getStartTripAccess } from '@/domain/entitlement/access'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import type { Runtime } from '@/runtime/createRuntime'
import { runInBackground } from '@/utils/logError'

export type StartTripResult = 'started' | 'needsSubscription' | 'needsLocation'

/** Starts guidance in place of any trip under way. It needs no screen, and asks for no permission or confirmation. */
export const startTrip = async (
  { dependencies, stores }: Runtime,
  destination: Destination,
  route: DrivingRoute,
): Promise<StartTripResult> => {
  if (getStartTripAccess(stores.entitlement.getState()) !== 'full') {
    return 'needsSubscription'
  }
  if ((await dependencies.locationProvider.permission.getStatus()) !== 'granted') {
    return 'needsLocation'
  }
  stores.trip.getState().createTrip(destination, route)
  return 'started'
}

/** The free drive is spent by a trip's first fix, so a trip that never gets a signal costs nothing. */
export const spendFreeDriveOnFirstFix = ({ stores: { trip, entitlement } }: Runtime): void => {
  trip.subscribe(({ guidance }) => {
    if (guidance?.signal === 'good' && !entitlement.getState().usedFreeDrive) {
      runInBackground('Recording the free drive', entitlement.getState().markFreeDriveUsed())
    }
  })
}
