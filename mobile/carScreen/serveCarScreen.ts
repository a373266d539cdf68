import type { Unsubscribe } from '@/adapters/Unsubscribe'
import type { Runtime, Stores } from '@/runtime/createRuntime'
import { runInBackground } from '@/utils/logError'
import { routeSelectedDestinations } from './planTrip'
import { runCommand } from './runCommand'
import { trackCarPosition } from './trackCarPosition'
import { buildCarView } from './view/buildCarView'
import { readCarInputs, subscribeToCarInputs } from './view/carInputs'

/** Closes the car's menus when a trip starts or ends, whether in the car or on the phone. */
const followTrips = ({ carScreen, trip: tripStore }: Stores): Unsubscribe =>
  tripStore.subscribe(({ trip, arrival }, previous) => {
    if (trip !== previous.trip) {
      carScreen.getState().setStep({ name: arrival ? 'arrived' : 'map' })
      carScreen.getState().setOverview(false)
    }
  })

const connectCar = (runtime: Runtime): Unsubscribe => {
  const { dependencies, stores } = runtime
  const { setStep, setOverview, setVisible, setFix } = stores.carScreen.getState()
  setStep({ name: 'loading' })
  const session = dependencies.carDisplay.openSession(runtime, (command) => void runCommand(runtime, command))

  const showCurrentView = async (): Promise<void> => {
    if (stores.carScreen.getState().step.name !== 'loading') {
      await session.showView(buildCarView(readCarInputs(runtime)))
    }
  }

  const subscriptions = [
    followTrips(stores),
    routeSelectedDestinations(runtime),
    ...trackCarPosition(runtime),
    ...subscribeToCarInputs(stores, () => runInBackground('Updating the car screen', showCurrentView())),
  ]
  void runCommand(runtime, { type: 'showMap' })

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe())
    session.closeSession()
    setVisible(false)
    setOverview(false)
    setFix(null)
  }
}

/** Shows the app on each car that connects. It needs no phone screen, and does nothing between connections. */
export const serveCarScreen = (runtime: Runtime): void => {
  let disconnectCar: Unsubscribe | null = null
  runtime.dependencies.carDisplay.subscribeToConnection((isConnected) => {
    disconnectCar?.()
    disconnectCar = isConnected ? connectCar(runtime) : null
  })
}
