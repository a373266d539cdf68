import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import IconButton from '@/components/IconButton'
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import type { MapMode } from './GuidanceMap'
import { useFloatingSurface } from '@/components/map/useFloatingSurface'

interface MapControlsProps {
  mode: MapMode
  onChangeMode: (mode: MapMode) => void
}

const MapControls = ({ mode, onChangeMode }: MapControlsProps): ReactElement => {
  const colors = useColors()
  const surface = useFloatingSurface()
  const { t } = useLocale()
  const { isMuted, updateSettings } = useStore(useStores().guidanceSettings)
  const [toggleMute] = useAsyncAction(() => updateSettings({ isMuted: !isMuted }))

  return (
    <View style={styles.controls}>
      <IconButton
        icon={isMuted ? 'volume-off' : 'volume-high'}
        label={t(isMuted ? 'guidance.unmute' : 'guidance.mute')}
        color={isMuted ? 'danger' : 'text'}
        onPress={toggleMute}
        style={[styles.button, surface]}
      />
      {mode === 'follow' ? (
        <IconButton
          icon="map-marker-path"
          label={t('guidance.overview')}
          color="text"
          onPress={() => onChangeMode('overview')}
          style={[styles.button, surface]}
        />
      ) : (
        <IconButton
          icon="navigation"
          label={t('guidance.recenter')}
          color="onPrimary"
          onPress={() => onChangeMode('follow')}
          style={[styles.button, surface, { backgroundColor: colors.primary }]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  button: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: RADIUS.pill },
})

export default MapControls
