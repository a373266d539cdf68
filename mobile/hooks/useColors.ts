import { useContext } from 'react'
import { useColorScheme } from 'react-native'
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/config/theme.config'
import { DarkModeContext } from '@/context/DarkModeContext'

export const useIsDarkMode = (): boolean => {
  const isPhoneDark = useColorScheme() === 'dark'
  return useContext(DarkModeContext) ?? isPhoneDark
}

export const useColors = (): ThemeColors => (useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS)
