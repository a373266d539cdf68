import type { ScannerDependencies } from '@/runtime/features/scanner'

export const createBrowserScannerDependencies = (): ScannerDependencies => ({})
