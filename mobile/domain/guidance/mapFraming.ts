import { getBounds, type Bounds } from '../geo/bounds'
import type { DrivingRoute } from '../routing/DrivingRoute'
import { findSegmentIndex, getPoint } from '../routing/routeGeometry'
import type { TripProgress } from './tripProgress'

const JUNCTION_ZOOM = 16.8
const TOWN_ZOOM = 16
const HIGHWAY_ZOOM = 15
const JUNCTION_DISTANCE_M = 150
const APPROACH_DISTANCE_M = 600
const MAX_TOWN_LIMIT_KMH = 60

/** Follows the speed limit instead of the speed, so that the map does not zoom at each touch of the brake. */
export const getFollowZoom = ({ maneuverDistanceM, speedLimit }: TripProgress): number => {
  if (maneuverDistanceM <= JUNCTION_DISTANCE_M) {
    return JUNCTION_ZOOM
  }
  const isOpenRoad = maneuverDistanceM > APPROACH_DISTANCE_M && (speedLimit?.limitKmh ?? 0) > MAX_TOWN_LIMIT_KMH
  return isOpenRoad ? HIGHWAY_ZOOM : TOWN_ZOOM
}

export const getRemainingBounds = ({ geometry }: DrivingRoute, distanceM: number): Bounds => {
  const firstIndex = findSegmentIndex(geometry, distanceM)
  return getBounds(geometry.lats.slice(firstIndex).map((_, index) => getPoint(geometry, firstIndex + index)))
}
