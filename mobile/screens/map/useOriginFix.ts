import { useState } from 'react'
import { getDistanceM } from '@/domain/geo/distance'
import type { LocationFix } from '@/domain/guidance/LocationFix'

const MIN_MOVE_M = 50

/** Follows `fix` in steps, so that GPS noise does not reorder results or redraw a route. It keeps the last fix. */
export const useOriginFix = (fix: LocationFix | null): LocationFix | null => {
  const [originFix, setOriginFix] = useState(fix)
  if (fix && (!originFix || getDistanceM(originFix.location, fix.location) > MIN_MOVE_M)) {
    setOriginFix(fix)
  }
  return originFix
}
