import { useColorScheme } from 'react-native'
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/config/theme.config'

export const useIsDarkMode = (): boolean => useColorScheme() === 'dark'

export const useColors = (): ThemeColors => (useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS)
