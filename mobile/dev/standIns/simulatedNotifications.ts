import type {
  LocalNotification,
  LocalNotifications,
  ScheduledNotification,
} from '@/adapters/notifications/LocalNotifications'
import { showToast } from '@/components/ToastHost'
import { createControls } from '../createControls'
import { adjustableClock } from './adjustableClock'
import { createSimulatedPermission, permissionControls } from './simulatedPermission'

/** What the system would hold: the pending notifications, and those shown, with the newest last. */
export const notificationControls = createControls('notifications', {
  scheduled: [] as ScheduledNotification[],
  delivered: [] as LocalNotification[],
})

const omitById = <Item extends LocalNotification>(items: Item[], id: string): Item[] =>
  items.filter((item) => item.id !== id)

const cancelNotification = (id: string): void =>
  notificationControls.setState(({ scheduled }) => ({ scheduled: omitById(scheduled, id) }))

const deliverNotification = (notification: LocalNotification): void => {
  if (permissionControls.getState().notifications === 'granted') {
    notificationControls.setState(({ delivered }) => ({
      delivered: [...omitById(delivered, notification.id), notification],
    }))
    showToast('info', `${notification.title}\n${notification.body}`)
  }
}

const deliverDueNotifications = (): void => {
  const nowInstant = adjustableClock.getNow().toISOString()
  for (const notification of notificationControls.getState().scheduled.filter(({ fireAt }) => fireAt <= nowInstant)) {
    cancelNotification(notification.id)
    deliverNotification(notification)
  }
}

/** Shows a notification as a toast when the adjustable clock reaches its time. */
export const createSimulatedNotifications = (): LocalNotifications => {
  adjustableClock.subscribeToTicks(deliverDueNotifications)
  return {
    permission: createSimulatedPermission('notifications'),
    showNotification: async (notification) => deliverNotification(notification),
    scheduleNotification: async (notification) =>
      notificationControls.setState(({ scheduled }) => ({
        scheduled: [...omitById(scheduled, notification.id), notification],
      })),
    cancelNotification: async (id) => cancelNotification(id),
    listScheduledNotifications: async () => notificationControls.getState().scheduled,
    // The developer panel opens a delivered notification's `url` through `linkControls`.
    subscribeToTaps: () => () => undefined,
  }
}
