// The data rarely marks where a settlement's speed limit starts, so built-up areas are estimated on a grid.
import { getBoundsAround } from '../../../../mobile/domain/geo/bounds'
import type { LatLon } from '../../../../mobile/domain/geo/LatLon'
import type { OsmData } from '../../osm/OsmData'
import type { Road } from '../network/extractRoads'

/** About 280 m by 210 m. */
const CELL_SIZE_DEG = 0.0025
const COLUMN_COUNT = 360 / CELL_SIZE_DEG
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * COLUMN_COUNT + column))
/** Closes the gaps inside a settlement without growing it by a whole cell. */
const MIN_BUILT_UP_NEIGHBORS = 4

const SETTLEMENT_CORE_RADII_M = new Map([
  ['city', 2000],
  ['town', 700],
  ['village', 200],
])

const getCell = ({ lat, lon }: LatLon): number =>
  Math.floor(lat / CELL_SIZE_DEG) * COLUMN_COUNT + Math.floor(lon / CELL_SIZE_DEG)

/** Returns a test for points near residential streets or the centre of a settlement. */
export const findBuiltUpAreas = (osm: OsmData, roads: Road[]): ((point: LatLon) => boolean) => {
  const cells = new Set<number>()
  for (const { way, nodeIndexes } of roads) {
    if (way.roadClass === 'residential' || way.roadClass === 'livingStreet') {
      nodeIndexes.forEach((node) => cells.add(getCell(osm.getPoint(node))))
    }
  }
  for (const settlement of osm.getNodes(['place'])) {
    const radiusM = SETTLEMENT_CORE_RADII_M.get(settlement.tags.place ?? '')
    if (radiusM) {
      const { west, south, east, north } = getBoundsAround(settlement, radiusM)
      for (let lat = south; lat <= north; lat += CELL_SIZE_DEG) {
        for (let lon = west; lon <= east; lon += CELL_SIZE_DEG) {
          cells.add(getCell({ lat, lon }))
        }
      }
    }
  }

  return (point) => {
    const cell = getCell(point)
    return (
      cells.has(cell) || NEIGHBOR_OFFSETS.filter((offset) => cells.has(cell + offset)).length >= MIN_BUILT_UP_NEIGHBORS
    )
  }
}
