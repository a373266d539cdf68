import type { ScannerDependencies } from '../features/scanner'

export const createScannerDependencies = (): ScannerDependencies => ({})
