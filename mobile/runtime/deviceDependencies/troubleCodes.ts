import type { TroubleCodesDependencies } from '../features/troubleCodes'

export const createTroubleCodesDependencies = (): TroubleCodesDependencies => ({})
