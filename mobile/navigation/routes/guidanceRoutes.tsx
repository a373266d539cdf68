import GuidanceScreen from '@/screens/guidance/GuidanceScreen'
import { RootStack } from '../RootStack'

export type GuidanceRouteParams = { Guidance: undefined }

export const guidanceRoutes = (
  <RootStack.Screen name="Guidance" component={GuidanceScreen} options={{ animation: 'fade', gestureEnabled: false }} />
)
