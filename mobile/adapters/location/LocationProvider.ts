import type { LocationFix } from '@/domain/guidance/LocationFix'
import type { Permission } from '../permissions/Permission'
import type { Unsubscribe } from '../Unsubscribe'

/** Position and compass while the app is on screen. Subscribe only once `permission` is granted. */
export interface LocationProvider {
  permission: Permission
  /** Calls `listener` about once a second, and never while there is no signal or location is switched off. */
  subscribeToFixes(listener: (fix: LocationFix) => void): Unsubscribe
  /** `headingDeg` is where the top of the phone points, clockwise from north. A phone without a compass never calls. */
  subscribeToCompass(listener: (headingDeg: number) => void): Unsubscribe
}
