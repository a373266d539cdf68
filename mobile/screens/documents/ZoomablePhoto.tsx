import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import IconButton from '@/components/IconButton'
import { DARK_COLORS, FLOATING_SHADOW, RADIUS, SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import type { PageOffset } from '@/utils/createSwipeGesture'
import { useZoom } from './useZoom'

interface ZoomablePhotoProps {
  uri: string
  label: string
  onError: () => void
  onSwipe: (pageOffset: PageOffset) => void
}

const BUTTON_ZOOM_FACTOR = 2

const ZoomablePhoto = ({ onSwipe, ...photoProps }: ZoomablePhotoProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const { PhotoView } = useDependencies()
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 })
  const [aspectRatio, setAspectRatio] = useState(1)
  const { gesture, photoStyle, multiplyScale } = useZoom(
    { viewportWidth: width, viewportHeight: height, aspectRatio },
    onSwipe,
  )

  return (
    <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, photoStyle]}>
            <PhotoView {...photoProps} onLoad={setAspectRatio} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { backgroundColor: colors.surfaceMuted }]}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('documents.zoomOut')}
          color="text"
          onPress={() => multiplyScale(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('documents.zoomIn')}
          color="text"
          onPress={() => multiplyScale(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.background },
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
})

export default ZoomablePhoto
