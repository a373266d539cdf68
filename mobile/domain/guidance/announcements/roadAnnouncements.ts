import { KMH_PER_MPS } from '../../geo/speed'
import type { ClipId } from '../../voice/phrases'
import { listSpeedLimitClips } from '../../voice/sentences'
import { getAverageSpeedKmh, isOverLimit } from '../averageSpeed'
import { getSpeedMps, type GuidanceState } from '../GuidanceState'
import { isDanger, listWarningsAhead, type Milestone, type RoadWarning } from '../roadAlerts'
import type { Announcement } from './Announcement'

const MIN_WARNING_DISTANCE_M = 20
const MILESTONE_VALIDITY_M = 300
/** The running average is not judged before the car is this far into a section. */
const MIN_JUDGED_SECTION_LENGTH_M = 500

const announceWarning = ({ type, location, distanceM, limitKmh }: RoadWarning, speedKmh: number): Announcement => {
  const advice: ClipId[] = limitKmh !== null && isOverLimit(speedKmh, limitKmh) ? ['slowDown'] : []
  return {
    // Keyed by location, so that a new route past the same hazard does not repeat the warning.
    id: `${type}:${location.lat.toFixed(4)},${location.lon.toFixed(4)}`,
    priority: isDanger(type) ? 'warning' : 'information',
    parts: [type, ...listSpeedLimitClips(limitKmh), ...advice],
    subjectM: distanceM,
    hasDistance: true,
    expiryM: distanceM - MIN_WARNING_DISTANCE_M,
  }
}

const announceMilestone = (milestone: Milestone): Announcement => {
  const expiryM = milestone.distanceM + MILESTONE_VALIDITY_M
  return {
    id: `${milestone.type}:${milestone.distanceM}`,
    priority: 'information',
    parts: milestone.type === 'altitude' ? ['altitude', `altitude${milestone.altitudeM}`] : ['sectionEnd'],
    subjectM: expiryM,
    expiryM,
  }
}

const listAverageSpeedAnnouncements = (state: GuidanceState): Announcement[] => {
  const entry = state.sectionEntry
  if (
    !entry ||
    state.odometerM - entry.odometerM < MIN_JUDGED_SECTION_LENGTH_M ||
    !isOverLimit(getAverageSpeedKmh(state, entry), entry.section.limitKmh)
  ) {
    return []
  }
  const { endM } = entry.section
  const parts: ClipId[] = ['averageTooHigh', 'slowDown']
  return [{ id: `average:${entry.timeMs}`, priority: 'warning', parts, subjectM: endM, expiryM: endM }]
}

export const listRoadAnnouncements = (state: GuidanceState): Announcement[] => {
  const speedMps = getSpeedMps(state)
  const warnings = listWarningsAhead(state.alerts, state.distanceM, speedMps)
  const milestones = state.alerts.milestones.filter(
    ({ distanceM }) => distanceM <= state.distanceM && state.distanceM <= distanceM + MILESTONE_VALIDITY_M,
  )
  return [
    ...warnings.map((warning) => announceWarning(warning, speedMps * KMH_PER_MPS)),
    ...milestones.map(announceMilestone),
    ...listAverageSpeedAnnouncements(state),
  ]
}
