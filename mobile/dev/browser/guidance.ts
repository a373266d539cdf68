import type { GuidanceDependencies } from '@/runtime/features/guidance'

export const createBrowserGuidanceDependencies = (): GuidanceDependencies => ({})
