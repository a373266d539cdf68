import { isForwardEdge } from '../../../../mobile/domain/routing/graph/edges'
import type { MappedLane } from '../../../../mobile/domain/routing/graph/laneMasks'
import type { RoadNetwork } from '../network/RoadNetwork'

interface EdgeLane extends MappedLane {
  edge: number
}

/** A way's arrows describe the junction at its end, so only its last edge in each direction carries them. */
export const listLanes = (network: RoadNetwork): EdgeLane[] => {
  const lanes: EdgeLane[] = []
  for (let edge = 0; edge < network.edgeCount; edge++) {
    const { firstNode, lastNode } = network.getWay(edge)
    if (network.getEndNode(edge) === (isForwardEdge(edge) ? lastNode : firstNode)) {
      lanes.push(...network.getDirectionAttributes(edge).lanes.map((lane) => ({ ...lane, edge })))
    }
  }
  return lanes
}
