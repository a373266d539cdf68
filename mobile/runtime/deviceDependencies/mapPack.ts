import type { MapPackDependencies } from '../features/mapPack'

export const createMapPackDependencies = (): MapPackDependencies => ({})
