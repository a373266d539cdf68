import type { RoundaboutTurn } from '../../../../mobile/domain/routing/graph/turnCodes'
import type { RoadNetwork } from '../network/RoadNetwork'
import type { WayAttributes } from '../tags/parseWayAttributes'
import type { Branch } from './Branch'

const MAX_FORECOURT_ENTRANCE_LENGTH_M = 70

/**
 * A service road is an exit like any other, but the entrance of a petrol station, car park or yard is not. Such an
 * entrance is tagged as one, soon ends or branches, or returns to the ring.
 */
const isForecourtEntrance = (network: RoadNetwork, { edge, way }: Branch): boolean => {
  if (way.roadClass !== 'service') {
    return false
  }
  let { lengthM } = network.getRoad(edge)
  let nextEdges = network.getNextEdges(edge)
  while (lengthM < MAX_FORECOURT_ENTRANCE_LENGTH_M && nextEdges.length === 1) {
    lengthM += network.getRoad(nextEdges[0]).lengthM
    nextEdges = network.getNextEdges(nextEdges[0])
  }
  const returnsToRing = nextEdges.some((nextEdge) => network.getWay(nextEdge).isRoundabout)
  return way.isPropertyAccess || lengthM < MAX_FORECOURT_ENTRANCE_LENGTH_M || returnsToRing
}

/** Returns null for a turn that does not touch a roundabout. */
export const classifyRoundaboutTurn = (
  network: RoadNetwork,
  from: WayAttributes,
  chosen: Branch,
  others: Branch[],
): RoundaboutTurn | null => {
  // An entry and the next exit can share one node, so that the car turns off without driving on the ring.
  const isRightOfRing = others.some(({ way, angleDeg }) => way.isRoundabout && angleDeg < chosen.angleDeg)
  if (!from.isRoundabout && !chosen.way.isRoundabout && !isRightOfRing) {
    return null
  }

  // Traffic circulates anticlockwise, so the exits that the car drives past are those to the right of its path.
  // Any road at the entry itself counts, since the driver looks straight at it while giving way.
  const passedExitCount = others.filter(
    (branch) =>
      branch.isDrivable &&
      !branch.way.isRoundabout &&
      branch.angleDeg > chosen.angleDeg &&
      !(from.isRoundabout && isForecourtEntrance(network, branch)),
  ).length
  if (chosen.way.isRoundabout) {
    return { kind: from.isRoundabout ? 'stayOnRoundabout' : 'enterRoundabout', passedExitCount }
  }
  return { kind: from.isRoundabout ? 'exitRoundabout' : 'enterAndExitRoundabout', passedExitCount }
}
