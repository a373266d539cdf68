import type { Feature } from '../Feature'

export type GuidanceDependencies = object

export type GuidanceStores = object

export const guidanceFeature: Feature<GuidanceStores> = { createStores: () => ({}) }
