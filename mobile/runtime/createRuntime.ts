import { createDatabase } from '@/database/Database'
import { MIGRATIONS } from '@/database/migrations'
import { createApiClient } from '@/services/apiClient'
import { loadInstallId } from '@/services/installId'
import { cacheSuccess } from '@/utils/cacheSuccess'
import type { AppDependencies, StoreDependencies } from './dependencies'
import { coreFeature, type CoreStores } from './features/core'
import { garageFeature, type GarageStores } from './features/garage'
import { valuationFeature, type ValuationStores } from './features/valuation'
import { mapPackFeature, type MapPackStores } from './features/mapPack'
import { destinationsFeature, type DestinationsStores } from './features/destinations'
import { guidanceFeature, type GuidanceStores } from './features/guidance'
import { carScreenFeature, type CarScreenStores } from './features/carScreen'
import { parkingFeature, type ParkingStores } from './features/parking'
import { scannerFeature, type ScannerStores } from './features/scanner'
import { deadlinesFeature, type DeadlinesStores } from './features/deadlines'
import { noticesFeature, type NoticesStores } from './features/notices'
import { documentsFeature, type DocumentsStores } from './features/documents'
import { importCostsFeature, type ImportCostsStores } from './features/importCosts'
import { startFeatures } from './startFeatures'

export type Stores = CoreStores &
  GarageStores &
  ValuationStores &
  MapPackStores &
  DestinationsStores &
  GuidanceStores &
  CarScreenStores &
  ParkingStores &
  ScannerStores &
  DeadlinesStores &
  NoticesStores &
  DocumentsStores &
  ImportCostsStores

/** The app without its screens. Background tasks, widgets and the car screen use it without mounting `App`. */
export interface Runtime {
  dependencies: AppDependencies
  stores: Stores
  /**
   * Migrates, loads the stores and starts their effects, once. Rejects only when the database or the preferences cannot
   * be opened at all; the next call then tries again.
   */
  ensureStarted(): Promise<void>
}

/** Every feature but the core, in the order in which their effects start. */
const FEATURES = [
  garageFeature,
  valuationFeature,
  mapPackFeature,
  destinationsFeature,
  guidanceFeature,
  carScreenFeature,
  parkingFeature,
  scannerFeature,
  deadlinesFeature,
  noticesFeature,
  documentsFeature,
  importCostsFeature,
]

const createStores = (dependencies: StoreDependencies): Stores => ({
  ...coreFeature.createStores(dependencies),
  ...garageFeature.createStores(dependencies),
  ...valuationFeature.createStores(dependencies),
  ...mapPackFeature.createStores(dependencies),
  ...destinationsFeature.createStores(dependencies),
  ...guidanceFeature.createStores(dependencies),
  ...carScreenFeature.createStores(dependencies),
  ...parkingFeature.createStores(dependencies),
  ...scannerFeature.createStores(dependencies),
  ...deadlinesFeature.createStores(dependencies),
  ...noticesFeature.createStores(dependencies),
  ...documentsFeature.createStores(dependencies),
  ...importCostsFeature.createStores(dependencies),
})

export const createRuntime = (dependencies: AppDependencies): Runtime => {
  const { httpConfig, connectivity, secureStorage, createId, openSqlConnection } = dependencies
  const getInstallId = cacheSuccess(() => loadInstallId(secureStorage, createId))
  const database = createDatabase(openSqlConnection, MIGRATIONS, () =>
    stores.storageHealth.getState().reportDamagedRow(),
  )
  const stores: Stores = createStores({
    ...dependencies,
    database,
    apiClient: createApiClient({ httpConfig, connectivity, getInstallId }),
  })

  const runtime: Runtime = {
    dependencies,
    stores,
    ensureStarted: cacheSuccess(async () => {
      await Promise.all([database.ensureOpen(), coreFeature.loadStores?.(stores)])
      coreFeature.startEffects?.(runtime)
      await startFeatures(runtime, FEATURES)
    }),
  }
  return runtime
}

/** An entry point calls this at module scope, because the system can start the app without mounting `App`. */
export const registerHeadlessTasks = (runtime: Runtime): void =>
  FEATURES.forEach((feature) => feature.registerHeadlessTasks?.(runtime))
