import type { Unsubscribe } from '../Unsubscribe'

export interface AppLifecycle {
  isForeground(): boolean
  subscribeToChanges(listener: (isForeground: boolean) => void): Unsubscribe
}
