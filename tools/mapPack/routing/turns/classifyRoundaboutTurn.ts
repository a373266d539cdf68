import type { RoundaboutTurn } from '../../../../mobile/domain/routing/graph/turnCodes'
import type { RoadNetwork } from '../network/RoadNetwork'
import type { WayAttributes } from '../tags/parseWayAttributes'
import type { Branch } from './obviousBranch'

const MAX_FORECOURT_ENTRANCE_LENGTH_M = 50

/**
 * A service road is an exit like any other, but the entrance of a petrol station, car park or yard is not. Such an
 * entrance has no name, and is tagged as one, ends or branches within a few car lengths, or returns to the ring.
 */
const isForecourtEntrance = (network: RoadNetwork, { edge, way }: Branch): boolean =>
  way.roadClass === 'service' &&
  way.streetName === null &&
  (way.isPropertyAccess ||
    network.getRoad(edge).lengthM < MAX_FORECOURT_ENTRANCE_LENGTH_M ||
    network.getNextEdges(edge).some((nextEdge) => network.getWay(nextEdge).isRoundabout))

/** Returns null for a turn that does not touch a roundabout. */
export const classifyRoundaboutTurn = (
  network: RoadNetwork,
  from: WayAttributes,
  chosen: Branch,
  others: Branch[],
): RoundaboutTurn | null => {
  const skirtsRing = others.some(({ way, angleDeg }) => way.isRoundabout && angleDeg < chosen.angleDeg)
  if (!from.isRoundabout && !chosen.way.isRoundabout && !skirtsRing) {
    return null
  }

  // Traffic circulates anticlockwise, so the exits that the car drives past are those to the right of its path.
  const passedExitCount = others.filter(
    (branch) =>
      branch.isDrivable &&
      !branch.way.isRoundabout &&
      branch.angleDeg > chosen.angleDeg &&
      !isForecourtEntrance(network, branch),
  ).length
  if (chosen.way.isRoundabout) {
    return { kind: from.isRoundabout ? 'stayOnRoundabout' : 'enterRoundabout', passedExitCount }
  }
  return { kind: from.isRoundabout ? 'exitRoundabout' : 'enterAndExitRoundabout', passedExitCount }
}
