import type { TroubleCodeCatalog } from '@/domain/troubleCodes/troubleCode'

export interface TroubleCodesDependencies {
  /** Evaluates the tables on the first call, and returns the same catalogue on every call. */
  loadTroubleCodeCatalog: () => TroubleCodeCatalog
}
