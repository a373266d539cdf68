import { KMH_PER_MPS } from '../geo/speed'
import type { AverageSpeedSection } from '../routing/DrivingRoute'
import { getSpeedMps, type GuidanceState } from './GuidanceState'
import { findSpan } from './routeLookup'

/** Before this time, position noise would dominate the average, so the current speed stands in for it. */
const MIN_AVERAGING_TIME_S = 15

/** Allows for the error of a measured speed. */
const SPEEDING_TOLERANCE_KMH = 3

export interface SectionEntry {
  section: AverageSpeedSection
  timeMs: number
  odometerM: number
}

export const isOverLimit = (speedKmh: number, limitKmh: number): boolean => speedKmh > limitKmh + SPEEDING_TOLERANCE_KMH

/** Returns null outside an average-speed section. */
export const updateSectionEntry = (state: GuidanceState): SectionEntry | null => {
  const section = findSpan(state.route.averageSpeedSections, state.distanceM)
  if (section === state.sectionEntry?.section) {
    return state.sectionEntry
  }
  return section && { section, timeMs: state.timeMs, odometerM: state.odometerM }
}

export const getAverageSpeedKmh = (state: GuidanceState, entry: SectionEntry): number => {
  const elapsedS = (state.timeMs - entry.timeMs) / 1000
  const speedMps = elapsedS < MIN_AVERAGING_TIME_S ? getSpeedMps(state) : (state.odometerM - entry.odometerM) / elapsedS
  return speedMps * KMH_PER_MPS
}
