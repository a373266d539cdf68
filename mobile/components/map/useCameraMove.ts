import { useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { GEORGIA_CAMERA, type CameraMove, type MapCamera, type MapPadding } from '@/adapters/mapView/MapView'
import { getCameraMove, type MapSize } from './getCameraMove'

/** Returns a new object only when the map should move: when the value of `camera` changes, or it returns after null. */
export const useCameraMove = (camera: MapCamera | null, padding: MapPadding, size: MapSize): CameraMove => {
  const isMotionReduced = useReducedMotion()
  const move = getCameraMove(camera ?? GEORGIA_CAMERA, padding, size)
  const moveKey = camera && JSON.stringify(move)
  const [latest, setLatest] = useState({ moveKey, move })

  if (moveKey !== latest.moveKey) {
    // Following stays animated: a jump every second is more motion, not less.
    const durationMs = isMotionReduced && camera?.mode !== 'follow' ? 0 : move.durationMs
    setLatest({ moveKey, move: camera ? { ...move, durationMs } : latest.move })
  }
  return latest.move
}
