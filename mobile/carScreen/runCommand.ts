import type { Runtime } from '@/runtime/createRuntime'
import { logError, runInBackground } from '@/utils/logError'
import type { CarCommand } from './CarView'
import { findDestination, startPlannedTrip } from './planTrip'
import { findNearby, searchText } from './searchPlaces'

const applyCommand = async (runtime: Runtime, command: CarCommand): Promise<void> => {
  const { carScreen, guidanceSettings, locationPermission, mapPack, trip } = runtime.stores
  const { setStep, setOverview, setVisible, zoomMap, dragMap } = carScreen.getState()

  switch (command.type) {
    case 'showMap':
      return setStep({ name: 'map' })
    case 'showDestinations':
      // The driver can grant the permission in the system settings without opening the app.
      await locationPermission.getState().refreshStatus()
      return setStep({ name: 'destinations' })
    case 'showSearch':
      await locationPermission.getState().refreshStatus()
      return setStep({ name: 'search', query: '', results: [], origin: null })
    case 'searchText':
      return searchText(runtime.stores, command.query)
    case 'findNearby':
      return findNearby(runtime.stores, command.category)
    case 'selectDestination':
      return setStep({ name: 'routing', destination: command.destination })
    case 'findDestination': {
      if (mapPack.getState().status !== 'ready') {
        return setStep({ name: 'destinations' })
      }
      const destination = await findDestination(runtime, command.coordinate, command.query)
      return setStep(destination ? { name: 'routing', destination } : { name: 'notFound' })
    }
    case 'startTrip':
      return startPlannedTrip(runtime, command.acceptedNotice)
    case 'askToEndTrip':
      return setStep({ name: 'endTrip' })
    case 'endTrip':
      return trip.getState().endTrip()
    case 'toggleMute': {
      const { isMuted, updateSettings } = guidanceSettings.getState()
      return runInBackground('Saving the mute setting', updateSettings({ isMuted: !isMuted }))
    }
    case 'showOverview':
      return setOverview(true)
    case 'recenterMap':
      return setOverview(false)
    case 'zoomMap':
      return zoomMap(command.zoomDelta)
    case 'dragMap':
      return dragMap(command.translation)
    case 'setVisible':
      setVisible(command.isVisible)
      return locationPermission.getState().refreshStatus()
  }
}

/** Starts the runtime first, since the car can launch the app. Never rejects: a failure becomes a step. */
export const runCommand = async (runtime: Runtime, command: CarCommand): Promise<void> => {
  let isStarted = false
  try {
    await runtime.ensureStarted()
    isStarted = true
    await applyCommand(runtime, command)
  } catch (error) {
    logError(`Running the car command ${command.type}`, error)
    runtime.stores.carScreen.getState().setStep({ name: isStarted ? 'actionFailed' : 'startupFailed' })
  }
}
