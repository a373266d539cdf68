import NoticesScreen from '@/screens/notices/NoticesScreen'
import QrCardScreen from '@/screens/qrCard/QrCardScreen'
import { RootStack } from '../RootStack'

export type NoticesRouteParams = {
  Notices: undefined
  /** Without a vehicle, the screen offers the whole garage. */
  QrCard: { vehicleId: string } | undefined
}

export const noticesRoutes = (
  <>
    <RootStack.Screen name="Notices" component={NoticesScreen} />
    <RootStack.Screen name="QrCard" component={QrCardScreen} />
  </>
)
