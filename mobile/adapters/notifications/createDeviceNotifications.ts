import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { z } from 'zod'
import { createExpoPermission } from '../permissions/createExpoPermission'
import { correctTimeZone } from './correctTimeZone'
import type { LocalNotification, LocalNotifications, ScheduledNotification } from './LocalNotifications'

/** Each platform reports a trigger in its own shape, so a request repeats its time and channel in `content.data`. */
const scheduledDataSchema = z.object({
  url: z.string(),
  fireAt: z.string(),
  channel: z.object({ id: z.string(), name: z.string() }),
})

const createTrigger = ({ fireAt, channel }: ScheduledNotification): Notifications.NotificationTriggerInput => {
  const date = new Date(fireAt)
  if (Platform.OS === 'android') {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: correctTimeZone(date), channelId: channel.id }
  }
  // A calendar trigger without `timezone` keeps its local time when the phone changes zone while the app is closed.
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  }
}

const addRequest = async (
  { id, title, body, ...data }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> => {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(data.channel.id, {
      name: data.channel.name,
      importance: Notifications.AndroidImportance.HIGH,
    })
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  })
}

const subscribeToTaps: LocalNotifications['subscribeToTaps'] = (listener) => {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    const url = response?.notification.request.content.data?.url
    if (typeof url === 'string') {
      Notifications.clearLastNotificationResponse()
      listener(url)
    }
  }
  handleResponse(Notifications.getLastNotificationResponse())
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
  return () => subscription.remove()
}

export const createDeviceNotifications = (): LocalNotifications => {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    permission: createExpoPermission(Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync),
    showNotification: (notification) => addRequest(notification, { channelId: notification.channel.id }),
    scheduleNotification: (notification) => addRequest(notification, createTrigger(notification)),
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    listScheduledNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).flatMap(({ identifier, content }) => {
        const { data } = scheduledDataSchema.safeParse(content.data)
        return data ? { ...data, id: identifier, title: content.title ?? '', body: content.body ?? '' } : []
      }),
    subscribeToTaps,
  }
}
