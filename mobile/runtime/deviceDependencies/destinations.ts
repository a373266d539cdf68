import { deviceShareTarget } from '@/adapters/links/deviceShareTarget'
import { fetchRedirect } from '@/adapters/links/fetchRedirect'
import type { DestinationsDependencies } from '../features/destinations'

export const createDestinationsDependencies = (): DestinationsDependencies => ({
  shareTarget: deviceShareTarget,
  fetchRedirect,
})
