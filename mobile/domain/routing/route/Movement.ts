import { getBearingDeg, getTurnAngleDeg } from '../../geo/bearing'
import type { ManeuverType, TurnDirection } from '../DrivingRoute'
import { getPointAtDistance, type MeasuredLine } from '../routeGeometry'
import type { TracedPath } from './tracePath'

/** Bearings are measured over this length, so that a kink in the data beside a junction does not count. */
export const BEARING_SAMPLE_LENGTH_M = 20

/** A manoeuvre in terms of the path. It spans the turns onto the edges from `startIndex` to `endIndex`. */
export interface Movement {
  type: ManeuverType
  direction: TurnDirection
  startIndex: number
  endIndex: number
  exitNumber: number | null
}

export const getLineBearingDeg = (line: MeasuredLine, startM: number, endM: number): number =>
  getBearingDeg(getPointAtDistance(line, startM), getPointAtDistance(line, endM))

/** The angle between the route before the edge at `startIndex` and the route from the edge at `endIndex` on. */
export const getAngleAcrossDeg = (
  { line, edgeStartsM, distanceM }: TracedPath,
  startIndex: number,
  endIndex: number,
  sampleLengthM = BEARING_SAMPLE_LENGTH_M,
): number => {
  const startM = Math.max(1, edgeStartsM[startIndex])
  const endM = Math.min(distanceM - 1, edgeStartsM[endIndex])
  return getTurnAngleDeg(
    getLineBearingDeg(line, startM - sampleLengthM, startM),
    getLineBearingDeg(line, endM, endM + sampleLengthM),
  )
}
