import { createDatabase } from '@/database/Database'
import { MIGRATIONS } from '@/database/migrations'
import { createApiClient } from '@/services/apiClient'
import { loadInstallId } from '@/services/installId'
import { cacheSuccess } from '@/utils/cacheSuccess'
import type { AppDependencies, StoreDependencies } from './dependencies'
import { coreFeature, type CoreStores } from './features/core'
import { garageFeature, type GarageStores } from './features/garage'

export type Stores = CoreStores & GarageStores

/** The app without its screens. Background tasks, widgets and the car screen use it without mounting `App`. */
export interface Runtime {
  dependencies: AppDependencies
  stores: Stores
  /** Migrates, loads the stores and starts their effects, once. After a rejection, the next call tries again. */
  ensureStarted(): Promise<void>
  /** Reads every store from storage again. */
  reloadStores(): Promise<void>
}

const FEATURES = [coreFeature, garageFeature]

const createStores = (dependencies: StoreDependencies): Stores => ({
  ...coreFeature.createStores(dependencies),
  ...garageFeature.createStores(dependencies),
})

export const createRuntime = (dependencies: AppDependencies): Runtime => {
  const { httpConfig, connectivity, secureStorage, createId, openSqlConnection } = dependencies
  const getInstallId = cacheSuccess(() => loadInstallId(secureStorage, createId))
  const stores = createStores({
    ...dependencies,
    database: createDatabase(openSqlConnection, MIGRATIONS),
    apiClient: createApiClient({ httpConfig, connectivity, getInstallId }),
  })

  const runtime: Runtime = {
    dependencies,
    stores,
    ensureStarted: cacheSuccess(async () => {
      await runtime.reloadStores()
      FEATURES.forEach((feature) => feature.startEffects?.(runtime))
    }),
    reloadStores: async () => {
      await Promise.all(FEATURES.map((feature) => feature.loadStores(stores)))
    },
  }
  return runtime
}
