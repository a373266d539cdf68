import { createSerialQueue } from '@/utils/createSerialQueue'
import { logError } from '@/utils/logError'
import type { Runtime } from './createRuntime'
import type { Feature } from './Feature'

/**
 * Loads each feature and starts its effects. Never rejects. A feature that fails to load is tried again whenever the
 * device state changes, and its effects wait, because they would take its empty stores for deleted data.
 */
export const startFeatures = async (runtime: Runtime, features: Feature<unknown>[]): Promise<void> => {
  const { stores } = runtime
  const unloadedFeatures = new Set(features)
  const unstartedFeatures = new Set(features)

  const loadFeature = async (feature: Feature<unknown>): Promise<void> => {
    try {
      await feature.loadStores?.(stores)
      unloadedFeatures.delete(feature)
    } catch (error) {
      logError('Loading the stores of a feature', error)
    }
  }

  const canStart = (feature: Feature<unknown>): boolean =>
    [feature, ...(feature.requiredFeatures ?? [])].every((required) => !unloadedFeatures.has(required))

  const startEffects = (feature: Feature<unknown>): void => {
    unstartedFeatures.delete(feature)
    try {
      feature.startEffects?.(runtime)
    } catch (error) {
      logError('Starting the effects of a feature', error)
    }
  }

  const startRemainingFeatures = async (): Promise<void> => {
    await Promise.all([...unloadedFeatures].map(loadFeature))
    stores.storageHealth.getState().setHasUnloadedFeature(unloadedFeatures.size > 0)
    Array.from(unstartedFeatures).filter(canStart).forEach(startEffects)
  }

  await startRemainingFeatures()
  if (unloadedFeatures.size > 0) {
    const enqueueTask = createSerialQueue()
    stores.device.subscribe(() => void enqueueTask(startRemainingFeatures))
  }
}
