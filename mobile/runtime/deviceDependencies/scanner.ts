import { createBleLink } from '@/adapters/obd/createBleLink'
import { createWifiLink } from '@/adapters/obd/createWifiLink'
import { scanForBleDevices } from '@/adapters/obd/scanForBleDevices'
import type { ScannerDependencies } from '../features/scanner'

export const createScannerDependencies = (): ScannerDependencies => ({
  createObdLink: (address) => (address.transport === 'wifi' ? createWifiLink(address) : createBleLink(address)),
  searchBleDevices: scanForBleDevices,
})
