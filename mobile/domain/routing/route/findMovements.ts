import type { TurnDirection } from '../DrivingRoute'
import { decodeTurn, NO_INSTRUCTION_CODE } from '../graph/turnCodes'
import { getTurnDirection } from '../turnDirection'
import type { Movement } from './Movement'
import { getRoundaboutAngleDeg } from './pathAngles'
import { ENDPOINT_TOLERANCE_M, type TracedPath } from './tracePath'

const MIN_ROUNDABOUT_U_TURN_DEG = 155

const getRoundaboutDirection = (path: TracedPath, startIndex: number, endIndex: number): TurnDirection => {
  const angleDeg = getRoundaboutAngleDeg(path, startIndex, endIndex)
  return Math.abs(angleDeg) >= MIN_ROUNDABOUT_U_TURN_DEG ? 'uTurn' : getTurnDirection(angleDeg)
}

/** One movement for each turn that needs an instruction, and one for each roundabout that the route leaves. */
export const findMovements = (path: TracedPath): Movement[] => {
  const { turnCodes, edgeStartsM, distanceM } = path
  const movements: Movement[] = []
  // A route that starts on a roundabout counts the exits from its start.
  let entryIndex = 0
  let passedExitCount = 0

  for (let index = 1; index < turnCodes.length; index++) {
    if (turnCodes[index] === NO_INSTRUCTION_CODE || edgeStartsM[index] > distanceM - ENDPOINT_TOLERANCE_M) {
      continue
    }
    const turn = decodeTurn(turnCodes[index])
    if ('direction' in turn) {
      const { kind, direction } = turn
      // A U-turn at the start stays, because a moving car faces the other way.
      const isDeparture = kind !== 'uTurn' && edgeStartsM[index] <= ENDPOINT_TOLERANCE_M
      if (kind !== 'none' && !isDeparture) {
        movements.push({ type: kind, direction, startIndex: index, endIndex: index, exitNumber: null })
      }
      continue
    }

    if (turn.kind === 'enterRoundabout' || turn.kind === 'enterAndExitRoundabout') {
      entryIndex = index
      passedExitCount = 0
    }
    passedExitCount += turn.passedExitCount
    if (turn.kind === 'exitRoundabout' || turn.kind === 'enterAndExitRoundabout') {
      const direction = getRoundaboutDirection(path, entryIndex, index)
      const exitNumber = passedExitCount + 1
      movements.push({ type: 'roundabout', direction, startIndex: entryIndex, endIndex: index, exitNumber })
    }
  }
  return movements
}
