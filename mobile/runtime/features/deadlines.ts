import type { Feature } from '../Feature'

export type DeadlinesDependencies = object

export type DeadlinesStores = object

export const deadlinesFeature: Feature<DeadlinesStores> = { createStores: () => ({}) }
