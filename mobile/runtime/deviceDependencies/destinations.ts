import type { DestinationsDependencies } from '../features/destinations'

export const createDestinationsDependencies = (): DestinationsDependencies => ({})
