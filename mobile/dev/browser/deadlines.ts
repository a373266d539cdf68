import type { DeadlinesDependencies } from '@/runtime/features/deadlines'

export const createBrowserDeadlinesDependencies = (): DeadlinesDependencies => ({})
