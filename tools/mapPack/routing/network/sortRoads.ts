import { getBounds } from '../../../../mobile/domain/geo/bounds'
import { ROAD_TIERS, type RoadTier } from '../../../../mobile/domain/routing/roadClass'
import type { Road } from './extractRoads'

const GRID_SIZE = 2 ** 16
const TIER_ORDER: RoadTier[] = ['highway', 'main', 'local']

/** The position of a cell along the Hilbert curve that fills the grid. */
const getHilbertIndex = (column: number, row: number): number => {
  let x = column
  let y = row
  let index = 0
  for (let size = GRID_SIZE / 2; size >= 1; size /= 2) {
    const quadrantX = x & size ? 1 : 0
    const quadrantY = y & size ? 1 : 0
    index += size * size * ((3 * quadrantX) ^ quadrantY)
    if (quadrantY === 0) {
      const rotatedX = quadrantX === 1 ? GRID_SIZE - 1 - y : y
      y = quadrantX === 1 ? GRID_SIZE - 1 - x : x
      x = rotatedX
    }
  }
  return index
}

/** Orders roads by tier and then along a Hilbert curve, so that a long route reads few pages of geometry. */
export const sortRoads = (roads: Road[]): Road[] => {
  const { west, south, east, north } = getBounds(roads.map(({ midpoint }) => midpoint))
  const cellsPerDegree = (GRID_SIZE - 1) / Math.max(east - west, north - south, 1)
  const sortKeys = roads.map(
    ({ way, midpoint }) =>
      TIER_ORDER.indexOf(ROAD_TIERS[way.roadClass]) * GRID_SIZE ** 2 +
      getHilbertIndex(
        Math.floor((midpoint.lon - west) * cellsPerDegree),
        Math.floor((midpoint.lat - south) * cellsPerDegree),
      ),
  )
  return [...roads.keys()].sort((left, right) => sortKeys[left] - sortKeys[right]).map((index) => roads[index])
}
