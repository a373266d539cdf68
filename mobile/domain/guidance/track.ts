// A Kalman filter with one variance for both axes. It predicts from the receiver's speed and course, which come from
// the Doppler shift and are much steadier than its positions.
import { getBearingDeg, movePoint } from '../geo/bearing'
import { getDistanceM } from '../geo/distance'
import type { LatLon } from '../geo/LatLon'
import { interpolatePoint } from '../geo/segment'
import type { LocationFix } from './LocationFix'

const MAX_ACCURACY_M = 50
/** The foreground subscription and the background task both deliver each fix. */
const MIN_FIX_INTERVAL_MS = 500
export const MAX_SPEED_MPS = 70
const JUMP_TOLERANCE_M = 150
/** After this many jumps in a row, it is the earlier position that was wrong. */
const MAX_JUMP_COUNT = 5
const MAX_PREDICTION_INTERVAL_S = 3
const PREDICTION_VARIANCE_M2_PER_S = 6
/** A fix further from the prediction than this many times its accuracy restarts the filter. */
const MAX_PREDICTION_ERROR_RATIO = 5

export interface Track {
  /** The latest usable fix, with its location smoothed. */
  fix: LocationFix
  varianceM2: number
  /** The timestamps of the impossible jumps since `fix`. */
  jumpTimestampsMs: number[]
}

interface TrackUpdate {
  track: Track | null
  /** The smoothed fix, or null for a duplicate, an inaccurate fix or an impossible jump. */
  acceptedFix: LocationFix | null
}

const acceptFix = (fix: LocationFix, varianceM2 = fix.accuracyM ** 2): TrackUpdate => ({
  track: { fix, varianceM2, jumpTimestampsMs: [] },
  acceptedFix: fix,
})

const moveWithVelocity = (location: LatLon, { speedMps, courseDeg }: LocationFix, durationS: number): LatLon =>
  speedMps === null || courseDeg === null ? location : movePoint(location, courseDeg, speedMps * durationS)

/** For a receiver that reports no speed. A move within the fix's accuracy gives no course. */
const deriveVelocity = (previous: LocationFix, fix: LocationFix, intervalS: number): LocationFix => {
  const distanceM = getDistanceM(previous.location, fix.location)
  const courseDeg = distanceM > 2 * fix.accuracyM ? getBearingDeg(previous.location, fix.location) : null
  return { ...fix, speedMps: Math.min(distanceM / intervalS, MAX_SPEED_MPS), courseDeg }
}

const smoothFix = (track: Track, fix: LocationFix, intervalS: number): TrackUpdate => {
  const halfway = moveWithVelocity(track.fix.location, track.fix, intervalS / 2)
  const predicted = moveWithVelocity(halfway, fix, intervalS / 2)
  if (getDistanceM(predicted, fix.location) > MAX_PREDICTION_ERROR_RATIO * fix.accuracyM) {
    return acceptFix(fix)
  }
  const predictedVarianceM2 = track.varianceM2 + PREDICTION_VARIANCE_M2_PER_S * intervalS
  const gain = predictedVarianceM2 / (predictedVarianceM2 + fix.accuracyM ** 2)
  const location = interpolatePoint(predicted, fix.location, gain)
  return acceptFix({ ...fix, location }, (1 - gain) * predictedVarianceM2)
}

const isDuplicate = (track: Track, fix: LocationFix): boolean =>
  [track.fix.timestampMs, ...track.jumpTimestampsMs].some(
    (timestampMs) => Math.abs(fix.timestampMs - timestampMs) < MIN_FIX_INTERVAL_MS,
  )

export const updateTrack = (track: Track | null, fix: LocationFix): TrackUpdate => {
  if ((track && isDuplicate(track, fix)) || fix.accuracyM > MAX_ACCURACY_M) {
    return { track, acceptedFix: null }
  }
  if (!track) {
    return acceptFix(fix)
  }

  const intervalS = (fix.timestampMs - track.fix.timestampMs) / 1000
  const reachM = MAX_SPEED_MPS * intervalS + JUMP_TOLERANCE_M
  if (intervalS < 0 || getDistanceM(track.fix.location, fix.location) > reachM) {
    const jumpTimestampsMs = [...track.jumpTimestampsMs, fix.timestampMs]
    return jumpTimestampsMs.length < MAX_JUMP_COUNT
      ? { track: { ...track, jumpTimestampsMs }, acceptedFix: null }
      : acceptFix(fix)
  }
  if (fix.speedMps === null) {
    return acceptFix(deriveVelocity(track.fix, fix, intervalS))
  }
  return intervalS > MAX_PREDICTION_INTERVAL_S ? acceptFix(fix) : smoothFix(track, fix, intervalS)
}
