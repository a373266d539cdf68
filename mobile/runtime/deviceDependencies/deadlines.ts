import { createDeviceDatePicker } from '@/adapters/datePicker/createDeviceDatePicker'
import { deviceIncomingLinks } from '@/adapters/links/deviceIncomingLinks'
import { createDeviceNotifications } from '@/adapters/notifications/createDeviceNotifications'
import type { DeadlinesDependencies } from '../features/deadlines'

export const createDeadlinesDependencies = (): DeadlinesDependencies => ({
  datePicker: createDeviceDatePicker(),
  incomingLinks: deviceIncomingLinks,
  localNotifications: createDeviceNotifications(),
})
