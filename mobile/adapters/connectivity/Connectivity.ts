import type { Unsubscribe } from '../Unsubscribe'

export interface Connectivity {
  /** False only when the phone is known to have no network. */
  isOnline(): boolean
  subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe
}
