import { useMemo, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import {
  GEORGIA_CAMERA,
  NO_CAMERA_OFFSET,
  type CameraMove,
  type CameraOffset,
  type MapCamera,
  type MapPadding,
} from '@/adapters/mapView/MapView'
import { getCameraMove, type MapSize } from './getCameraMove'
import { offsetCameraMove } from './offsetCameraMove'

/** Returns a new object only when the map should move: when `offset` or the value of `camera` changes, except to null. */
export const useCameraMove = (
  camera: MapCamera | null,
  padding: MapPadding,
  size: MapSize,
  offset: CameraOffset = NO_CAMERA_OFFSET,
): CameraMove => {
  const isMotionReduced = useReducedMotion()
  const move = getCameraMove(camera ?? GEORGIA_CAMERA, padding, size)
  const moveKey = camera && !offset.drag ? JSON.stringify(move) : null
  const [latest, setLatest] = useState({ moveKey, move })

  if (moveKey !== latest.moveKey) {
    // Following stays animated: a jump every second is more motion, not less.
    const durationMs = isMotionReduced && camera?.mode !== 'follow' ? 0 : move.durationMs
    setLatest({ moveKey, move: moveKey ? { ...move, durationMs } : latest.move })
  }
  return useMemo(() => offsetCameraMove(latest.move, offset), [latest.move, offset])
}
