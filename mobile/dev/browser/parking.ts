import type { ParkingDependencies } from '@/runtime/features/parking'

export const createBrowserParkingDependencies = (): ParkingDependencies => ({})
