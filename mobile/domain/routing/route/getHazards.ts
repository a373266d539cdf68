import type { Hazard, HazardType } from '../DrivingRoute'
import type { EdgeAnnotations } from '../graph/EdgeAnnotations'
import { getPointAtDistance } from '../routeGeometry'
import type { TracedPath } from './tracePath'

/** A node at a junction is on two edges of the route, and a crossing has one node for each track. */
const MIN_HAZARD_SPACING_M = 25

export const getHazards = (annotations: EdgeAnnotations, path: TracedPath): Hazard[] => {
  const { edges, edgeStartsM, line } = path
  const hazards: Hazard[] = []
  const nextDistancesM: Partial<Record<HazardType, number>> = {}
  for (let index = 0; index < edges.length; index++) {
    const edgeHazards = annotations.findHazards(edges[index])
    if (!edgeHazards) {
      continue
    }
    for (const { type, offsetM, limitKmh, elevationM } of edgeHazards) {
      const distanceM = edgeStartsM[index] + offsetM
      if (distanceM >= (nextDistancesM[type] ?? 0) && distanceM <= path.distanceM) {
        hazards.push({ type, distanceM, location: getPointAtDistance(line, distanceM), limitKmh, elevationM })
        nextDistancesM[type] = distanceM + MIN_HAZARD_SPACING_M
      }
    }
  }
  return hazards
}
