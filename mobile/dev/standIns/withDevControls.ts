import type { AppDependencies } from '@/runtime/dependencies'
import { waitForControls } from '../createControls'
import { adjustableClock } from './adjustableClock'
import { createSwitchableConnectivity } from './switchableConnectivity'
import { createSwitchableLocation } from './switchableLocation'

/** Puts adapters under the developer panel's control, on a phone and in a browser alike. */
export const withDevControls = (dependencies: AppDependencies): AppDependencies => ({
  ...dependencies,
  // Startup waits for the database, so this also makes it wait for the saved controls.
  openSqlConnection: () => waitForControls().then(dependencies.openSqlConnection),
  clock: adjustableClock,
  connectivity: createSwitchableConnectivity(dependencies.connectivity),
  ...createSwitchableLocation(dependencies),
})
