import { createStore, type StoreApi } from 'zustand'
import type { ScheduledNotification } from '@/adapters/notifications/LocalNotifications'
import { MAX_SCHEDULED_COUNT, type ReminderPlan } from '@/domain/deadlines/reminderPlan'
import { formatReminder } from '@/lang/formatReminder'
import type { Locale } from '@/lang/locale'
import type { StoreDependencies } from '@/runtime/dependencies'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { logError } from '@/utils/logError'

const CHANNEL_ID = 'reminders'

export interface ReminderState {
  /** True when the system refused the last change to the schedule. */
  hasFailed: boolean
  /** Makes the system's schedule equal `plan`. Touches no other kind of notification, and never rejects. */
  applyPlan(plan: ReminderPlan, locale: Locale): Promise<void>
}

export type ReminderStore = StoreApi<ReminderState>

const isUnchanged = (scheduled: ScheduledNotification | undefined, expected: ScheduledNotification): boolean =>
  scheduled?.fireAt === expected.fireAt && scheduled.title === expected.title && scheduled.body === expected.body

export const createReminderStore = ({ localNotifications, appLifecycle }: StoreDependencies): ReminderStore => {
  const enqueueTask = createSerialQueue()
  // On Android, a force stop removes an alarm and travel shifts it, yet its notification is listed as before. So every
  // reminder is scheduled again at startup and on returning to the foreground.
  let openingCount = 1
  let verifiedOpeningCount = 0
  appLifecycle.subscribeToChanges((isForeground) => {
    if (isForeground) {
      openingCount += 1
    }
  })

  const updateSchedule = async ({ upcomingReminders, lateIds }: ReminderPlan, locale: Locale): Promise<void> => {
    const currentOpeningCount = openingCount
    const isScheduleVerified = verifiedOpeningCount === currentOpeningCount
    const isGranted = (await localNotifications.permission.getStatus()) === 'granted'
    const scheduled = await localNotifications.listScheduledNotifications()
    const replaceable = scheduled.filter(({ id, channel }) => channel.id === CHANNEL_ID && !lateIds.includes(id))
    const capacity = Math.max(0, MAX_SCHEDULED_COUNT - (scheduled.length - replaceable.length))
    // iOS refuses to schedule without the permission.
    const reminders = isGranted ? upcomingReminders.slice(0, capacity) : []

    const expectedIds = new Set(reminders.map(({ id }) => id))
    const orphans = replaceable.filter(({ id }) => !expectedIds.has(id))
    for (const { id } of orphans) {
      await localNotifications.cancelNotification(id)
    }

    const scheduledById = new Map(replaceable.map((notification) => [notification.id, notification]))
    const channel = { id: CHANNEL_ID, name: locale.t('deadlines.reminders') }
    for (const reminder of reminders) {
      const notification = { ...formatReminder(locale, reminder), channel }
      if (!isScheduleVerified || !isUnchanged(scheduledById.get(reminder.id), notification)) {
        await localNotifications.scheduleNotification(notification)
      }
    }
    verifiedOpeningCount = currentOpeningCount
  }

  return createStore((set) => ({
    hasFailed: false,

    applyPlan: async (plan, locale) => {
      try {
        await enqueueTask(() => updateSchedule(plan, locale))
        set({ hasFailed: false })
      } catch (error) {
        logError('Scheduling reminders', error)
        set({ hasFailed: true })
      }
    },
  }))
}
