import type { LatLon } from '../geo/LatLon'
import type { Polygon } from '../geo/Polygon'

export interface Territory {
  country: Polygon
  /** Abkhazia and the Tskhinvali region. */
  occupied: Polygon
}

export type TerritoryStatus = 'accessible' | 'occupiedTerritory' | 'outsideGeorgia'

export const getTerritoryStatus = ({ country, occupied }: Territory, point: LatLon): TerritoryStatus => {
  if (occupied.containsPoint(point)) {
    return 'occupiedTerritory'
  }
  return country.containsPoint(point) ? 'accessible' : 'outsideGeorgia'
}
