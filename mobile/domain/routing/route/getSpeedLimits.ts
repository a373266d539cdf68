import type { SpeedLimitSpan } from '../DrivingRoute'
import { joinSpans } from './joinSpans'
import type { ProfileSpan } from './profileSpans'

const MAX_GAP_LENGTH_M = 500

const joinEqualLimits = (spans: SpeedLimitSpan[]): SpeedLimitSpan[] =>
  joinSpans(spans, (previous, next) => previous.limitKmh === next.limitKmh && previous.isDefault === next.isDefault)

/** A short default between two lower limits is a gap in the data, not permission to speed up. */
const lowerShortDefault = (span: SpeedLimitSpan, index: number, spans: SpeedLimitSpan[]): SpeedLimitSpan => {
  if (!span.isDefault || span.endM - span.startM > MAX_GAP_LENGTH_M || index === 0 || index === spans.length - 1) {
    return span
  }
  return { ...span, limitKmh: Math.min(span.limitKmh, Math.max(spans[index - 1].limitKmh, spans[index + 1].limitKmh)) }
}

export const getSpeedLimits = (profileSpans: ProfileSpan[]): SpeedLimitSpan[] => {
  const spans = profileSpans.map(({ startM, endM, profile }) => ({
    startM,
    endM,
    limitKmh: profile.limitKmh,
    isDefault: profile.isDefaultLimit,
  }))
  return joinEqualLimits(joinEqualLimits(spans).map(lowerShortDefault))
}
