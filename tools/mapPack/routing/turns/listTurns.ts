import { getOppositeEdge } from '../../../../mobile/domain/routing/graph/edges'
import { type Turn, U_TURN } from '../../../../mobile/domain/routing/graph/turnCodes'
import { ROAD_TIERS, type RoadClass } from '../../../../mobile/domain/routing/roadClass'
import type { Road } from '../network/extractRoads'
import type { RoadNetwork } from '../network/RoadNetwork'
import type { Branch } from './Branch'
import { classifyRoundaboutTurn } from './classifyRoundaboutTurn'
import { classifyTurn } from './classifyTurn'
import type { RestrictionAutomaton } from './RestrictionAutomaton'

interface PermittedTurn {
  nextVertex: number
  turn: Turn
  angleDeg: number
}

const MIN_LONG_ROAD_LENGTH_M = 500
const BUSY_ROAD_CLASSES: RoadClass[] = ['motorway', 'trunk', 'primary']

/**
 * A car can turn round where a main road meets any but a service road; on a local road it goes round the block.
 * It can also turn round after a long stretch of a quiet road, whose next junction may be an hour away.
 */
const hasRoomForUTurn = ({ way, lengthM }: Road, branches: Branch[]): boolean => {
  const isBanned = way.roadClass === 'motorway' || way.isLink || way.isTunnel || way.isBridge
  if (isBanned || branches.some((branch) => branch.way.isRoundabout || branch.way.isLink)) {
    return false
  }
  const isJunction = branches.filter((branch) => branch.way.roadClass !== 'service').length >= 2
  const isMainRoad = ROAD_TIERS[way.roadClass] !== 'local'
  const isLongQuietRoad = lengthM >= MIN_LONG_ROAD_LENGTH_M && !BUSY_ROAD_CLASSES.includes(way.roadClass)
  return (isJunction && isMainRoad) || isLongQuietRoad
}

/** The turns that a car may take at the end of the edge of `vertex`. */
export const listTurns = (network: RoadNetwork, automaton: RestrictionAutomaton, vertex: number): PermittedTurn[] => {
  const edge = automaton.getEdge(vertex)
  if (!network.isDrivable(edge)) {
    return []
  }
  const way = network.getWay(edge)
  const isBlocked = network.getNodeAccess(network.getEndNode(edge)) === 'closed'
  const branches = (isBlocked ? [] : network.getNextEdges(edge)).map((nextEdge) => ({
    edge: nextEdge,
    way: network.getWay(nextEdge),
    angleDeg: network.getTurnAngleDeg(edge, nextEdge),
    isDrivable: network.isDrivable(nextEdge),
    nextVertex: automaton.findNextVertex(vertex, nextEdge),
  }))

  const turns: PermittedTurn[] = []
  for (const branch of branches) {
    const { isDrivable, nextVertex, angleDeg } = branch
    if (isDrivable && nextVertex !== null) {
      const others = branches.filter((other) => other !== branch)
      const turn = classifyRoundaboutTurn(network, way, branch, others) ?? classifyTurn(way, branch, others)
      turns.push({ nextVertex, angleDeg, turn })
    }
  }

  const uTurnVertex = way.isOneWay ? null : automaton.findNextVertex(vertex, getOppositeEdge(edge))
  if (uTurnVertex !== null && (turns.length === 0 || hasRoomForUTurn(network.getRoad(edge), branches))) {
    turns.push({ nextVertex: uTurnVertex, angleDeg: -180, turn: U_TURN })
  }
  return turns
}
