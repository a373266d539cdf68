// The builder classifies every turn. A code is its kind's index times 8, plus a direction's index or an exit count.
import { TURN_DIRECTIONS, type TurnDirection } from '../DrivingRoute'

const JUNCTION_KINDS = ['none', 'turn', 'fork', 'onRamp', 'offRamp', 'uTurn'] as const
const ROUNDABOUT_KINDS = ['enterRoundabout', 'stayOnRoundabout', 'exitRoundabout', 'enterAndExitRoundabout'] as const
const CODES_PER_KIND = TURN_DIRECTIONS.length

export interface JunctionTurn {
  /** `none` needs no instruction. */
  kind: (typeof JUNCTION_KINDS)[number]
  direction: TurnDirection
}

export interface RoundaboutTurn {
  kind: (typeof ROUNDABOUT_KINDS)[number]
  /** The exits at this junction that the car drives past. */
  passedExitCount: number
}

export type Turn = JunctionTurn | RoundaboutTurn

/** The codes that the pack format reserves, which are more than those in use. */
export const TURN_CODE_COUNT = 256

export const encodeTurn = (turn: Turn): number =>
  'direction' in turn
    ? JUNCTION_KINDS.indexOf(turn.kind) * CODES_PER_KIND + TURN_DIRECTIONS.indexOf(turn.direction)
    : (JUNCTION_KINDS.length + ROUNDABOUT_KINDS.indexOf(turn.kind)) * CODES_PER_KIND +
      Math.min(turn.passedExitCount, CODES_PER_KIND - 1)

export const decodeTurn = (code: number): Turn => {
  const kindIndex = Math.floor(code / CODES_PER_KIND)
  const value = code % CODES_PER_KIND
  return kindIndex < JUNCTION_KINDS.length
    ? { kind: JUNCTION_KINDS[kindIndex], direction: TURN_DIRECTIONS[value] }
    : { kind: ROUNDABOUT_KINDS[kindIndex - JUNCTION_KINDS.length], passedExitCount: value }
}

export const U_TURN: JunctionTurn = { kind: 'uTurn', direction: 'uTurn' }
export const NO_INSTRUCTION: JunctionTurn = { kind: 'none', direction: 'straight' }
export const NO_INSTRUCTION_CODE = encodeTurn(NO_INSTRUCTION)
