import type { GeoJSONSource, Map as MapLibreMap, MapMouseEvent, MapTouchEvent, StyleSpecification } from 'maplibre-gl'
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM, type MapOverlay, type MapViewProps } from '@/adapters/mapView/MapView'
import { logError } from '@/utils/logError'
import { loadMapLibre } from './loadMapLibre'

const LONG_PRESS_DURATION_MS = 500

const addOverlaysToStyle = ({ mapStyle, overlays }: MapViewProps): StyleSpecification => {
  const sources = { ...mapStyle.sources }
  const layers = [...mapStyle.layers]
  for (const { sourceId, data, layers: overlayLayers, beforeLayerId } of overlays) {
    sources[sourceId] = { type: 'geojson', data }
    const index = beforeLayerId ? layers.findIndex(({ id }) => id === beforeLayerId) : layers.length
    layers.splice(index, 0, ...overlayLayers)
  }
  return { ...mapStyle, sources, layers } as StyleSpecification
}

const addLongPressListener = (map: MapLibreMap, listener: NonNullable<MapViewProps['onLongPress']>): void => {
  let timer: ReturnType<typeof setTimeout>
  const startPress = ({ lngLat }: MapMouseEvent | MapTouchEvent): void => {
    clearTimeout(timer)
    timer = setTimeout(() => listener({ lat: lngLat.lat, lon: lngLat.lng }), LONG_PRESS_DURATION_MS)
  }
  map.on('mousedown', startPress)
  map.on('touchstart', startPress)
  for (const eventType of ['mouseup', 'touchend', 'touchmove', 'dragstart', 'remove'] as const) {
    map.on(eventType, () => clearTimeout(timer))
  }
}

/** Sets `aria-busy` on the container until everything in view is drawn. Browser tests wait on it. */
const trackBusyState = (map: MapLibreMap): void => {
  const setBusy = (isBusy: boolean): void => map.getContainer().setAttribute('aria-busy', String(isBusy))
  map.on('render', () => setBusy(true))
  map.on('idle', () => setBusy(false))
}

const OverlayData = ({ map, sourceId, data }: MapOverlay & { map: MapLibreMap }): null => {
  useEffect(() => void map.getSource<GeoJSONSource>(sourceId)?.setData(data), [map, sourceId, data])
  return null
}

/** Draws the phone's style and tiles with maplibre-gl. */
const BrowserMapView = (props: MapViewProps): ReactElement => {
  const { mapStyle, overlays, cameraMove } = props
  const containerRef = useRef<HTMLDivElement>(null)
  const [map, setMap] = useState<MapLibreMap | null>(null)
  const getLatestProps = useEffectEvent(() => props)

  useEffect(() => {
    const container = containerRef.current
    if (!container) {
      return undefined
    }
    const pendingMap = loadMapLibre().then((mapLibre) => {
      const createdMap = new mapLibre.Map({
        container,
        style: addOverlaysToStyle(getLatestProps()),
        minZoom: MIN_CAMERA_ZOOM,
        maxZoom: MAX_CAMERA_ZOOM,
        attributionControl: false,
        dragRotate: false,
      })
      createdMap.jumpTo(getLatestProps().cameraMove.view)
      createdMap.on('movestart', ({ originalEvent }) => originalEvent && getLatestProps().onUserPan?.())
      createdMap.on('error', ({ error }) => logError('Drawing the map', error))
      createdMap.once('style.load', () => setMap(createdMap))
      addLongPressListener(createdMap, (coordinate) => getLatestProps().onLongPress?.(coordinate))
      trackBusyState(createdMap)
      return createdMap
    })
    return () => void pendingMap.then((createdMap) => createdMap.remove())
  }, [])

  useEffect(() => void map?.setStyle(addOverlaysToStyle(getLatestProps())), [map, mapStyle])

  useEffect(() => {
    const { view, durationMs, easing } = cameraMove
    map?.easeTo({ ...view, duration: durationMs, ...(easing === 'linear' && { easing: (progress) => progress }) })
  }, [map, cameraMove])

  return (
    <>
      <div ref={containerRef} data-testid="map" aria-busy style={{ position: 'absolute', inset: 0 }} />
      {map && overlays.map((overlay) => <OverlayData key={overlay.sourceId} map={map} {...overlay} />)}
    </>
  )
}

export default BrowserMapView
