import type { ParkingDependencies } from '../features/parking'

export const createParkingDependencies = (): ParkingDependencies => ({})
