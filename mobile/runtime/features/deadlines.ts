import type { DatePicker } from '@/adapters/datePicker/DatePicker'
import type { IncomingLinks } from '@/adapters/links/IncomingLinks'
import type { LocalNotifications } from '@/adapters/notifications/LocalNotifications'
import { createDeadlineStore, type DeadlineStore } from '@/stores/deadlineStore'
import type { Feature } from '../Feature'

export interface DeadlinesDependencies {
  datePicker: DatePicker
  incomingLinks: IncomingLinks
  localNotifications: LocalNotifications
}

export interface DeadlinesStores {
  deadlines: DeadlineStore
}

export const deadlinesFeature: Feature<DeadlinesStores> = {
  createStores: (dependencies) => ({ deadlines: createDeadlineStore(dependencies) }),

  loadStores: ({ deadlines }) => deadlines.getState().loadDeadlines(),
}
