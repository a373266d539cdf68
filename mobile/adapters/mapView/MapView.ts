import type {
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec'
import type { Feature, FeatureCollection } from 'geojson'
import type { ComponentType, Ref } from 'react'
import type { Bounds } from '@/domain/geo/bounds'
import type { LatLon } from '@/domain/geo/LatLon'

export type MapCamera =
  | { mode: 'center'; center: LatLon; zoom: number }
  | { mode: 'fit'; bounds: Bounds }
  /** Tilted and heading-up. Each change takes a second, the interval between two GPS fixes. */
  | { mode: 'follow'; center: LatLon; headingDeg: number; zoom: number }

/** The map's centre stays inside these bounds. */
export const GEORGIA_BOUNDS: Bounds = { west: 39.95, south: 41.03, east: 46.75, north: 43.6 }
export const GEORGIA_CAMERA: MapCamera = { mode: 'fit', bounds: GEORGIA_BOUNDS }

export const MIN_CAMERA_ZOOM = 4.5
export const MAX_CAMERA_ZOOM = 19

/** In a moving car, a dragged map returns to its camera after this time. */
export const DRAG_TIMEOUT_MS = 15_000

/** In points, to the right and down. */
export interface ScreenVector {
  x: number
  y: number
}

/** How a screen that passes no touches to the map, such as a car's, has moved it away from its camera. */
export interface CameraOffset {
  zoomDelta: number
  /** Measured at the camera's own zoom. While it is set, the map ignores changes of the camera. */
  drag: ScreenVector | null
}

export const NO_CAMERA_OFFSET: CameraOffset = { zoomDelta: 0, drag: null }

/** In points. */
export interface MapPadding {
  top: number
  right: number
  bottom: number
  left: number
}

export interface CameraView {
  /** Longitude and latitude, shown in the middle of the padded area. */
  center: [number, number]
  zoom: number
  bearing: number
  pitch: number
  padding: MapPadding
}

export interface CameraMove {
  view: CameraView
  durationMs: number
  easing: 'linear' | 'ease'
}

export type OverlayLayer = FillLayerSpecification | LineLayerSpecification | SymbolLayerSpecification

/** A GeoJSON source that changes while the style stays. */
export interface MapOverlay {
  sourceId: string
  data: FeatureCollection
  layers: OverlayLayer[]
  /** The layer of the style below which `layers` are drawn. Without it they are drawn on top. */
  beforeLayerId?: string
  onPressFeature?: (feature: Feature) => void
}

export interface MapViewHandle {
  /** Turns north up and removes the tilt, keeping the centre. */
  resetNorth(durationMs: number): void
}

export interface MapViewProps {
  handleRef?: Ref<MapViewHandle>
  mapStyle: StyleSpecification
  /** The list has the same sources on every render. */
  overlays: MapOverlay[]
  /** The first one is shown without animation. Each later object is a move. */
  cameraMove: CameraMove
  onPress?: (coordinate: LatLon) => void
  onLongPress?: (coordinate: LatLon) => void
  /** Called when the user starts to drag, zoom or rotate. */
  onUserPan?: () => void
  /** Called for each frame of any move. */
  onBearingChange?: (bearingDeg: number) => void
}

/** A MapLibre map that fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>
