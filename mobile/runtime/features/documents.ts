import type { Feature } from '../Feature'

export type DocumentsDependencies = object

export type DocumentsStores = object

export const documentsFeature: Feature<DocumentsStores> = { createStores: () => ({}) }
