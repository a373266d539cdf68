import { Platform } from 'react-native'
import { createDeviceDatePicker } from '@/adapters/datePicker/createDeviceDatePicker'
import { deviceIncomingLinks } from '@/adapters/links/deviceIncomingLinks'
import { createDeviceNotifications } from '@/adapters/notifications/createDeviceNotifications'
import { androidWidgets } from '@/widgets/android/androidWidgets'
import { createIosWidgets } from '@/widgets/ios/createIosWidgets'
import type { DeadlinesDependencies } from '../features/deadlines'

export const createDeadlinesDependencies = (): DeadlinesDependencies => ({
  datePicker: createDeviceDatePicker(),
  homeWidgets: Platform.OS === 'android' ? androidWidgets : createIosWidgets(),
  incomingLinks: deviceIncomingLinks,
  localNotifications: createDeviceNotifications(),
})
