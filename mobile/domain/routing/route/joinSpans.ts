import type { RouteSpan } from '../DrivingRoute'

/** Joins consecutive `spans` that touch and that `canJoin` accepts. */
export const joinSpans = <Span extends RouteSpan>(
  spans: Span[],
  canJoin: (previous: Span, next: Span) => boolean = () => true,
): Span[] => {
  const joinedSpans: Span[] = []
  let previous: Span | undefined
  for (const span of spans) {
    if (previous?.endM === span.startM && canJoin(previous, span)) {
      previous.endM = span.endM
    } else {
      previous = { ...span }
      joinedSpans.push(previous)
    }
  }
  return joinedSpans
}
