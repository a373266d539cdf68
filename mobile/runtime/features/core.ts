import type { CreateAxiosDefaults } from 'axios'
import type { AppLifecycle } from '@/adapters/appLifecycle/AppLifecycle'
import type { Billing } from '@/adapters/billing/Billing'
import type { Clock } from '@/adapters/clock/Clock'
import type { Connectivity } from '@/adapters/connectivity/Connectivity'
import type { SqlConnection } from '@/adapters/sqlite/SqlConnection'
import type { KeyValueStorage } from '@/adapters/storage/KeyValueStorage'
import type { SystemActions } from '@/adapters/system/SystemActions'
import { createDeviceStore, subscribeToResume, type DeviceStore } from '@/stores/deviceStore'
import { createEntitlementStore, type EntitlementStore } from '@/stores/entitlementStore'
import { createSettingsStore, type SettingsStore } from '@/stores/settingsStore'
import { createStorageHealthStore, type StorageHealthStore } from '@/stores/storageHealthStore'
import { runInBackground } from '@/utils/logError'
import type { Feature } from '../Feature'

export interface CoreDependencies {
  appVersion: string
  /** The server's address and, optionally, the transport that reaches it. */
  httpConfig: { baseURL: string; adapter?: CreateAxiosDefaults['adapter'] }
  /** ISO 639-1 codes, most preferred first. */
  deviceLanguageCodes: string[]
  /** Returns a random UUID. */
  createId: () => string
  openSqlConnection: () => Promise<SqlConnection>
  preferenceStorage: KeyValueStorage
  secureStorage: KeyValueStorage
  appLifecycle: AppLifecycle
  billing: Billing
  clock: Clock
  connectivity: Connectivity
  systemActions: SystemActions
}

export interface CoreStores {
  device: DeviceStore
  settings: SettingsStore
  entitlement: EntitlementStore
  storageHealth: StorageHealthStore
}

export const coreFeature: Feature<CoreStores> = {
  createStores: (dependencies) => ({
    device: createDeviceStore(dependencies),
    settings: createSettingsStore(dependencies),
    entitlement: createEntitlementStore(dependencies),
    storageHealth: createStorageHealthStore(),
  }),

  loadStores: ({ settings, entitlement }) =>
    Promise.all([settings.getState().loadSettings(), entitlement.getState().loadEntitlement()]),

  startEffects: ({ dependencies, stores: { device, entitlement } }) => {
    const refreshEntitlement = (): void =>
      runInBackground('Refreshing the entitlement', entitlement.getState().refreshEntitlement())
    refreshEntitlement()
    subscribeToResume(device, refreshEntitlement)
    dependencies.billing.subscribeToPurchases(refreshEntitlement)
  },
}
