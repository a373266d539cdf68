import { deviceLocationProvider } from '@/adapters/location/deviceLocationProvider'
import type { GuidanceDependencies } from '../features/guidance'

export const createGuidanceDependencies = (): GuidanceDependencies => ({ locationProvider: deviceLocationProvider })
