import { act, render } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'
import { autoPlayDisplay } from '@/carScreen/autoPlay/autoPlayDisplay'
import { registerHeadlessTasks } from '@/runtime/createRuntime'
import { startTrip } from '@/stores/workflows/trip/startTrip'
import { getGridPoint } from '../support/drives'
import { flushPromises, startRuntime } from '../support/startRuntime'
import { createDrivingFakes, driveAlong, TRIP_DESTINATION } from '../support/trips'
import { hybridObjects } from './nitroMock'

const { AutoPlay } = hybridObjects
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')

/** Calls a function that the app has passed to native code. */
export const invokeCallback = async (callback, ...values) => {
  callback(...values)
  await flushPromises()
}

export const emitConnectionEvent = (eventName) =>
  invokeCallback(AutoPlay.addListener.mock.calls.findLast(([name]) => name === eventName)[1])

/** Runs the app on the real adapter, with a visible car screen, a position and one recent destination. */
export const connectAutoPlay = async ({ isSubscribed = true } = {}) => {
  const fakes = { ...(await createDrivingFakes()), carDisplay: autoPlayDisplay }
  const app = await startRuntime({ fakes, isSubscribed })
  await app.stores.guidanceSettings.getState().updateSettings({ hasSeenDriveNotice: true })
  await app.stores.places.getState().addRecentDestination(TRIP_DESTINATION)
  registerHeadlessTasks(app.runtime)
  await emitConnectionEvent('didConnect')
  await invokeCallback(AutoPlay.addListenerRenderState.mock.lastCall[1], 'didAppear')
  await invokeCallback(fakes.locationProvider.sendFix, getGridPoint(0, 0))
  return app
}

export const driveWithAutoPlay = async (route, distanceM = 0) => {
  const app = await connectAutoPlay()
  await startTrip(app.runtime, TRIP_DESTINATION, route)
  await driveAlong(app.fakes, route, 0, distanceM)
  return app
}

/** Renders the React root that the app has registered for the car's screen. */
export const renderSurface = async (colorScheme = 'light') => {
  const Root = registerComponent.mock.lastCall[1]()
  render(<Root colorScheme={colorScheme} />)
  await act(flushPromises)
}
