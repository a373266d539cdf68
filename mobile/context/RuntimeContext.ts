import { createContext, useContext } from 'react'
import type { Runtime, Stores } from '@/runtime/createRuntime'
import type { AppDependencies } from '@/runtime/dependencies'

export const RuntimeContext = createContext<Runtime | null>(null)

export const useRuntime = (): Runtime => {
  const runtime = useContext(RuntimeContext)
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider')
  }
  return runtime
}

export const useStores = (): Stores => useRuntime().stores

export const useDependencies = (): AppDependencies => useRuntime().dependencies
