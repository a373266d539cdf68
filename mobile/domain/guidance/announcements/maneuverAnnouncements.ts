import type { DrivingRoute, Maneuver } from '../../routing/DrivingRoute'
import type { SentencePart } from '../../voice/Prompt'
import { getManeuverClip, listFollowRoadClips, listLaneClips, roundToSpokenDistanceM } from '../../voice/sentences'
import { getSpeedMps, type GuidanceState } from '../GuidanceState'
import { findUpcomingManeuvers, getManeuverEndM, type UpcomingManeuvers } from '../routeLookup'
import type { Announcement } from './Announcement'

/** A slower car is about to speed up, so it gets the distances of this speed. */
const MIN_TIMING_SPEED_MPS = 8
const FINAL_LEAD_TIME_S = 6
const CHAINED_FINAL_LEAD_TIME_S = 8
const NEAR_LEAD_TIME_S = 22
const FAR_LEAD_TIME_S = 65
const MIN_FAR_SPEED_MPS = 18
/** An advance notice is left out when the next stage would follow within this time. */
const MIN_STAGE_INTERVAL_S = 5
/** From the trigger until the distance has been said. */
const SPEECH_DELAY_S = 1
const MIN_REPEATED_ROUNDABOUT_LENGTH_M = 100
/** In a run of manoeuvres this close together, repeating one would make the next one late. */
const MIN_REPETITION_GAP_M = 25
const FOLLOW_ROAD_VALIDITY_M = 500

const listFinalParts = (
  { maneuvers }: DrivingRoute,
  { maneuver, chainedManeuver }: UpcomingManeuvers,
): SentencePart[] => {
  if (!chainedManeuver) {
    return [getManeuverClip(maneuver)]
  }
  const previous = maneuvers[maneuvers.indexOf(maneuver) - 1]
  const wasJustSpoken = previous.type !== 'depart' && maneuver.distanceM - previous.distanceM < MIN_REPETITION_GAP_M
  const chainedParts: SentencePart[] = ['afterThat', getManeuverClip(chainedManeuver)]
  return wasJustSpoken ? chainedParts : [getManeuverClip(maneuver), ...chainedParts]
}

const listDetailedParts = (maneuver: Maneuver): SentencePart[] => [
  getManeuverClip(maneuver),
  ...(maneuver.streetName && maneuver.type !== 'arrive' ? [{ streetName: maneuver.streetName.ka }] : []),
  ...listLaneClips(maneuver.lanes),
]

/** A manoeuvre is announced in stages: far ahead at speed, near with its street and lanes, and finally at the spot. */
export const listManeuverAnnouncements = (state: GuidanceState): Announcement[] => {
  const speedMps = Math.max(getSpeedMps(state), MIN_TIMING_SPEED_MPS)
  const upcoming = findUpcomingManeuvers(state.route, state.distanceM, speedMps)
  const { maneuver } = upcoming
  const subjectM = maneuver.distanceM
  const endM = getManeuverEndM(maneuver)
  const remainingM = subjectM - state.distanceM
  const finalLeadM = (upcoming.chainedManeuver ? CHAINED_FINAL_LEAD_TIME_S : FINAL_LEAD_TIME_S) * speedMps
  const getLeadM = (leadTimeS: number): number =>
    roundToSpokenDistanceM(leadTimeS * speedMps) + SPEECH_DELAY_S * speedMps

  const announceFinally = (pointM: number): Announcement[] => [
    {
      id: `final:${pointM}`,
      priority: 'immediate',
      parts: listFinalParts(state.route, upcoming),
      subjectM: endM,
      expiryM: endM,
    },
  ]
  const announceInAdvance = (stage: string, parts: SentencePart[], nextLeadM: number): Announcement[] => {
    const expiryM = subjectM - nextLeadM - MIN_STAGE_INTERVAL_S * speedMps
    return [{ id: `${stage}:${subjectM}`, priority: 'maneuver', parts, subjectM, hasDistance: true, expiryM }]
  }

  if (remainingM < 0 && endM - subjectM >= MIN_REPEATED_ROUNDABOUT_LENGTH_M && endM - state.distanceM <= finalLeadM) {
    return announceFinally(endM)
  }
  if (remainingM <= finalLeadM) {
    return maneuver.type === 'arrive' ? [] : announceFinally(subjectM)
  }
  if (remainingM <= getLeadM(NEAR_LEAD_TIME_S)) {
    return announceInAdvance('near', listDetailedParts(maneuver), finalLeadM)
  }
  if (speedMps >= MIN_FAR_SPEED_MPS && remainingM <= getLeadM(FAR_LEAD_TIME_S)) {
    return announceInAdvance('far', [getManeuverClip(maneuver)], getLeadM(NEAR_LEAD_TIME_S))
  }
  const parts = listFollowRoadClips(remainingM)
  const expiryM = state.distanceM + FOLLOW_ROAD_VALIDITY_M
  return parts.length > 0 ? [{ id: `follow:${subjectM}`, priority: 'maneuver', parts, subjectM, expiryM }] : []
}
