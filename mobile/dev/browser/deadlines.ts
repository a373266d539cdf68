import type { DeadlinesDependencies } from '@/runtime/features/deadlines'
import { browserDatePicker } from '../standIns/browserDatePicker'
import { simulatedIncomingLinks } from '../standIns/simulatedIncomingLinks'
import { createSimulatedNotifications } from '../standIns/simulatedNotifications'

export const createBrowserDeadlinesDependencies = (): DeadlinesDependencies => ({
  datePicker: browserDatePicker,
  incomingLinks: simulatedIncomingLinks,
  localNotifications: createSimulatedNotifications(),
})
