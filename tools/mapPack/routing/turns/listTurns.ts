import { getOppositeEdge } from '../../../../mobile/domain/routing/graph/edges'
import { type Turn, U_TURN } from '../../../../mobile/domain/routing/graph/turnCodes'
import { ROAD_TIERS } from '../../../../mobile/domain/routing/roadClass'
import type { RoadNetwork } from '../network/RoadNetwork'
import type { WayAttributes } from '../tags/parseWayAttributes'
import type { Branch } from './Branch'
import { classifyRoundaboutTurn } from './classifyRoundaboutTurn'
import { classifyTurn } from './classifyTurn'
import type { RestrictionAutomaton } from './RestrictionAutomaton'

interface PermittedTurn {
  nextVertex: number
  turn: Turn
  angleDeg: number
}

/** A car can turn round where a main road meets a street. On a local road the route goes round the block instead. */
const hasRoomForUTurn = (way: WayAttributes, branches: Branch[]): boolean =>
  ROAD_TIERS[way.roadClass] !== 'local' &&
  way.roadClass !== 'motorway' &&
  !way.isLink &&
  !way.isTunnel &&
  !way.isBridge &&
  branches.filter((branch) => branch.way.roadClass !== 'service').length >= 2 &&
  !branches.some((branch) => branch.way.isRoundabout || branch.way.isLink)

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
  if (uTurnVertex !== null && (turns.length === 0 || hasRoomForUTurn(way, branches))) {
    turns.push({ nextVertex: uTurnVertex, angleDeg: -180, turn: U_TURN })
  }
  return turns
}
