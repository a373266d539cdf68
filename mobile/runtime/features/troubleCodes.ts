import type { TroubleCodeCatalog } from '@/domain/troubleCodes/troubleCode'
import type { Feature } from '../Feature'

export interface TroubleCodesDependencies {
  /** Evaluates the tables on the first call, and returns the same catalogue on every call. */
  loadTroubleCodeCatalog: () => TroubleCodeCatalog
}

export type TroubleCodesStores = object

export const troubleCodesFeature: Feature<TroubleCodesStores> = { createStores: () => ({}) }
