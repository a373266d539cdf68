import type { Unsubscribe } from '@/adapters/Unsubscribe'
import { LOCALES } from '@/lang/locale'
import type { Runtime } from '@/runtime/createRuntime'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { runInBackground } from '@/utils/logError'

const syncBackgroundTask = async ({ dependencies: { backgroundLocation }, stores }: Runtime): Promise<void> => {
  const { trip, setForegroundOnly } = stores.trip.getState()
  // A task that an earlier process left can be registered and yet deliver nothing, so it is started afresh.
  // In the background it is left running, because Android would refuse to start it again.
  if (!trip || stores.device.getState().isForeground) {
    await backgroundLocation.stopUpdates()
  }
  if (!trip) {
    return
  }

  let isStarted = false
  try {
    if ((await backgroundLocation.permission.getStatus()) === 'granted') {
      const { t } = LOCALES[stores.settings.getState().language]
      await backgroundLocation.startUpdates({ title: t('guidance.trackingNotice'), body: trip.destination.label })
      isStarted = true
    }
  } finally {
    setForegroundOnly(!isStarted)
  }
}

/** Feeds fixes and clock ticks to the trip store while a trip is under way, and at no other time. */
export const trackTrips = (runtime: Runtime): void => {
  const { dependencies, stores } = runtime
  const enqueueTask = createSerialQueue()
  let subscriptions: Unsubscribe[] = []

  const restartTracking = (): void => {
    const { trip, handleFix, handleClockTick } = stores.trip.getState()
    subscriptions.forEach((unsubscribe) => unsubscribe())
    subscriptions = trip
      ? [
          dependencies.locationProvider.subscribeToFixes(handleFix),
          dependencies.tripClock.subscribeToSeconds(handleClockTick),
        ]
      : []
    runInBackground(
      'Updating the background location task',
      enqueueTask(() => syncBackgroundTask(runtime)),
    )
  }

  restartTracking()
  stores.trip.subscribe(({ trip }, previous) => {
    if (trip !== previous.trip) {
      restartTracking()
    }
  })
  // The driver may be back from the system settings, having allowed location or switched it on.
  stores.device.subscribe(({ isForeground }, previous) => {
    if (isForeground && !previous.isForeground && stores.trip.getState().trip) {
      restartTracking()
    }
  })
}
