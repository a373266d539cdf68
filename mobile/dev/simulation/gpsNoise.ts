import { movePoint, normalizeBearingDeg } from '../../domain/geo/bearing'
import type { LocationFix } from '../../domain/guidance/LocationFix'
import type { Motion } from './simulateDrive'

const SPEED_NOISE_MPS = 0.5
const COURSE_NOISE_DEG = 5
/** The share of the drift that remains after a second, for a time constant of 30 s. */
const DRIFT_RETENTION = Math.exp(-1 / 30)

/** Standard deviations on each axis. */
interface GpsNoise {
  /** Independent for each fix. */
  jitterM: number
  /** Changes slowly, so that no filter can remove it. */
  driftM: number
}

/** The Park-Miller generator, with values between 0 and 1. `seed` is a positive integer. */
export const createRandom = (seed: number): (() => number) => {
  const modulus = 2 ** 31 - 1
  let value = (seed * 1_000_003) % modulus
  return () => {
    value = (value * 48_271) % modulus
    return value / modulus
  }
}

/** Expects one call a second. */
export type Receiver = (motion: Motion, timestampMs: number) => LocationFix

export const createNoisyReceiver = ({ jitterM, driftM }: GpsNoise, seed: number): Receiver => {
  const getRandom = createRandom(seed)
  const getGaussian = (): number => Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom())
  let driftsM = [driftM * getGaussian(), driftM * getGaussian()]

  return ({ location, speedMps, courseDeg }, timestampMs) => {
    const driftStepM = driftM * Math.sqrt(1 - DRIFT_RETENTION ** 2)
    driftsM = driftsM.map((previousM) => previousM * DRIFT_RETENTION + driftStepM * getGaussian())
    const [northM, eastM] = driftsM.map((axisDriftM) => axisDriftM + jitterM * getGaussian())
    return {
      location: movePoint(movePoint(location, 0, northM), 90, eastM),
      accuracyM: Math.hypot(jitterM, driftM),
      speedMps: speedMps && Math.max(0, speedMps + SPEED_NOISE_MPS * getGaussian()),
      courseDeg: normalizeBearingDeg(courseDeg + COURSE_NOISE_DEG * getGaussian()),
      timestampMs,
    }
  }
}
