import type { DatePicker } from '@/adapters/datePicker/DatePicker'
import type { IncomingLinks } from '@/adapters/links/IncomingLinks'
import type { LocalNotifications } from '@/adapters/notifications/LocalNotifications'
import { toCalendarDate } from '@/domain/dates/calendarDate'
import { createDeadlineStore, type DeadlineStore } from '@/stores/deadlineStore'
import { createReminderStore, type ReminderStore } from '@/stores/reminderStore'
import { reconcileReminders } from '@/stores/workflows/reconcileReminders'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { runInBackground } from '@/utils/logError'
import type { HomeWidgets } from '@/widgets/HomeWidgets'
import { readWidgetData } from '@/widgets/readWidgetData'
import type { Runtime, Stores } from '../createRuntime'
import type { Feature } from '../Feature'
import { garageFeature } from './garage'

export interface DeadlinesDependencies {
  datePicker: DatePicker
  homeWidgets: HomeWidgets
  incomingLinks: IncomingLinks
  localNotifications: LocalNotifications
}

export interface DeadlinesStores {
  deadlines: DeadlineStore
  reminders: ReminderStore
}

/** Calls `listener` when a deadline, a vehicle, the language or the day changes. */
const subscribeToCalendar = ({ deadlines, garage, settings, device }: Stores, listener: () => void): void => {
  deadlines.subscribe(listener)
  garage.subscribe(listener)
  settings.subscribe((state, previous) => {
    if (state.language !== previous.language) {
      listener()
    }
  })
  device.subscribe((state, previous) => {
    if (toCalendarDate(state.now) !== toCalendarDate(previous.now)) {
      listener()
    }
  })
}

const startReminderUpdates = (runtime: Runtime): void => {
  const updateReminders = (): void => void reconcileReminders(runtime)
  updateReminders()
  subscribeToCalendar(runtime.stores, updateReminders)
  runtime.stores.device.subscribe((state, previous) => {
    // Leaving the foreground counts too, because another feature may have obtained the permission.
    if (state.isForeground !== previous.isForeground) {
      updateReminders()
    }
  })
}

const startWidgetUpdates = (runtime: Runtime): void => {
  const enqueueTask = createSerialQueue()
  const sendData = (): Promise<void> => runtime.dependencies.homeWidgets.updateWidgets(readWidgetData(runtime))
  const updateWidgets = (): void => runInBackground('Updating the widgets', enqueueTask(sendData))
  updateWidgets()
  subscribeToCalendar(runtime.stores, updateWidgets)
  runtime.stores.valuation.subscribe((state, previous) => {
    if (state.valuations !== previous.valuations) {
      updateWidgets()
    }
  })
}

export const deadlinesFeature: Feature<DeadlinesStores> = {
  createStores: (dependencies) => ({
    deadlines: createDeadlineStore(dependencies),
    reminders: createReminderStore(dependencies),
  }),

  loadStores: ({ deadlines }) => deadlines.getState().loadDeadlines(),

  requiredFeatures: [garageFeature],

  startEffects: (runtime) => {
    startReminderUpdates(runtime)
    startWidgetUpdates(runtime)
  },

  registerHeadlessTasks: (runtime) =>
    runtime.dependencies.homeWidgets.registerDataSource?.(async () => {
      await runtime.ensureStarted()
      return readWidgetData(runtime)
    }),
}
