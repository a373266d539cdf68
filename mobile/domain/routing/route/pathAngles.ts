// Each function gives the angle from the route before the edge at `startIndex` to the route from the edge at `endIndex`.
import { getTurnAngleDeg } from '../../geo/bearing'
import { getLineBearingDeg } from '../routeGeometry'
import { BEARING_SAMPLE_LENGTH_M } from '../turnDirection'
import { ENDPOINT_TOLERANCE_M, type TracedPath } from './tracePath'

/** Entries and exits flare towards the ring, so their bearings are measured over more than the usual length. */
const ROUNDABOUT_SAMPLE_LENGTH_M = 70

const measureAngleDeg = (path: TracedPath, startIndex: number, endIndex: number, sampleLengthM: number): number => {
  const { line, edgeStartsM, distanceM } = path
  const startM = Math.max(ENDPOINT_TOLERANCE_M, edgeStartsM[startIndex])
  const endM = Math.min(distanceM - ENDPOINT_TOLERANCE_M, edgeStartsM[endIndex])
  return getTurnAngleDeg(
    getLineBearingDeg(line, startM - sampleLengthM, startM),
    getLineBearingDeg(line, endM, endM + sampleLengthM),
  )
}

export const getJunctionAngleDeg = (path: TracedPath, startIndex: number, endIndex: number): number =>
  measureAngleDeg(path, startIndex, endIndex, BEARING_SAMPLE_LENGTH_M)

export const getRoundaboutAngleDeg = (path: TracedPath, startIndex: number, endIndex: number): number =>
  measureAngleDeg(path, startIndex, endIndex, ROUNDABOUT_SAMPLE_LENGTH_M)
