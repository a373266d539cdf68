import { useEffect, useState } from 'react'
import { DRAG_TIMEOUT_MS } from '@/adapters/mapView/MapView'

/** `free`: the map stays where the driver has dragged it. */
export type MapMode = 'follow' | 'overview' | 'free'

/** While the car moves, a dragged map returns to it by itself, so that the driver need not reach for the phone. */
export const useMapMode = (isMoving: boolean): [MapMode, (mode: MapMode) => void] => {
  // An object, so that each drag restarts the timeout.
  const [selection, setSelection] = useState<{ mode: MapMode }>({ mode: 'follow' })

  useEffect(() => {
    if (selection.mode !== 'free' || !isMoving) {
      return undefined
    }
    const timer = setTimeout(() => setSelection({ mode: 'follow' }), DRAG_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [selection, isMoving])

  return [selection.mode, (mode) => setSelection({ mode })]
}
