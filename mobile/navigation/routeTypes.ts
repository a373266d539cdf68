import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { CoreRouteParams } from './routes/coreRoutes'
import type { GarageRouteParams } from './routes/garageRoutes'

export type TabParams = {
  Home: undefined
  Garage: undefined
}

export type RootStackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & CoreRouteParams &
  GarageRouteParams

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>
