import { useMemo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { MapCamera, MapPadding, MapViewProps } from '@/adapters/mapView/MapView'
import { SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import type { MapInstallation } from '@/domain/mapPack/installation'
import { createMapStyle } from '@/domain/mapStyle/createMapStyle'
import { DAY_PALETTE, NIGHT_PALETTE } from '@/domain/mapStyle/palettes'
import { useIsDarkMode } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import AppText from '../AppText'
import FollowArrow from './FollowArrow'
import type { MapSize } from './getCameraMove'
import { useCameraMove } from './useCameraMove'
import { useMapOverlays, type MapContent } from './useMapOverlays'

export interface MapOptions extends MapContent, Pick<MapViewProps, 'onLongPress' | 'onUserPan'> {
  /** The map moves when the value changes. Null leaves it where the user has put it. */
  camera: MapCamera | null
  /** The edges that other views cover. */
  padding?: MapPadding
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
  padding = NO_PADDING,
  position,
  onLongPress,
  onUserPan,
  ...content
}: MapCanvasProps): ReactElement => {
  const { MapView, mapPackFiles } = useDependencies()
  const { language, t } = useLocale()
  const palette = useIsDarkMode() ? NIGHT_PALETTE : DAY_PALETTE
  const isFollowing = camera?.mode === 'follow'

  const mapStyle = useMemo(
    () => createMapStyle({ installation, directoryUrl: mapPackFiles.getDirectoryUrl(), palette, language }),
    [installation, mapPackFiles, palette, language],
  )
  const overlays = useMapOverlays({ ...content, position: isFollowing ? null : position }, palette)
  const cameraMove = useCameraMove(camera, padding, size)

  return (
    <>
      <MapView
        mapStyle={mapStyle}
        overlays={overlays}
        cameraMove={cameraMove}
        onLongPress={onLongPress}
        onUserPan={onUserPan}
      />
      {isFollowing && <FollowArrow cameraPadding={cameraMove.view.padding} isEstimated={position?.isEstimated} />}
      <AppText
        maxFontSizeMultiplier={1}
        style={[
          styles.credit,
          { bottom: padding.bottom, color: palette.labelSecondary, backgroundColor: palette.land },
        ]}
      >
        {t('mapPack.credit')}
      </AppText>
    </>
  )
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    alignSelf: 'center',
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
