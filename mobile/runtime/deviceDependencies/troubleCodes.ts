import { loadTroubleCodeCatalog } from '@/adapters/troubleCodes/loadTroubleCodeCatalog'
import type { TroubleCodesDependencies } from '../features/troubleCodes'

export const createTroubleCodesDependencies = (): TroubleCodesDependencies => ({ loadTroubleCodeCatalog })
