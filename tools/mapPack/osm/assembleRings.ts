import type { Ring } from '../../../mobile/domain/geo/Polygon'
import type { OsmData, OsmRelation } from './OsmData'

export interface AreaRings {
  outerRings: Ring[]
  innerRings: Ring[]
}

/** Joins lines of node indexes end to end. Returns null when one cannot be closed. */
const closeRings = (lines: number[][]): number[][] | null => {
  const remainingLines = [...lines]
  const rings: number[][] = []
  for (let ring = remainingLines.pop(); ring; ring = remainingLines.pop()) {
    while (ring[0] !== ring.at(-1)) {
      const endNode: number | undefined = ring.at(-1)
      const lineIndex = remainingLines.findLastIndex((line) => line[0] === endNode || line.at(-1) === endNode)
      if (lineIndex === -1) {
        return null
      }
      const [line] = remainingLines.splice(lineIndex, 1)
      ring = ring.concat((line[0] === endNode ? line : line.toReversed()).slice(1))
    }
    rings.push(ring)
  }
  return rings
}

const assembleRole = (osm: OsmData, relation: OsmRelation, roles: string[]): Ring[] | null => {
  const ways = relation.members
    .filter(({ type, role }) => type === 'way' && roles.includes(role))
    .map(({ ref }) => osm.findWay(ref))
  if (!ways.every((way) => way !== null)) {
    return null
  }
  return closeRings(ways.map(({ nodeIndexes }) => [...nodeIndexes]))?.map((ring) => osm.getPoints(ring)) ?? null
}

/** The rings of a multipolygon or boundary. Null when a member is missing, a ring is open or none is outer. */
export const assembleRings = (osm: OsmData, relation: OsmRelation): AreaRings | null => {
  const outerRings = assembleRole(osm, relation, ['outer', ''])
  const innerRings = assembleRole(osm, relation, ['inner'])
  return outerRings?.length && innerRings ? { outerRings, innerRings } : null
}
