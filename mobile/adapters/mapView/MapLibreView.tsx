import { Camera, GeoJSONSource, Layer, Map, type CameraRef, type LngLatBounds } from '@maplibre/maplibre-react-native'
import { memo, useEffect, useRef, useState, type ReactElement } from 'react'
import { runInBackground } from '@/utils/logError'
import { GEORGIA_BOUNDS, MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM, type MapOverlay, type MapViewProps } from './MapView'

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

const MapLibreView = ({ mapStyle, overlays, cameraMove, onLongPress, onUserPan }: MapViewProps): ReactElement => {
  const cameraRef = useRef<CameraRef>(null)
  const [initialMove] = useState(cameraMove)
  // The native camera discards a move that arrives before the map has loaded its style.
  const [isLoaded, setIsLoaded] = useState(false)

  useEffect(() => {
    if (isLoaded && cameraRef.current && cameraMove !== initialMove) {
      const { view, durationMs, easing } = cameraMove
      runInBackground('Moving the map camera', cameraRef.current.setStop({ ...view, duration: durationMs, easing }))
    }
  }, [isLoaded, cameraMove, initialMove])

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
        initialViewState={initialMove.view}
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
