import { getBearingDifferenceDeg } from '../../../../mobile/domain/geo/bearing'
import { getOppositeEdge } from '../../../../mobile/domain/routing/graph/edges'
import type { OsmData, OsmRelation } from '../../osm/OsmData'
import type { OsmTags } from '../../osm/OsmElement'
import { getMemberIds } from '../../osm/members'
import type { RoadNetwork } from '../network/RoadNetwork'

export interface TurnRestriction {
  /** `no` forbids the whole of `edges`. `only` forces a car on the first of them to follow the rest. */
  kind: 'no' | 'only'
  /** The from edge, any via edges and the to edge. */
  edges: number[]
}

const RESTRICTION_KEYS = ['restriction:motorcar', 'restriction:motor_vehicle', 'restriction', 'restriction:conditional']
const RESTRICTION_VALUE = /^(no|only)_(left_turn|right_turn|straight_on|u_turn|entry|exit)\b/
const NOMINAL_ANGLES_DEG: Record<string, number | undefined> = { left_turn: -90, right_turn: 90, u_turn: 180 }
const TIE_TOLERANCE_DEG = 1

/** An older form of tagging names the vehicle in the relation's type, as in `type=restriction:hgv`. */
const appliesToCars = ({ type = '', except = '' }: OsmTags): boolean =>
  (!type.startsWith('restriction:') || RESTRICTION_KEYS.includes(type)) && !/\b(motorcar|motor_vehicle)\b/.test(except)

/** A restriction that applies only at certain hours counts as permanent. Null when it does not apply to cars. */
export const parseRestrictionTags = (tags: OsmTags): { kind: TurnRestriction['kind']; angleDeg: number } | null => {
  const match = RESTRICTION_VALUE.exec(RESTRICTION_KEYS.map((key) => tags[key]).find(Boolean) ?? '')
  if (!match || !appliesToCars(tags)) {
    return null
  }
  return { kind: match[1] === 'no' ? 'no' : 'only', angleDeg: NOMINAL_ANGLES_DEG[match[2]] ?? 0 }
}

export const getRestrictionRelations = (osm: OsmData): OsmRelation[] => osm.getRelations(RESTRICTION_KEYS)

/** Extends `edges` in every way that passes through all of `viaWayIds` and through no other way. */
const followViaWays = (network: RoadNetwork, edges: number[], viaWayIds: number[]): number[][] => {
  const isComplete = viaWayIds.every((wayId) => edges.some((edge) => network.getWay(edge).id === wayId))
  const extensions = network
    .getNextEdges(edges[edges.length - 1])
    .filter((edge) => viaWayIds.includes(network.getWay(edge).id) && !edges.includes(edge))
    .flatMap((edge) => followViaWays(network, [...edges, edge], viaWayIds))
  return isComplete ? [edges, ...extensions] : extensions
}

const findEdgeSequences = (
  osm: OsmData,
  network: RoadNetwork,
  relation: OsmRelation,
  fromWayId: number,
  toWayId: number,
): number[][] => {
  const getWayEdgesFrom = (node: number, wayId: number): number[] =>
    network.getEdgesFrom(node).filter((edge) => network.getWay(edge).id === wayId)

  const viaWayIds = getMemberIds(relation, 'way', 'via')
  const junctionNodes =
    viaWayIds.length > 0
      ? [...(osm.findWay(fromWayId)?.nodeIndexes ?? [])]
      : getMemberIds(relation, 'node', 'via').flatMap((nodeId) => osm.findNode(nodeId)?.nodeIndex ?? [])
  return junctionNodes
    .flatMap((node) => getWayEdgesFrom(node, fromWayId).map(getOppositeEdge))
    .flatMap((fromEdge) => followViaWays(network, [fromEdge], viaWayIds))
    .flatMap((edges) =>
      getWayEdgesFrom(network.getEndNode(edges[edges.length - 1]), toWayId).map((toEdge) => [...edges, toEdge]),
    )
    .filter((edges) => edges.every((edge) => network.isDrivable(edge)))
}

/** Where a member way runs through the junction, several sequences fit. The one with the named angle is meant. */
const selectByAngle = (network: RoadNetwork, sequences: number[][], nominalAngleDeg: number): number[][] => {
  const getErrorDeg = (edges: number[]): number =>
    getBearingDifferenceDeg(nominalAngleDeg, network.getTurnAngleDeg(edges[0], edges[edges.length - 1]))
  const minErrorDeg = Math.min(...sequences.map(getErrorDeg))
  return sequences.filter((edges) => getErrorDeg(edges) < minErrorDeg + TIE_TOLERANCE_DEG)
}

/** Leaves out a restriction whose members are missing, do not connect or contradict a one-way road. */
export const readRestrictions = (osm: OsmData, network: RoadNetwork): TurnRestriction[] =>
  getRestrictionRelations(osm).flatMap((relation) => {
    const rule = parseRestrictionTags(relation.tags)
    if (!rule) {
      return []
    }
    return getMemberIds(relation, 'way', 'from').flatMap((fromWayId) =>
      getMemberIds(relation, 'way', 'to').flatMap((toWayId) => {
        const sequences = findEdgeSequences(osm, network, relation, fromWayId, toWayId)
        return selectByAngle(network, sequences, rule.angleDeg).map((edges) => ({ kind: rule.kind, edges }))
      }),
    )
  })
