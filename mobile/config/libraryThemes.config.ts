import { DefaultTheme, type Theme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'
import { FONTS, type ThemeColors } from './theme.config'

export const createPaperTheme = (colors: ThemeColors, isDarkMode: boolean): MD3Theme => {
  const baseTheme = isDarkMode ? MD3DarkTheme : MD3LightTheme
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceMuted,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outlineStrong,
      outlineVariant: colors.outline,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  }
}

export const createNavigationTheme = (colors: ThemeColors, isDarkMode: boolean): Theme => ({
  dark: isDarkMode,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.outline,
    notification: colors.info,
  },
})
