import type { GeoJSONSource, Map as MapLibreMap, MapMouseEvent, MapTouchEvent, StyleSpecification } from 'maplibre-gl'
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react'
import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM, type MapOverlay, type MapViewProps } from '@/adapters/mapView/MapView'
import { fromPosition } from '@/domain/geo/mercator'
import { logError } from '@/utils/logError'
import { loadMapLibre } from './loadMapLibre'

const LONG_PRESS_DURATION_MS = 500
const PRIMARY_BUTTON = 0
const FADE_DURATION_MS = 300

const getFadeDurationMs = (): number => (matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : FADE_DURATION_MS)

const addOverlaysToStyle = ({ mapStyle, overlays }: MapViewProps): StyleSpecification => {
  const sources = { ...mapStyle.sources }
  const layers = [...mapStyle.layers]
  for (const { sourceId, data, layers: overlayLayers, beforeLayerId } of overlays) {
    sources[sourceId] = { type: 'geojson', data }
    const index = beforeLayerId ? layers.findIndex(({ id }) => id === beforeLayerId) : layers.length
    layers.splice(index, 0, ...overlayLayers)
  }
  return { ...mapStyle, sources, layers, transition: { duration: getFadeDurationMs() } } as StyleSpecification
}

const addPressListeners = (map: MapLibreMap, getProps: () => MapViewProps): void => {
  let isLongPress = false
  let timer: ReturnType<typeof setTimeout>
  const startPress = ({ lngLat }: MapMouseEvent | MapTouchEvent): void => {
    clearTimeout(timer)
    isLongPress = false
    timer = setTimeout(() => {
      isLongPress = true
      getProps().onLongPress?.(fromPosition(lngLat.toArray()))
    }, LONG_PRESS_DURATION_MS)
  }
  map.on('click', ({ lngLat }) => isLongPress || getProps().onPress?.(fromPosition(lngLat.toArray())))
  map.on('mousedown', (event) => event.originalEvent.button === PRIMARY_BUTTON && startPress(event))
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

const OverlayData = ({ map, sourceId, data, layers, onPressFeature }: MapOverlay & { map: MapLibreMap }): null => {
  useEffect(() => void map.getSource<GeoJSONSource>(sourceId)?.setData(data), [map, sourceId, data])

  useEffect(() => {
    const layerIds = layers.map(({ id }) => id)
    return map.on('click', layerIds, ({ features = [] }) => onPressFeature?.(features[0])).unsubscribe
  }, [map, layers, onPressFeature])

  return null
}

/** Draws the phone's style and tiles with maplibre-gl. Dragging with the right mouse button rotates it. */
const BrowserMapView = (props: MapViewProps): ReactElement => {
  const { handleRef, mapStyle, overlays, cameraMove } = props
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
        fadeDuration: getFadeDurationMs(),
        attributionControl: false,
        pitchWithRotate: false,
        touchPitch: false,
      })
      createdMap.jumpTo(getLatestProps().cameraMove.view)
      createdMap.on('movestart', ({ originalEvent }) => originalEvent && getLatestProps().onUserPan?.())
      createdMap.on('move', () => getLatestProps().onBearingChange?.(createdMap.getBearing()))
      createdMap.on('error', ({ error }) => logError('Drawing the map', error))
      createdMap.once('style.load', () => setMap(createdMap))
      addPressListeners(createdMap, () => getLatestProps())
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

  useImperativeHandle(handleRef, () => ({ resetNorth: (duration) => void map?.resetNorthPitch({ duration }) }))

  return (
    <>
      <div ref={containerRef} data-testid="map" aria-busy style={{ position: 'absolute', inset: 0 }} />
      {map && overlays.map((overlay) => <OverlayData key={overlay.sourceId} map={map} {...overlay} />)}
    </>
  )
}

export default BrowserMapView
