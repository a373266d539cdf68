import type { Billing } from '@/adapters/billing/Billing'
import type { AppDependencies } from '../dependencies'
import { createCoreDependencies } from './core'
import { createGarageDependencies } from './garage'

/** Creates the real adapter for every capability of a phone. */
export const createDeviceDependencies = (apiUrl: string, billing: Billing): AppDependencies => ({
  ...createCoreDependencies(apiUrl, billing),
  ...createGarageDependencies(),
})
