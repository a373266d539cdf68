import type { ManeuverType, TurnDirection } from '../DrivingRoute'

/** A manoeuvre in terms of the path. It spans the turns onto the edges from `startIndex` to `endIndex`. */
export interface Movement {
  type: ManeuverType
  direction: TurnDirection
  startIndex: number
  endIndex: number
  /** Null unless `type` is `roundabout`. */
  exitNumber: number | null
}
