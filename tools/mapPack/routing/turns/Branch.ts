import type { WayAttributes } from '../tags/parseWayAttributes'

/** A road that meets a junction, as seen by a car that arrives there. */
export interface Branch {
  edge: number
  way: WayAttributes
  /** Positive to the right. */
  angleDeg: number
  /** False for a closed road, and for a one-way road that only leads into the junction. */
  isDrivable: boolean
}
