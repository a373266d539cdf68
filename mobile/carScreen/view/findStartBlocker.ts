import { getStartTripAccess } from '@/domain/entitlement/access'
import type { StartNotice, TripPlan } from '@/stores/carScreenStore'
import type { CarInputs } from './carInputs'

/** Returns the next thing that the driver must be told before the trip starts, or null when it can start. */
export const findStartBlocker = (
  { accessContext, hasSeenSignsNotice }: CarInputs,
  { route, acceptedNotices }: TripPlan,
): StartNotice | 'locked' | null => {
  if (getStartTripAccess(accessContext) !== 'full') {
    return 'locked'
  }
  const notices: (StartNotice | false)[] = [
    // A page of its own, because the car may truncate the warnings of a preview.
    route.warnings.some(({ type }) => type === 'nearOccupationLine') && 'occupationLine',
    !hasSeenSignsNotice && 'signs',
    !accessContext.isSubscribed && 'freeDrive',
  ]
  return notices.find((notice) => notice && !acceptedNotices.includes(notice)) || null
}
