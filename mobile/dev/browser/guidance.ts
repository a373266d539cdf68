import type { GuidanceDependencies } from '@/runtime/features/guidance'
import { simulatedLocationProvider } from '../standIns/simulatedLocation'

export const createBrowserGuidanceDependencies = (): GuidanceDependencies => ({
  locationProvider: simulatedLocationProvider,
})
