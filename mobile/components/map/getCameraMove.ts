import { MIN_CAMERA_ZOOM, type CameraMove, type MapCamera, type MapPadding } from '@/adapters/mapView/MapView'
import { normalizeBearingDeg } from '@/domain/geo/bearing'
import type { Bounds } from '@/domain/geo/bounds'
import type { LatLon } from '@/domain/geo/LatLon'
import { fromMercator, toMercator, toPosition } from '@/domain/geo/mercator'

export interface MapSize {
  width: number
  height: number
}

/** The width of the world at zoom 0, in points. */
export const WORLD_SIZE = 512
const MIN_VISIBLE_SIZE = 160
/** Leaves room for a pin at any edge of the bounds. */
const FIT_MARGIN = { horizontal: 24, vertical: 48 }
/** A tall map also keeps the bounds clear of the buttons along its top and bottom. */
const VERTICAL_MARGIN_RATIO = 0.18
const MAX_FIT_ZOOM = 16.5
export const MOVE_DURATION_MS = 600

const FOLLOW_DURATION_MS = 1000
const FOLLOW_PITCH_DEG = 45
/** The car is this far down the visible area, to show more of the road ahead. */
const FOLLOW_POSITION_RATIO = 0.75

/** Shrinks two opposite paddings so that they leave `MIN_VISIBLE_SIZE` of `length`. */
const limitPaddings = (first: number, second: number, length: number): number[] => {
  const scale = Math.min(1, Math.max(0, length - MIN_VISIBLE_SIZE) / Math.max(1, first + second))
  return [Math.round(first * scale), Math.round(second * scale)]
}

const fitBounds = (bounds: Bounds, size: MapSize): { center: LatLon; zoom: number } => {
  const northWest = toMercator({ lat: bounds.north, lon: bounds.west })
  const southEast = toMercator({ lat: bounds.south, lon: bounds.east })
  const verticalMargin = Math.max(FIT_MARGIN.vertical, size.height * VERTICAL_MARGIN_RATIO)
  const worldSize = Math.min(
    Math.max(1, size.width - 2 * FIT_MARGIN.horizontal) / (southEast.x - northWest.x),
    Math.max(1, size.height - 2 * verticalMargin) / (southEast.y - northWest.y),
  )
  return {
    center: fromMercator({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 }),
    zoom: Math.max(MIN_CAMERA_ZOOM, Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / WORLD_SIZE))),
  }
}

/** Bounds are fitted here, because MapLibre's platforms differ in how they treat the padding and the current tilt. */
export const getCameraMove = (camera: MapCamera, requestedPadding: MapPadding, size: MapSize): CameraMove => {
  const [top, bottom] = limitPaddings(requestedPadding.top, requestedPadding.bottom, size.height)
  const [left, right] = limitPaddings(requestedPadding.left, requestedPadding.right, size.width)
  const visibleSize = { width: size.width - left - right, height: size.height - top - bottom }

  if (camera.mode === 'follow') {
    const followTop = top + Math.round(visibleSize.height * (2 * FOLLOW_POSITION_RATIO - 1))
    return {
      view: {
        center: toPosition(camera.center),
        zoom: camera.zoom,
        bearing: normalizeBearingDeg(camera.headingDeg),
        pitch: FOLLOW_PITCH_DEG,
        padding: { top: followTop, right, bottom, left },
      },
      durationMs: FOLLOW_DURATION_MS,
      easing: 'linear',
    }
  }

  const { center, zoom } = camera.mode === 'fit' ? fitBounds(camera.bounds, visibleSize) : camera
  return {
    view: { center: toPosition(center), zoom, bearing: 0, pitch: 0, padding: { top, right, bottom, left } },
    durationMs: MOVE_DURATION_MS,
    easing: 'ease',
  }
}
