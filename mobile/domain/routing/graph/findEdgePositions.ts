import { getBearingDeg, normalizeBearingDeg } from '../../geo/bearing'
import { getBoundsAround } from '../../geo/bounds'
import type { LatLon } from '../../geo/LatLon'
import { projectOnSegment } from '../../geo/segment'
import { getPoint } from '../routeGeometry'
import { getForwardEdge, getOppositeEdge } from './edges'
import type { RoadGeometry } from './RoadGeometry'

/** The projection of a point on an edge. */
export interface EdgePosition {
  edge: number
  /** From the start of the edge. */
  offsetM: number
  /** From the projected point. */
  distanceM: number
  /** The direction of travel at the position. */
  bearingDeg: number
}

/** Projects `point` on both directions, open or not, of each road segment within `radiusM`. */
export const findEdgePositions = (geometry: RoadGeometry, point: LatLon, radiusM: number): EdgePosition[] => {
  const { west, south, east, north } = getBoundsAround(point, radiusM)
  const positions: EdgePosition[] = []

  for (const road of geometry.findCandidateRoads(point, radiusM)) {
    const edge = getForwardEdge(road)
    const line = geometry.traceEdges([edge])
    const { lats, lons, distancesM } = line

    for (let index = 1; index < lats.length; index++) {
      const isOutsideBounds =
        (lats[index] < south && lats[index - 1] < south) ||
        (lats[index] > north && lats[index - 1] > north) ||
        (lons[index] < west && lons[index - 1] < west) ||
        (lons[index] > east && lons[index - 1] > east)
      if (isOutsideBounds) {
        continue
      }
      const start = getPoint(line, index - 1)
      const end = getPoint(line, index)
      const { fraction, distanceM } = projectOnSegment(point, start, end)
      if (distanceM <= radiusM) {
        const offsetM = distancesM[index - 1] + (distancesM[index] - distancesM[index - 1]) * fraction
        const bearingDeg = getBearingDeg(start, end)
        positions.push({ edge, offsetM, distanceM, bearingDeg })
        positions.push({
          edge: getOppositeEdge(edge),
          offsetM: Math.max(0, line.edgeStartsM[1] - offsetM),
          distanceM,
          bearingDeg: normalizeBearingDeg(bearingDeg + 180),
        })
      }
    }
  }
  return positions
}
