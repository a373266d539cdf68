import type { TurnDirection } from './DrivingRoute'

/** Bearings are measured over this length, so that a kink in the data beside a junction does not count. */
export const BEARING_SAMPLE_LENGTH_M = 20
/** A turn from one one-way road to another is a U-turn from this angle on. */
export const MIN_U_TURN_DEG = 150

const MAX_STRAIGHT_DEG = 20
const MAX_SLIGHT_DEG = 50
const MIN_SHARP_DEG = 135

/** `turnAngleDeg` is positive to the right. An angle alone never gives `uTurn`. */
export const getTurnDirection = (turnAngleDeg: number): TurnDirection => {
  const magnitudeDeg = Math.abs(turnAngleDeg)
  const isRight = turnAngleDeg > 0
  if (magnitudeDeg <= MAX_STRAIGHT_DEG) {
    return 'straight'
  }
  if (magnitudeDeg <= MAX_SLIGHT_DEG) {
    return isRight ? 'slightRight' : 'slightLeft'
  }
  if (magnitudeDeg < MIN_SHARP_DEG) {
    return isRight ? 'right' : 'left'
  }
  return isRight ? 'sharpRight' : 'sharpLeft'
}
