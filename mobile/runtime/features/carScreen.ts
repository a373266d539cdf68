import type { Feature } from '../Feature'

export type CarScreenDependencies = object

export type CarScreenStores = object

export const carScreenFeature: Feature<CarScreenStores> = { createStores: () => ({}) }
