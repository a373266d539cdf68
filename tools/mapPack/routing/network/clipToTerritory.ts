import { getBounds } from '../../../../mobile/domain/geo/bounds'
import { getTerritoryStatus, type Territory } from '../../../../mobile/domain/routing/territory'
import type { OsmData } from '../../osm/OsmData'

/** Returns the runs of `nodeIndexes` whose segments lie wholly in accessible territory. */
export const clipToTerritory = (osm: OsmData, territory: Territory, nodeIndexes: Uint32Array): Uint32Array[] => {
  const points = osm.getPoints(nodeIndexes)
  const bounds = getBounds(points)
  const isAccessible = (index: number): boolean => getTerritoryStatus(territory, points[index]) === 'accessible'
  const nearbyPolygons = [territory.country, territory.occupied].filter((polygon) => polygon.mayHaveBoundaryIn(bounds))
  if (nearbyPolygons.length === 0) {
    return isAccessible(0) ? [nodeIndexes] : []
  }

  const runs: Uint32Array[] = []
  let startIndex = 0
  for (let index = 1; index <= points.length; index++) {
    const isSegmentKept =
      index < points.length &&
      isAccessible(index) &&
      !nearbyPolygons.some((polygon) => polygon.intersectsBoundary(points[index - 1], points[index]))
    if (!isSegmentKept) {
      runs.push(nodeIndexes.subarray(startIndex, index))
      startIndex = index
    }
  }
  return runs.filter((run) => run.length >= 2)
}
