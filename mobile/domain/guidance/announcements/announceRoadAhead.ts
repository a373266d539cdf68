import type { Prompt } from '../../voice/Prompt'
import { toOdometerM, type GuidanceState, type GuidanceStep } from '../GuidanceState'
import type { Announcement } from './Announcement'
import { listManeuverAnnouncements } from './maneuverAnnouncements'
import { listRoadAnnouncements } from './roadAnnouncements'

/** An id is forgotten this far past its subject, so that a second pass is announced again. */
const RETENTION_DISTANCE_M = 100
const MAX_ESTIMATE_LEAD_M = 100

const toPrompt = (state: GuidanceState, { priority, parts, subjectM, hasDistance, expiryM }: Announcement): Prompt => ({
  priority,
  parts,
  targetOdometerM: hasDistance ? toOdometerM(state, subjectM) : undefined,
  expiryOdometerM: toOdometerM(state, expiryM),
})

/** Returns the prompts that have become due, and records them so that each is spoken once. */
export const announceRoadAhead = (state: GuidanceState): GuidanceStep => {
  const retained = state.announced.filter(({ untilOdometerM }) => state.odometerM <= untilOdometerM)
  const due = [...listManeuverAnnouncements(state), ...listRoadAnnouncements(state)].filter(
    ({ id, expiryM }) => state.distanceM <= expiryM && !retained.some((record) => record.id === id),
  )
  const records = due.map(({ id, subjectM }) => ({
    id,
    untilOdometerM: toOdometerM(state, subjectM + RETENTION_DISTANCE_M),
    wasEstimated: state.signal === 'estimated',
  }))
  return {
    state: { ...state, announced: [...retained, ...records] },
    prompts: due.map((announcement) => toPrompt(state, announcement)),
  }
}

/** When a fix at `distanceM` shows that the estimate ran ahead of the car, its prompts were early and are due again. */
export const resetEarlyAnnouncements = (state: GuidanceState, distanceM: number): GuidanceState['announced'] =>
  state.distanceM - distanceM > MAX_ESTIMATE_LEAD_M
    ? state.announced.filter(({ wasEstimated }) => !wasEstimated)
    : state.announced
