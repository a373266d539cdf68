// A lane is one bit for each of TURN_DIRECTIONS, and a further bit when cars may not use it.
import { TURN_DIRECTIONS, type TurnDirection } from '../DrivingRoute'

export interface MappedLane {
  directions: TurnDirection[]
  /** False for a bus lane. */
  isOpen: boolean
}

const CLOSED_BIT = 1 << TURN_DIRECTIONS.length

export const encodeLane = ({ directions, isOpen }: MappedLane): number =>
  directions.reduce((mask, direction) => mask | (1 << TURN_DIRECTIONS.indexOf(direction)), isOpen ? 0 : CLOSED_BIT)

export const decodeLane = (mask: number): MappedLane => ({
  directions: TURN_DIRECTIONS.filter((_, bitIndex) => mask & (1 << bitIndex)),
  isOpen: (mask & CLOSED_BIT) === 0,
})
