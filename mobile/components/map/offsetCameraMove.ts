import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM, type CameraMove, type CameraOffset } from '@/adapters/mapView/MapView'
import { RADIANS_PER_DEGREE } from '@/domain/geo/distance'
import { fromMercator, fromPosition, toMercator, toPosition } from '@/domain/geo/mercator'
import { WORLD_SIZE } from './getCameraMove'

export const offsetCameraMove = (move: CameraMove, { zoomDelta, drag }: CameraOffset): CameraMove => {
  const { view } = move
  const zoom = Math.min(MAX_CAMERA_ZOOM, Math.max(MIN_CAMERA_ZOOM, view.zoom + zoomDelta))
  if (!drag) {
    return { ...move, view: { ...view, zoom } }
  }

  const worldSize = WORLD_SIZE * 2 ** view.zoom
  const dragX = drag.x / worldSize
  // The tilt shortens the ground along the screen's vertical axis.
  const dragY = drag.y / worldSize / Math.cos(view.pitch * RADIANS_PER_DEGREE)
  const sine = Math.sin(view.bearing * RADIANS_PER_DEGREE)
  const cosine = Math.cos(view.bearing * RADIANS_PER_DEGREE)
  const { x, y } = toMercator(fromPosition(view.center))
  const center = fromMercator({ x: x - dragX * cosine + dragY * sine, y: y - dragX * sine - dragY * cosine })
  return { ...move, view: { ...view, center: toPosition(center), zoom }, durationMs: 0 }
}
