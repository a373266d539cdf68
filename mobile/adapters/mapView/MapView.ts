import type {
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec'
import type { FeatureCollection } from 'geojson'
import type { ComponentType } from 'react'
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

/** In points. */
export interface MapPadding {
  top: number
  right: number
  bottom: number
  left: number
}

/** `center` is longitude and latitude, and is shown in the middle of the padded area. */
export interface CameraMove {
  view: { center: [number, number]; zoom: number; bearing: number; pitch: number; padding: MapPadding }
  durationMs: number
  easing: 'linear' | 'ease'
}

export type OverlayLayer = LineLayerSpecification | SymbolLayerSpecification

/** A GeoJSON source that changes while the style stays. */
export interface MapOverlay {
  sourceId: string
  data: FeatureCollection
  layers: OverlayLayer[]
  /** The layer of the style below which `layers` are drawn. Without it they are drawn on top. */
  beforeLayerId?: string
}

export interface MapViewProps {
  mapStyle: StyleSpecification
  /** The list has the same sources on every render. */
  overlays: MapOverlay[]
  /** The first one is shown without animation. Each later object is a move. */
  cameraMove: CameraMove
  onLongPress?: (coordinate: LatLon) => void
  /** Called when the user starts to drag or zoom. */
  onUserPan?: () => void
}

/** A MapLibre map that fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>
