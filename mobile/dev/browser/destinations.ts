import type { DestinationsDependencies } from '@/runtime/features/destinations'

export const createBrowserDestinationsDependencies = (): DestinationsDependencies => ({})
