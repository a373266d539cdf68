import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { createStore } from 'zustand'
import type { CameraOffset, MapCamera, MapPadding, MapViewHandle, MapViewProps } from '@/adapters/mapView/MapView'
import { SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import type { MapInstallation } from '@/domain/mapPack/installation'
import { createMapStyle } from '@/domain/mapStyle/createMapStyle'
import { DAY_PALETTE, NIGHT_PALETTE } from '@/domain/mapStyle/palettes'
import { useIsDarkMode } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import AppText from '../AppText'
import CompassButton from './CompassButton'
import FollowArrow from './FollowArrow'
import { MOVE_DURATION_MS, type MapSize } from './getCameraMove'
import { useCameraMove } from './useCameraMove'
import { useMapOverlays, type MapContent } from './useMapOverlays'

export interface MapOptions extends MapContent, Pick<MapViewProps, 'onPress' | 'onLongPress' | 'onUserPan'> {
  /** The map moves when the value changes. Null leaves it where the user has put it. */
  camera: MapCamera | null
  cameraOffset?: CameraOffset
  /** The edges that other views cover. */
  padding?: MapPadding
  /** A button for the bottom right corner, below the compass. */
  control?: ReactNode
}

interface MapCanvasProps extends MapOptions {
  installation: MapInstallation
  size: MapSize
}

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 }

const MapCanvas = ({
  installation,
  size,
  camera,
  cameraOffset,
  padding = NO_PADDING,
  control,
  position,
  onPress,
  onLongPress,
  onUserPan,
  ...content
}: MapCanvasProps): ReactElement => {
  const { MapView, mapPackFiles } = useDependencies()
  const { language, t } = useLocale()
  const palette = useIsDarkMode() ? NIGHT_PALETTE : DAY_PALETTE
  const isFollowing = camera?.mode === 'follow' && !cameraOffset?.drag
  const isMotionReduced = useReducedMotion()
  const handleRef = useRef<MapViewHandle>(null)
  const [bearingStore] = useState(() => createStore(() => 0))

  const mapStyle = useMemo(
    () => createMapStyle({ installation, directoryUrl: mapPackFiles.getDirectoryUrl(), palette, language }),
    [installation, mapPackFiles, palette, language],
  )
  const overlays = useMapOverlays({ ...content, position: isFollowing ? null : position }, palette)
  const cameraMove = useCameraMove(camera, padding, size, cameraOffset)
  const resetNorth = (): void => handleRef.current?.resetNorth(isMotionReduced ? 0 : MOVE_DURATION_MS)

  return (
    <>
      <MapView
        handleRef={handleRef}
        mapStyle={mapStyle}
        overlays={overlays}
        cameraMove={cameraMove}
        onPress={onPress}
        onLongPress={onLongPress}
        onUserPan={onUserPan}
        onBearingChange={bearingStore.setState}
      />
      {isFollowing && <FollowArrow cameraPadding={cameraMove.view.padding} isEstimated={position?.isEstimated} />}
      <AppText
        maxFontSizeMultiplier={1}
        style={[
          styles.credit,
          {
            right: padding.right,
            bottom: padding.bottom,
            color: palette.labelSecondary,
            backgroundColor: palette.land,
          },
        ]}
      >
        {t('mapPack.credit')}
      </AppText>
      <View style={[styles.controls, { bottom: padding.bottom + SPACING.xl }]}>
        {!camera && <CompassButton bearingStore={bearingStore} onPress={resetNorth} />}
        {control}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: SPACING.md, gap: SPACING.md, pointerEvents: 'box-none' },
  credit: {
    position: 'absolute',
    marginRight: SPACING.md,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    fontSize: 10,
    lineHeight: 14,
    opacity: 0.9,
    pointerEvents: 'none',
  },
})

export default MapCanvas
