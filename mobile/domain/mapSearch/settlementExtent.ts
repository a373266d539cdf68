// Few Georgian settlements have a mapped boundary, so each is a circle whose radius follows its population.
import { getBoundsAround, type Bounds } from '../geo/bounds'
import { getDistanceM } from '../geo/distance'
import type { LatLon } from '../geo/LatLon'

/** A point this far outside a settlement's circle is still named after it. */
const OUTSKIRTS_WIDTH_M = 2500

export interface SettlementExtent {
  point: LatLon
  radiusM: number
}

export const getSettlementBounds = ({ point, radiusM }: SettlementExtent): Bounds =>
  getBoundsAround(point, radiusM + OUTSKIRTS_WIDTH_M)

/** Returns the settlement whose centre is nearest to `point` in units of its radius. */
export const selectSettlement = <Settlement extends SettlementExtent>(
  settlements: Settlement[],
  point: LatLon,
): Settlement | null => {
  let nearest: Settlement | null = null
  let minRatio = Infinity
  for (const settlement of settlements) {
    const distanceM = getDistanceM(settlement.point, point)
    if (distanceM <= settlement.radiusM + OUTSKIRTS_WIDTH_M && distanceM / settlement.radiusM < minRatio) {
      nearest = settlement
      minRatio = distanceM / settlement.radiusM
    }
  }
  return nearest
}
