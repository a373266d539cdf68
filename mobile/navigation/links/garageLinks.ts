import { navigationRef } from '../RootStack'
import { openTab, type DeepLink } from './DeepLink'

export const garageLinks: DeepLink[] = [
  { pattern: /^carvalue:\/\/garage$/, openScreen: () => openTab('Garage') },
  {
    pattern: /^carvalue:\/\/vehicle\/([\w-]+)$/,
    openScreen: ([, vehicleId]) => navigationRef.navigate('VehicleDetail', { vehicleId }),
  },
]
