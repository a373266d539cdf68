import { registerHeadlessTasks } from '@/runtime/createRuntime'
import { createCornerRoute, getGridPoint } from './drives'
import { flushPromises, startRuntime } from './startRuntime'
import { createDrivingFakes, TRIP_DESTINATION } from './trips'

const listButtons = ({ toolbar, page }) => {
  if (!page) {
    return [toolbar.mainButton, toolbar.searchButton, ...toolbar.iconButtons]
  }
  return page.buttons ?? page.rows ?? page.sections?.flatMap(({ rows }) => rows) ?? [page.startButton]
}

/** Acts as the driver at the car's screen. */
export const createCarDriver = ({ carDisplay, locationProvider, router }) => {
  const car = {
    getView: () => carDisplay.view,

    setConnected: async (isConnected) => {
      carDisplay.setConnected(isConnected)
      await flushPromises()
    },

    sendCommand: async (command) => {
      carDisplay.sendCommand(command)
      await flushPromises()
    },

    sendFix: async () => {
      locationProvider.sendFix(getGridPoint(0, 0))
      await flushPromises()
    },

    pressButtons: async (...labels) => {
      for (const label of labels) {
        const buttons = listButtons(carDisplay.view)
        expect(buttons.map((button) => button.label)).toContain(label)
        await car.sendCommand(buttons.find((button) => button.label === label).command)
      }
    },

    openPreview: async (route = createCornerRoute()) => {
      router.queueResult({ status: 'found', route })
      await car.sendFix()
      await car.pressButtons('Where to?', TRIP_DESTINATION.label)
    },
  }
  return car
}

/** Connects a car to a running app that has one recent destination. */
export const connectCar = async ({ fakes = undefined, isSubscribed = true, hasSeenDriveNotice = true } = {}) => {
  const app = await startRuntime({ fakes: fakes ?? (await createDrivingFakes()), isSubscribed })
  await app.stores.guidanceSettings.getState().updateSettings({ hasSeenDriveNotice })
  await app.stores.places.getState().addRecentDestination(TRIP_DESTINATION)
  registerHeadlessTasks(app.runtime)
  const car = createCarDriver(app.fakes)
  await car.setConnected(true)
  return { ...app, car }
}
