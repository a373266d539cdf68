import type { ViewStyle } from 'react-native'
import { FLOATING_SHADOW } from '@/config/theme.config'
import { useColors, useIsDarkMode } from '@/hooks/useColors'

/** The style of a view above the map. A shadow does not show on the night map, so an outline takes its place. */
export const useFloatingSurface = (): ViewStyle => {
  const colors = useColors()
  return {
    backgroundColor: colors.surface,
    boxShadow: useIsDarkMode() ? `0 0 0 1px ${colors.outlineStrong}` : FLOATING_SHADOW,
  }
}
