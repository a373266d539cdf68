import type { Unsubscribe } from '../Unsubscribe'

export interface Clock {
  getNow(): Date
  /** Calls `listener` about once a minute. */
  subscribeToTicks(listener: () => void): Unsubscribe
}
