import type { ScannerDependencies } from '@/runtime/features/scanner'
import { createSimulatedScanner } from '../standIns/obd/createSimulatedScanner'
import { scannerControls } from '../standIns/obd/scannerControls'

export const createBrowserScannerDependencies = (): ScannerDependencies => createSimulatedScanner(scannerControls)
