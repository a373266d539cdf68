import type { Runtime, Stores } from './createRuntime'
import type { StoreDependencies } from './dependencies'

/** How a feature takes part in startup. */
export interface Feature<FeatureStores> {
  /** Must not perform I/O. */
  createStores(dependencies: StoreDependencies): FeatureStores
  /** Reads stored data before the first screen shows. Never uses the network. */
  loadStores?(stores: Stores): Promise<unknown>
  /** Runs once, after every feature has loaded: subscribes to stores and starts background work. */
  startEffects?(runtime: Runtime): void
  /** Registers handlers that the system calls without a screen. Each must first await `runtime.ensureStarted()`. */
  registerHeadlessTasks?(runtime: Runtime): void
}
