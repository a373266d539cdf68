import type { MapPackDependencies } from '@/runtime/features/mapPack'

export const createBrowserMapPackDependencies = (): MapPackDependencies => ({})
