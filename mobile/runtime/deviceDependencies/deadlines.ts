import type { DeadlinesDependencies } from '../features/deadlines'

export const createDeadlinesDependencies = (): DeadlinesDependencies => ({})
