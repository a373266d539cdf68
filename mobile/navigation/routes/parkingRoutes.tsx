import ParkingScreen from '@/screens/parking/ParkingScreen'
import { RootStack } from '../RootStack'

export type ParkingRouteParams = {
  Parking: undefined
}

export const parkingRoutes = <RootStack.Screen name="Parking" component={ParkingScreen} />
