import type { RouteSpan } from '../DrivingRoute'
import type { EdgeFlag, EdgeProfile, EdgeProfiles } from '../graph/EdgeProfiles'
import { joinSpans } from './joinSpans'
import { ENDPOINT_TOLERANCE_M, type TracedPath } from './tracePath'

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
  const maxStartM = distanceM - ENDPOINT_TOLERANCE_M
  for (let index = 1; index < edges.length && edgeStartsM[index] < maxStartM; index++) {
    const profile = profiles.getProfile(edges[index])
    const startM = edgeStartsM[index]
    if (startM < ENDPOINT_TOLERANCE_M) {
      span.profile = profile
    } else if (profile !== span.profile) {
      span.endM = startM
      span = { startM, endM: distanceM, profile }
      spans.push(span)
    }
  }
  return spans
}

/** The uninterrupted stretches whose profiles have `flag`. */
export const getFlaggedSpans = (spans: ProfileSpan[], flag: EdgeFlag): RouteSpan[] =>
  joinSpans(spans.filter(({ profile }) => profile[flag]).map(({ startM, endM }) => ({ startM, endM })))
