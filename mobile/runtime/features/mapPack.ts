import type { Feature } from '../Feature'

export type MapPackDependencies = object

export type MapPackStores = object

export const mapPackFeature: Feature<MapPackStores> = { createStores: () => ({}) }
