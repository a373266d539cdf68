import type { Permission } from '../permissions/Permission'
import type { Unsubscribe } from '../Unsubscribe'

export interface LocalNotification {
  /** A notification replaces an earlier one that has the same `id`. */
  id: string
  title: string
  body: string
  /** The deep link that a tap opens. */
  url: string
  /** The kind of notification. Android lists `name` in its settings, where the user can silence each kind. */
  channel: { id: string; name: string }
}

export interface ScheduledNotification extends LocalNotification {
  /** ISO 8601 instant. */
  fireAt: string
}

export interface LocalNotifications {
  permission: Permission
  /** Shows `notification` at once, also while the app is in the foreground. */
  showNotification(notification: LocalNotification): Promise<void>
  scheduleNotification(notification: ScheduledNotification): Promise<void>
  cancelNotification(id: string): Promise<void>
  listScheduledNotifications(): Promise<ScheduledNotification[]>
  /** Calls `listener` with the `url` of each tapped notification, including the one that started the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe
}
