import { navigationRef } from '@/navigation/RootStack'
import type { Runtime } from '@/runtime/createRuntime'
import { getControls } from './createControls'
import { loadDemoGarage } from './demoGarage'

/** Publishes `testHandle` as a global, through which browser tests arrange the state that they start from. */
export const exposeTestHandle = (runtime: Runtime): void => {
  Object.assign(globalThis, { testHandle: { runtime, navigationRef, getControls, loadDemoGarage } })
}
