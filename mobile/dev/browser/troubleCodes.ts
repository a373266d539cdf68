import type { TroubleCodesDependencies } from '@/runtime/features/troubleCodes'

export const createBrowserTroubleCodesDependencies = (): TroubleCodesDependencies => ({})
