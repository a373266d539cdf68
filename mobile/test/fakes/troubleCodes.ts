import { loadTroubleCodeCatalog } from '@/adapters/troubleCodes/loadTroubleCodeCatalog'

export const createTroubleCodesFakes = () => ({ loadTroubleCodeCatalog: jest.fn(loadTroubleCodeCatalog) })
