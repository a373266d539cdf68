import { createRuntime } from '@/runtime/createRuntime'
import { createFakes } from '../fakes'

/** Resolves once the work that the fakes can complete without a timer is done. */
export const flushPromises = () => new Promise(jest.requireActual('node:timers').setImmediate)

/** Starts the app without screens. Passing the `fakes` of an earlier runtime restarts on the same stored data. */
export const startRuntime = async ({ fakes = createFakes(), isSubscribed = false, vehicles = [] } = {}) => {
  if (isSubscribed) {
    fakes.billing.setSubscription({ plan: 'yearly', expiresAt: null })
  }
  const runtime = createRuntime(fakes)
  await runtime.ensureStarted()
  await flushPromises()

  const vehicleIds = []
  for (const details of vehicles) {
    vehicleIds.push(await runtime.stores.garage.getState().addVehicle(details))
  }
  await flushPromises()
  return { runtime, stores: runtime.stores, fakes, vehicleIds }
}
