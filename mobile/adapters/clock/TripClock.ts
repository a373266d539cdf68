import type { Unsubscribe } from '../Unsubscribe'

/** The time of guidance. It is apart from `Clock` because it ticks each second, and only during a trip. */
export interface TripClock {
  /** Unix time. */
  getTimeMs(): number
  /** The system suspends these calls while the screen is locked. */
  subscribeToSeconds(listener: () => void): Unsubscribe
}
