import type { Feature } from '../Feature'

export type DestinationsDependencies = object

export type DestinationsStores = object

export const destinationsFeature: Feature<DestinationsStores> = { createStores: () => ({}) }
