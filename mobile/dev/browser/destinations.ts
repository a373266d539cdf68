import type { DestinationsDependencies } from '@/runtime/features/destinations'
import { simulatedShareTarget, simulateRedirect } from '../standIns/simulatedShareTarget'

export const createBrowserDestinationsDependencies = (): DestinationsDependencies => ({
  shareTarget: simulatedShareTarget,
  fetchRedirect: simulateRedirect,
})
