import { Camera, GeoJSONSource, Layer, Map, type CameraRef, type LngLatBounds } from '@maplibre/maplibre-react-native'
import { memo, useEffect, useRef, useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { runInBackground } from '@/utils/logError'
import {
  GEORGIA_BOUNDS,
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  type CameraMove,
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
const OverlaySource = memo(({ sourceId, data, layers, beforeLayerId }: MapOverlay): ReactElement => (
  <GeoJSONSource id={sourceId} data={data}>
    {layers.map((layer) => (
      <Layer key={layer.id} {...layer} beforeId={beforeLayerId} />
    ))}
  </GeoJSONSource>
))

const moveCamera = async (
  camera: CameraRef,
  previousView: CameraMove['view'],
  { view, durationMs, easing }: CameraMove,
): Promise<void> => {
  // iOS converts the zoom to an altitude at the pitch that the camera had before the move.
  if (Platform.OS === 'ios' && view.pitch !== previousView.pitch) {
    await camera.setStop({ pitch: view.pitch, padding: previousView.padding, duration: 0 })
  }
  await camera.setStop({ ...view, duration: durationMs, easing })
}

const MapLibreView = ({ mapStyle, overlays, cameraMove, onLongPress, onUserPan }: MapViewProps): ReactElement => {
  const cameraRef = useRef<CameraRef>(null)
  const [initialView] = useState(cameraMove.view)
  const latestMoveRef = useRef(cameraMove)
  // The native camera discards a move that arrives before the map has loaded its style.
  const [isLoaded, setIsLoaded] = useState(false)

  useEffect(() => {
    if (isLoaded && cameraRef.current && cameraMove !== latestMoveRef.current) {
      runInBackground('Moving the map camera', moveCamera(cameraRef.current, latestMoveRef.current.view, cameraMove))
      latestMoveRef.current = cameraMove
    }
  }, [isLoaded, cameraMove])

  return (
    <Map
      mapStyle={mapStyle}
      // A SurfaceView ignores the fade and slide of a screen transition.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      touchPitch={false}
      touchRotate={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onLongPress={({ nativeEvent: { lngLat } }) => onLongPress?.({ lat: lngLat[1], lon: lngLat[0] })}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onUserPan?.()}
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
