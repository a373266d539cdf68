import type { Runtime } from '@/runtime/createRuntime'
import { logError, runInBackground } from '@/utils/logError'
import type { CarCommand } from './CarView'
import { findDestination, startPlannedTrip } from './planTrip'

const applyCommand = async (runtime: Runtime, command: CarCommand): Promise<void> => {
  const { carScreen, guidanceSettings, locationPermission, mapPack, trip } = runtime.stores
  const { isOverview, setStep, setOverview, setVisible } = carScreen.getState()

  switch (command.type) {
    case 'showMap':
      return setStep({ name: 'map' })
    case 'showDestinations':
      // The driver can grant the permission in the system settings without opening the app.
      await locationPermission.getState().refreshStatus()
      return setStep({ name: 'destinations' })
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
    case 'toggleOverview':
      return setOverview(!isOverview)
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
