import { cameraBarcodeScanner } from '@/adapters/barcodeScanner/cameraBarcodeScanner'
import { loadVinTables } from '@/adapters/vinTables/loadVinTables'
import type { GarageDependencies } from '../features/garage'

export const createGarageDependencies = (): GarageDependencies => ({
  barcodeScanner: cameraBarcodeScanner,
  loadVinTables,
})
