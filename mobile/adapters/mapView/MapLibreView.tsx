import { Camera, GeoJSONSource, Layer, Map, type CameraRef, type LngLatBounds } from '@maplibre/maplibre-react-native'
import { memo, useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { fromPosition } from '@/domain/geo/mercator'
import { runInBackground } from '@/utils/logError'
import {
  GEORGIA_BOUNDS,
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  type CameraMove,
  type CameraView,
  type MapOverlay,
  type MapViewProps,
} from './MapView'

const CENTER_BOUNDS: LngLatBounds = [
  GEORGIA_BOUNDS.west,
  GEORGIA_BOUNDS.south,
  GEORGIA_BOUNDS.east,
  GEORGIA_BOUNDS.north,
]

// Memoised, because GeoJSONSource serialises its data on every render.
const OverlaySource = memo(({ sourceId, data, layers, beforeLayerId, onPressFeature }: MapOverlay): ReactElement => (
  <GeoJSONSource
    id={sourceId}
    data={data}
    onPress={onPressFeature && (({ nativeEvent }) => onPressFeature(nativeEvent.features[0]))}
  >
    {layers.map((layer) => (
      <Layer key={layer.id} {...layer} beforeId={beforeLayerId} />
    ))}
  </GeoJSONSource>
))

const moveCamera = async (
  camera: CameraRef,
  previousView: CameraView,
  { view, durationMs, easing }: CameraMove,
): Promise<void> => {
  // iOS converts the zoom to an altitude at the pitch that the camera had before the move.
  if (Platform.OS === 'ios' && view.pitch !== previousView.pitch) {
    await camera.setStop({ pitch: view.pitch, padding: previousView.padding, duration: 0 })
  }
  await camera.setStop({ ...view, duration: durationMs, easing })
}

const MapLibreView = ({
  handleRef,
  mapStyle,
  overlays,
  cameraMove,
  onPress,
  onLongPress,
  onUserPan,
  onBearingChange,
}: MapViewProps): ReactElement => {
  const cameraRef = useRef<CameraRef>(null)
  const [initialView] = useState(cameraMove.view)
  const latestMoveRef = useRef(cameraMove)
  const shownViewRef = useRef(cameraMove.view)
  // The native camera discards a move that arrives before the map has loaded its style.
  const [isLoaded, setIsLoaded] = useState(false)

  useEffect(() => {
    if (isLoaded && cameraRef.current && cameraMove !== latestMoveRef.current) {
      runInBackground('Moving the map camera', moveCamera(cameraRef.current, shownViewRef.current, cameraMove))
      latestMoveRef.current = cameraMove
      shownViewRef.current = cameraMove.view
    }
  }, [isLoaded, cameraMove])

  useImperativeHandle(handleRef, () => ({
    resetNorth: (durationMs) => {
      if (cameraRef.current) {
        const northUpView = { bearing: 0, pitch: 0, padding: shownViewRef.current.padding }
        const move = cameraRef.current.setStop({ ...northUpView, duration: durationMs, easing: 'ease' })
        runInBackground('Turning the map to north', move)
        shownViewRef.current = { ...shownViewRef.current, ...northUpView }
      }
    },
  }))

  return (
    <Map
      mapStyle={mapStyle}
      // A SurfaceView ignores the fade and slide of a screen transition.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) => onPress?.(fromPosition(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromPosition(nativeEvent.lngLat))}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onUserPan?.()}
      onRegionIsChanging={({ nativeEvent }) => onBearingChange?.(nativeEvent.bearing)}
      onRegionDidChange={({ nativeEvent }) => onBearingChange?.(nativeEvent.bearing)}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialView}
        minZoom={MIN_CAMERA_ZOOM}
        maxZoom={MAX_CAMERA_ZOOM}
        maxBounds={CENTER_BOUNDS}
      />
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.sourceId} {...overlay} />
      ))}
    </Map>
  )
}

export default MapLibreView
