import type { AppDependencies } from '@/runtime/dependencies'
import { createBrowserCoreDependencies } from './core'
import { createBrowserGarageDependencies } from './garage'

/** The real adapters that work in a browser, and a stand-in for each of the others. */
export const createBrowserDependencies = (): AppDependencies => ({
  ...createBrowserCoreDependencies(),
  ...createBrowserGarageDependencies(),
})
