import type { Feature } from '../Feature'

export type ScannerDependencies = object

export type ScannerStores = object

export const scannerFeature: Feature<ScannerStores> = { createStores: () => ({}) }
