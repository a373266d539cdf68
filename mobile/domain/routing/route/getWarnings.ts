import type { LatLon } from '../../geo/LatLon'
import type { RoadWarningType, RouteWarning } from '../DrivingRoute'
import type { EdgeFlag } from '../graph/EdgeProfiles'
import type { Territory } from '../territory'
import { getFlaggedSpans, type ProfileSpan } from './profileSpans'

const OCCUPATION_LINE_WARNING_DISTANCE_M = 1000

const ROAD_WARNINGS: { type: RoadWarningType; flag: EdgeFlag }[] = [
  { type: 'seasonal', flag: 'isSeasonal' },
  { type: 'fourWheelDrive', flag: 'isFourWheelDrive' },
  { type: 'unpaved', flag: 'isUnpaved' },
]

/** From most to least serious. */
export const getWarnings = ({ occupied }: Territory, spans: ProfileSpan[], destination: LatLon): RouteWarning[] => {
  const warnings: RouteWarning[] = []
  if (occupied.isNearBoundary(destination, OCCUPATION_LINE_WARNING_DISTANCE_M)) {
    warnings.push({ type: 'nearOccupationLine' })
  }
  for (const { type, flag } of ROAD_WARNINGS) {
    const lengthM = getFlaggedSpans(spans, flag).reduce((sumM, { startM, endM }) => sumM + endM - startM, 0)
    if (lengthM > 0) {
      warnings.push({ type, lengthM })
    }
  }
  return warnings
}
