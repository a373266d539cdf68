import type { RoadWarningType, RouteSpan, RouteWarning } from '../DrivingRoute'
import type { EdgeProfile, EdgeProfiles } from '../graph/EdgeProfiles'
import type { TracedPath } from './tracePath'

/** A route that starts or ends at a junction touches an edge that it does not drive on. */
const MIN_SPAN_LENGTH_M = 0.5

export interface ProfileSpan extends RouteSpan {
  profile: EdgeProfile
}

/** Divides the whole route into at least one span, each of edges with equal attributes. */
export const getProfileSpans = (
  profiles: EdgeProfiles,
  { edges, edgeStartsM, distanceM }: TracedPath,
): ProfileSpan[] => {
  let span = { startM: 0, endM: distanceM, profile: profiles.getProfile(edges[0]) }
  const spans = [span]
  const maxStartM = distanceM - MIN_SPAN_LENGTH_M
  for (let index = 1; index < edges.length && edgeStartsM[index] < maxStartM; index++) {
    const profile = profiles.getProfile(edges[index])
    const startM = edgeStartsM[index]
    if (startM < MIN_SPAN_LENGTH_M) {
      span.profile = profile
    } else if (profile !== span.profile) {
      span.endM = startM
      span = { startM, endM: distanceM, profile }
      spans.push(span)
    }
  }
  return spans
}

/** Joins those of `spans` that touch. */
export const joinSpans = (spans: RouteSpan[]): RouteSpan[] => {
  const joinedSpans: RouteSpan[] = []
  let previous: RouteSpan | undefined
  for (const { startM, endM } of spans) {
    if (previous?.endM === startM) {
      previous.endM = endM
    } else {
      previous = { startM, endM }
      joinedSpans.push(previous)
    }
  }
  return joinedSpans
}

export const getRoadWarnings = (spans: ProfileSpan[]): RouteWarning[] => {
  const createWarnings = (type: RoadWarningType, affectedSpans: ProfileSpan[]): RouteWarning[] => {
    const lengthM = affectedSpans.reduce((sumM, { startM, endM }) => sumM + endM - startM, 0)
    return lengthM > 0 ? [{ type, lengthM }] : []
  }
  const seasonalSpans = spans.filter(({ profile }) => profile.isSeasonal)
  const fourWheelDriveSpans = spans.filter(({ profile }) => profile.isFourWheelDrive)
  const unpavedSpans = spans.filter(({ profile }) => profile.isUnpaved)
  return [
    ...createWarnings('seasonal', seasonalSpans),
    ...createWarnings('fourWheelDrive', fourWheelDriveSpans),
    ...createWarnings('unpaved', unpavedSpans),
  ]
}
