import { navigationRef } from '../RootStack'
import type { DeepLink } from './DeepLink'

export const noticesLinks: DeepLink[] = [
  { pattern: /^carvalue:\/\/notices$/, openScreen: () => navigationRef.navigate('Notices') },
  {
    pattern: /^carvalue:\/\/qr-card\/([\w-]+)$/,
    openScreen: ([, vehicleId]) => navigationRef.navigate('QrCard', { vehicleId }),
  },
]
