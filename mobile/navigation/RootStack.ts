import { createNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { RootStackParams } from './routeTypes'

export const RootStack = createNativeStackNavigator<RootStackParams>()

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParams>()
