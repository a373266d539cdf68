import Constants from 'expo-constants'
import type { AppDependencies } from '@/runtime/dependencies'
import { createDeviceDependencies } from '@/runtime/deviceDependencies'
import { getDevApiUrl } from './devApiUrl'
import { fakeBilling } from './standIns/fakeBilling'

/** The real adapters, except billing. The server runs on the computer that serves the bundle. */
export const createPhoneDependencies = (): AppDependencies => {
  const [hostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':')
  return createDeviceDependencies(getDevApiUrl(hostname), fakeBilling)
}
