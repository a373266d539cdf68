import { DefaultTheme as DefaultNavigationTheme, type Theme } from '@react-navigation/native'
import { configureFonts, DefaultTheme as DefaultPaperTheme, type MD3Theme } from 'react-native-paper'
import { FONTS, type ThemeColors } from './theme.config'

/** Importing `MD3DarkTheme` or `MD3LightTheme` would bundle all of Paper, because its Babel plugin cannot map them. */
export const createPaperTheme = (colors: ThemeColors, isDarkMode: boolean): MD3Theme => ({
  ...DefaultPaperTheme,
  dark: isDarkMode,
  fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
  colors: {
    ...DefaultPaperTheme.colors,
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
  },
})

export const createNavigationTheme = (colors: ThemeColors, isDarkMode: boolean): Theme => ({
  dark: isDarkMode,
  fonts: DefaultNavigationTheme.fonts,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.outline,
    notification: colors.info,
  },
})
