import type { SearchBleDevices } from '@/adapters/obd/SearchBleDevices'
import type { AdapterAddress } from '@/domain/obd/transport/adapterAddress'
import type { ObdLink } from '@/domain/obd/transport/ObdLink'
import { createBleSearchStore, type BleSearchStore } from '@/stores/bleSearchStore'
import { createLiveDataStore, type LiveDataStore } from '@/stores/liveDataStore'
import { createObdConnectionStore, type ObdConnectionStore } from '@/stores/obdConnectionStore'
import { createScansStore, type ScansStore } from '@/stores/scansStore'
import type { Feature } from '../Feature'

export interface ScannerDependencies {
  createObdLink: (address: AdapterAddress) => ObdLink
  searchBleDevices: SearchBleDevices
}

export interface ScannerStores {
  scans: ScansStore
  obdConnection: ObdConnectionStore
  bleSearch: BleSearchStore
  liveData: LiveDataStore
}

export const scannerFeature: Feature<ScannerStores> = {
  createStores: (dependencies) => ({
    scans: createScansStore(dependencies),
    obdConnection: createObdConnectionStore(dependencies),
    bleSearch: createBleSearchStore(dependencies),
    liveData: createLiveDataStore(),
  }),

  loadStores: ({ scans, obdConnection }) =>
    Promise.all([scans.getState().loadScans(), obdConnection.getState().loadLastAdapter()]),
}
