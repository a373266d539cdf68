import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { useStore, type StoreApi } from 'zustand'
import { getTurnAngleDeg } from '@/domain/geo/bearing'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import Touchable from '../Touchable'
import { FLOATING_BUTTON_SHAPE } from './FloatingButton'
import { useFloatingSurface } from './useFloatingSurface'

interface CompassButtonProps {
  /** The map's bearing in degrees. It is a store, so that a frame of a rotation renders only this button. */
  bearingStore: StoreApi<number>
  onPress: () => void
}

/** Points to north, and is hidden while north is up. */
const CompassButton = ({ bearingStore, onPress }: CompassButtonProps): ReactElement | null => {
  const colors = useColors()
  const surface = useFloatingSurface()
  const { t } = useLocale()
  const needleDeg = useStore(bearingStore, (bearingDeg) => Math.round(getTurnAngleDeg(bearingDeg, 0)))

  if (needleDeg === 0) {
    return null
  }
  return (
    <Touchable
      aria-label={t('map.resetNorth')}
      onPress={onPress}
      style={[FLOATING_BUTTON_SHAPE, styles.button, surface]}
    >
      <View style={{ transform: [{ rotate: `${needleDeg}deg` }] }}>
        <Svg width={36} height={36} viewBox="-18 -18 36 36">
          <Path d="M0 -17L6.5 0H-6.5Z" fill={colors.danger} />
          <Path d="M0 15L5.6 0H-5.6Z" fill="none" stroke={colors.textSecondary} strokeWidth={1.5} />
          <Circle r={2.5} fill={colors.surface} />
        </Svg>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
})

export default CompassButton
