import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { RootStackParams } from './routeTypes'

export const useAppNavigation = (): NativeStackNavigationProp<RootStackParams> =>
  useNavigation<NativeStackNavigationProp<RootStackParams>>()
