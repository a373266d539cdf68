import type { Feature } from '../Feature'

export type TroubleCodesDependencies = object

export type TroubleCodesStores = object

export const troubleCodesFeature: Feature<TroubleCodesStores> = { createStores: () => ({}) }
