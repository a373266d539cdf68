import type { GuidanceDependencies } from '../features/guidance'

export const createGuidanceDependencies = (): GuidanceDependencies => ({})
