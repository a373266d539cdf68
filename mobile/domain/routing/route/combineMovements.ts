// The map often draws one junction as several nodes. These rules give the driver one instruction for it.
import type { TurnDirection } from '../DrivingRoute'
import type { EdgeProfiles } from '../graph/EdgeProfiles'
import { getTurnDirection, MIN_U_TURN_DEG } from '../turnDirection'
import type { Movement } from './Movement'
import { getJunctionAngleDeg } from './pathAngles'
import type { TracedPath } from './tracePath'

const MAX_JUNCTION_LENGTH_M = 15
const MAX_MEDIAN_WIDTH_M = 40
const MAX_SLIP_LANE_LENGTH_M = 100
const MIN_SLIP_LANE_TURN_DEG = 55

const SIDES: Partial<Record<TurnDirection, 'left' | 'right'>> = {
  sharpLeft: 'left',
  left: 'left',
  slightLeft: 'left',
  slightRight: 'right',
  right: 'right',
  sharpRight: 'right',
}

interface MovementContext {
  profiles: EdgeProfiles
  path: TracedPath
  movement: Movement
  nextMovement: Movement | undefined
}

const isCombinable = ({ type }: Movement): boolean => type !== 'roundabout' && type !== 'uTurn'

const haveOppositeSides = (first: Movement, second: Movement): boolean => {
  const sides = [SIDES[first.direction], SIDES[second.direction]]
  return sides.includes('left') && sides.includes('right')
}

/** A movement can take in the next one when that is combinable, and otherwise ends before it. */
const getMaxEndIndex = ({ path, nextMovement }: MovementContext): number => {
  if (!nextMovement) {
    return path.edges.length - 1
  }
  return isCombinable(nextMovement) ? nextMovement.startIndex : nextMovement.startIndex - 1
}

const getLengthM = ({ path, movement }: MovementContext, endIndex: number): number =>
  path.edgeStartsM[endIndex] - path.edgeStartsM[movement.startIndex]

const getAngleDeg = ({ path, movement }: MovementContext, endIndex: number): number =>
  getJunctionAngleDeg(path, movement.startIndex, endIndex)

const createTurn = (context: MovementContext, endIndex: number): Movement => ({
  ...context.movement,
  type: 'turn',
  direction: getTurnDirection(getAngleDeg(context, endIndex)),
  endIndex,
})

/** When the movement leads onto a short link, returns the index of the edge that follows the link. */
const findSlipLaneEnd = (context: MovementContext): number | null => {
  const { profiles, path, movement } = context
  let index = movement.startIndex
  while (index < path.edges.length && profiles.getProfile(path.edges[index]).isLink) {
    index++
  }
  const isWholeLink = index > movement.startIndex && index < path.edges.length
  return isWholeLink && getLengthM(context, index) <= MAX_SLIP_LANE_LENGTH_M ? index : null
}

/** Left turns from one carriageway to the other, through a gap or along a slip lane. */
const findMedianUTurn = (context: MovementContext): Movement | null => {
  const { profiles, path, movement } = context
  const isOneWay = (index: number): boolean => profiles.getProfile(path.edges[index]).isOneWay
  if (SIDES[movement.direction] !== 'left' || !isOneWay(movement.startIndex - 1)) {
    return null
  }
  const slipLaneEnd = findSlipLaneEnd(context)
  for (let endIndex = movement.startIndex; endIndex <= getMaxEndIndex(context); endIndex++) {
    const lengthM = getLengthM(context, endIndex)
    if (lengthM > MAX_SLIP_LANE_LENGTH_M) {
      break
    }
    const isAcrossMedian = endIndex === slipLaneEnd || lengthM <= MAX_MEDIAN_WIDTH_M
    if (isAcrossMedian && isOneWay(endIndex) && Math.abs(getAngleDeg(context, endIndex)) >= MIN_U_TURN_DEG) {
      return { ...movement, type: 'uTurn', direction: 'uTurn', endIndex }
    }
  }
  return null
}

/** A short link that cuts a corner on the side on which it branches off. */
const findSlipLaneTurn = (context: MovementContext): Movement | null => {
  const endIndex = findSlipLaneEnd(context)
  if (endIndex === null || endIndex > getMaxEndIndex(context)) {
    return null
  }
  const turn = createTurn(context, endIndex)
  const isCorner = Math.abs(getAngleDeg(context, endIndex)) >= MIN_SLIP_LANE_TURN_DEG
  return isCorner && !haveOppositeSides(context.movement, turn) ? turn : null
}

/** Two movements a few metres apart. */
const findSingleJunctionTurn = (context: MovementContext): Movement | null => {
  const { movement, nextMovement } = context
  if (!nextMovement || !isCombinable(nextMovement)) {
    return null
  }
  const { endIndex } = nextMovement
  if (
    getLengthM(context, endIndex) > MAX_JUNCTION_LENGTH_M ||
    Math.abs(getAngleDeg(context, endIndex)) >= MIN_U_TURN_DEG
  ) {
    return null
  }
  const turn = createTurn(context, endIndex)
  if (turn.direction !== 'straight' || haveOppositeSides(movement, nextMovement)) {
    return turn
  }
  // Every branch of a fork leads nearly straight on, so the driver still needs its side.
  const { type, direction } = SIDES[movement.direction] ? movement : nextMovement
  return { ...turn, type, direction }
}

const extendMovement = (context: MovementContext): Movement => {
  if (!isCombinable(context.movement)) {
    return context.movement
  }
  return findMedianUTurn(context) ?? findSlipLaneTurn(context) ?? findSingleJunctionTurn(context) ?? context.movement
}

export const combineMovements = (profiles: EdgeProfiles, path: TracedPath, movements: Movement[]): Movement[] => {
  const combinedMovements: Movement[] = []
  let coveredIndex = -1
  movements.forEach((movement, index) => {
    if (movement.endIndex > coveredIndex) {
      const extendedMovement = extendMovement({ profiles, path, movement, nextMovement: movements[index + 1] })
      combinedMovements.push(extendedMovement)
      coveredIndex = extendedMovement.endIndex
    }
  })
  return combinedMovements
}
