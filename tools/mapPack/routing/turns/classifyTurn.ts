// Decides, once for every turn in the country, what a driver who takes it needs to be told.
import type { TurnDirection } from '../../../../mobile/domain/routing/DrivingRoute'
import { type JunctionTurn, NO_INSTRUCTION, U_TURN } from '../../../../mobile/domain/routing/graph/turnCodes'
import { ROAD_TIERS } from '../../../../mobile/domain/routing/roadClass'
import { getTurnDirection, MIN_U_TURN_DEG } from '../../../../mobile/domain/routing/turnDirection'
import type { WayAttributes } from '../tags/parseWayAttributes'
import type { Branch } from './Branch'
import { findAlternatives, isObviousBranch } from './obviousBranch'

const MAX_FORK_ANGLE_DEG = 50
const MAX_FORK_SPREAD_DEG = 65

/** The side of `chosen` among the branches that also lead ahead, or null when it forms no fork with any. */
const findForkSide = (chosen: Branch, branches: Branch[]): TurnDirection | null => {
  const forkBranches = branches.filter(
    ({ angleDeg }) =>
      Math.abs(angleDeg) <= MAX_FORK_ANGLE_DEG && Math.abs(angleDeg - chosen.angleDeg) <= MAX_FORK_SPREAD_DEG,
  )
  if (Math.abs(chosen.angleDeg) > MAX_FORK_ANGLE_DEG || forkBranches.length === 0) {
    return null
  }
  if (forkBranches.every(({ angleDeg }) => angleDeg > chosen.angleDeg)) {
    return 'slightLeft'
  }
  return forkBranches.every(({ angleDeg }) => angleDeg <= chosen.angleDeg) ? 'slightRight' : 'straight'
}

const findRampKind = (from: WayAttributes, to: WayAttributes): 'onRamp' | 'offRamp' | null => {
  if (from.isLink || !to.isLink) {
    return null
  }
  if (from.roadClass === 'motorway' || (from.roadClass === 'trunk' && from.isOneWay)) {
    return 'offRamp'
  }
  return ROAD_TIERS[to.roadClass] === 'highway' && to.roadClass !== from.roadClass ? 'onRamp' : null
}

/** `others` are the junction's remaining branches, without the road that the car arrives on. */
export const classifyTurn = (from: WayAttributes, chosen: Branch, others: Branch[]): JunctionTurn => {
  if (others.length === 0) {
    return NO_INSTRUCTION
  }
  if (from.isOneWay && chosen.way.isOneWay && chosen.angleDeg <= -MIN_U_TURN_DEG) {
    return U_TURN
  }
  if (isObviousBranch(from, chosen, others)) {
    return NO_INSTRUCTION
  }

  const forkSide = findForkSide(chosen, findAlternatives(from, chosen, others))
  const direction = forkSide ?? getTurnDirection(chosen.angleDeg)
  const rampKind = direction === 'straight' ? null : findRampKind(from, chosen.way)
  return { kind: rampKind ?? (forkSide ? 'fork' : 'turn'), direction }
}
