import type { LatLon } from '../geo/LatLon'

/** Below this speed, a receiver's course is noise. */
const MIN_COURSE_SPEED_MPS = 2

export interface LocationFix {
  location: LatLon
  /** The radius of uncertainty. */
  accuracyM: number
  speedMps: number | null
  /** The direction of travel, clockwise from north. Read it through `getReliableCourseDeg`. */
  courseDeg: number | null
  /** Unix time by the receiver's clock, which can differ from the phone's. */
  timestampMs: number
}

/** Returns null for a car that stands or creeps. */
export const getReliableCourseDeg = ({ speedMps, courseDeg }: LocationFix): number | null =>
  speedMps !== null && speedMps >= MIN_COURSE_SPEED_MPS ? courseDeg : null
