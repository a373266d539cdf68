import type { Feature } from '../Feature'

export type ParkingDependencies = object

export type ParkingStores = object

export const parkingFeature: Feature<ParkingStores> = { createStores: () => ({}) }
