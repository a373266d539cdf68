// The map often draws one junction as several nodes. These rules give the driver one instruction for it.
import type { EdgeProfiles } from '../graph/EdgeProfiles'
import { getTurnDirection } from '../turnDirection'
import { getAngleAcrossDeg, type Movement } from './Movement'
import type { TracedPath } from './tracePath'

const MAX_JUNCTION_LENGTH_M = 15
const MAX_MEDIAN_WIDTH_M = 40
const MAX_SLIP_LANE_LENGTH_M = 100
const MIN_SLIP_LANE_TURN_DEG = 55
const MIN_U_TURN_DEG = 150

const isLeftward = ({ direction }: Movement): boolean =>
  direction === 'slightLeft' || direction === 'left' || direction === 'sharpLeft'

const isCombinable = ({ type }: Movement): boolean => type !== 'roundabout' && type !== 'uTurn'

/** The index of the edge that follows the short link at `startIndex`, or null when there is no such link. */
const findSlipLaneEnd = (
  profiles: EdgeProfiles,
  { edges, edgeStartsM }: TracedPath,
  startIndex: number,
): number | null => {
  let index = startIndex
  while (index < edges.length && profiles.getProfile(edges[index]).isLink) {
    index++
  }
  const isShort = edgeStartsM[index] - edgeStartsM[startIndex] <= MAX_SLIP_LANE_LENGTH_M
  return index > startIndex && index < edges.length && isShort ? index : null
}

/** Returns `movement`, or a wider one that ends at or before `next`. */
const extendMovement = (profiles: EdgeProfiles, path: TracedPath, movement: Movement, next?: Movement): Movement => {
  const { edges, edgeStartsM } = path
  const { startIndex } = movement
  const nextIndex = next?.startIndex ?? edges.length
  const maxEndIndex = next && isCombinable(next) ? nextIndex : nextIndex - 1
  const slipLaneEnd = findSlipLaneEnd(profiles, path, startIndex)
  const getLengthM = (endIndex: number): number => edgeStartsM[endIndex] - edgeStartsM[startIndex]
  const getAngleDeg = (endIndex: number): number => getAngleAcrossDeg(path, startIndex, endIndex)
  const isOneWay = (index: number): boolean => profiles.getProfile(edges[index]).isOneWay

  if (isLeftward(movement) && isOneWay(startIndex - 1)) {
    for (let index = startIndex; index <= maxEndIndex && getLengthM(index) <= MAX_SLIP_LANE_LENGTH_M; index++) {
      const isAcrossMedian = index === slipLaneEnd || getLengthM(index) <= MAX_MEDIAN_WIDTH_M
      if (isAcrossMedian && isOneWay(index) && Math.abs(getAngleDeg(index)) >= MIN_U_TURN_DEG) {
        return { ...movement, type: 'uTurn', direction: 'uTurn', endIndex: index }
      }
    }
  }

  const createTurn = (endIndex: number): Movement => ({
    ...movement,
    type: 'turn',
    direction: getTurnDirection(getAngleDeg(endIndex)),
    endIndex,
  })
  if (slipLaneEnd !== null && slipLaneEnd <= maxEndIndex) {
    const angleDeg = getAngleDeg(slipLaneEnd)
    if (Math.abs(angleDeg) >= MIN_SLIP_LANE_TURN_DEG && angleDeg < 0 === isLeftward(movement)) {
      return createTurn(slipLaneEnd)
    }
  }
  const isSameJunction = nextIndex === maxEndIndex && getLengthM(nextIndex) <= MAX_JUNCTION_LENGTH_M
  return isSameJunction && Math.abs(getAngleDeg(nextIndex)) < MIN_U_TURN_DEG ? createTurn(nextIndex) : movement
}

export const combineMovements = (profiles: EdgeProfiles, path: TracedPath, movements: Movement[]): Movement[] => {
  const combinedMovements: Movement[] = []
  let coveredIndex = -1
  movements.forEach((movement, index) => {
    if (movement.endIndex > coveredIndex) {
      const combined = isCombinable(movement)
        ? extendMovement(profiles, path, movement, movements[index + 1])
        : movement
      combinedMovements.push(combined)
      coveredIndex = combined.endIndex
    }
  })
  return combinedMovements
}
