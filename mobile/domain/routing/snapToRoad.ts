import { getBearingDifferenceDeg } from '../geo/bearing'
import type { LatLon } from '../geo/LatLon'
import { type EdgePosition, findEdgePositions } from './graph/findEdgePositions'
import type { RoutingGraph } from './graph/openRoutingGraph'

const SEARCH_RADII_M = [15, 40, 100, 250, 600, 1200, 2500, 5000]
/** An edge that points the opposite way counts as 60 m further off, which outweighs the width of a dual carriageway. */
const HEADING_PENALTY_M_PER_DEG = 60 / 180
/** A point above a tunnel is more likely on a street nearby. */
const TUNNEL_PENALTY_M = 100
const TIE_TOLERANCE_M = 0.1

/**
 * Returns the positions on open edges that fit `point` best: both directions of a two-way road, or with `headingDeg`
 * only the direction of travel. Returns none when no road is within the largest search radius.
 */
export const snapToRoad = (
  { geometry, profiles }: RoutingGraph,
  point: LatLon,
  headingDeg?: number,
): EdgePosition[] => {
  const getScoreM = ({ edge, distanceM, bearingDeg }: EdgePosition): number => {
    if (headingDeg === undefined) {
      return distanceM + (profiles.getProfile(edge).isTunnel ? TUNNEL_PENALTY_M : 0)
    }
    return distanceM + getBearingDifferenceDeg(headingDeg, bearingDeg) * HEADING_PENALTY_M_PER_DEG
  }

  let bestPositions: EdgePosition[] = []
  for (const radiusM of SEARCH_RADII_M) {
    const positions = findEdgePositions(geometry, point, radiusM).filter(({ edge }) => profiles.getProfile(edge).isOpen)
    const bestScoreM = positions.reduce((scoreM, position) => Math.min(scoreM, getScoreM(position)), Infinity)
    bestPositions = positions.filter((position) => getScoreM(position) <= bestScoreM + TIE_TOLERANCE_M)
    // A score is at least the distance, so no position beyond the radius can then be better.
    if (bestScoreM <= radiusM) {
      break
    }
  }
  return bestPositions
}
