import type { Unsubscribe } from '../Unsubscribe'

export interface ShareTarget {
  /** Calls `listener` with each text that another app shares, including the one that started the app on Android. */
  subscribeToShares(listener: (text: string) => void): Unsubscribe
  /** The iOS share extension stores the text and opens the app with `url`. This delivers that text to the listeners. */
  loadExtensionShare(url: string): void
}
