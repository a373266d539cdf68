import type { Unsubscribe } from '../Unsubscribe'

export interface IncomingLinks {
  /** Calls `listener` with each URL that the system opens in the app, including the one that started it. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe
}
