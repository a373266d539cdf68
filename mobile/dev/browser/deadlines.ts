import type { DeadlinesDependencies } from '@/runtime/features/deadlines'
import { browserDatePicker } from '../standIns/browserDatePicker'
import { simulatedIncomingLinks } from '../standIns/simulatedIncomingLinks'
import { createSimulatedNotifications } from '../standIns/simulatedNotifications'
import { simulatedWidgets } from '../standIns/simulatedWidgets'

export const createBrowserDeadlinesDependencies = (): DeadlinesDependencies => ({
  datePicker: browserDatePicker,
  homeWidgets: simulatedWidgets,
  incomingLinks: simulatedIncomingLinks,
  localNotifications: createSimulatedNotifications(),
})
