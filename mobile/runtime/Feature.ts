import type { Runtime, Stores } from './createRuntime'
import type { StoreDependencies } from './dependencies'

/** How a feature takes part in startup. */
export interface Feature<FeatureStores> {
  /** Must not perform I/O. */
  createStores(dependencies: StoreDependencies): FeatureStores
  /** Reads stored data before the first screen shows, and again after a rejection. Never uses the network. */
  loadStores?(stores: Stores): Promise<unknown>
  /** The features whose stored data `startEffects` acts on. */
  requiredFeatures?: Feature<unknown>[]
  /** Runs once, after this feature and `requiredFeatures` have loaded: starts subscriptions and background work. */
  startEffects?(runtime: Runtime): void
  /** Registers handlers that the system calls without a screen. Each must first await `runtime.ensureStarted()`. */
  registerHeadlessTasks?(runtime: Runtime): void
}
