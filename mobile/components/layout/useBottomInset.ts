import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

export const useIsTabScreen = (): boolean => useContext(BottomTabBarHeightContext) !== undefined

/** The space that a screen leaves for the home bar. On a tab screen, the tab bar leaves it. */
export const useBottomInset = (): number => {
  const { bottom } = useSafeAreaInsets()
  return useIsTabScreen() ? 0 : bottom
}
