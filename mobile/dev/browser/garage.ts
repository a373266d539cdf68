import { loadVinTables } from '@/adapters/vinTables/loadVinTables'
import type { GarageDependencies } from '@/runtime/features/garage'
import { simulatedBarcodeScanner } from '../standIns/simulatedBarcodeScanner'

export const createBrowserGarageDependencies = (): GarageDependencies => ({
  barcodeScanner: simulatedBarcodeScanner,
  loadVinTables,
})
