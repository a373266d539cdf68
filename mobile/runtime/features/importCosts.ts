import type { Feature } from '../Feature'

export type ImportCostsStores = object

export const importCostsFeature: Feature<ImportCostsStores> = { createStores: () => ({}) }
