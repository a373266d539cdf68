import { createFakePermission } from './core'
import { createBufferedEmitter } from './createBufferedEmitter'

const createFakeNotifications = () => {
  const scheduled = new Map()
  const taps = createBufferedEmitter()
  return {
    scheduled,
    tapNotification: ({ url }) => taps.emit(url),
    permission: createFakePermission(),
    showNotification: jest.fn(async () => undefined),
    scheduleNotification: jest.fn(async (notification) => void scheduled.set(notification.id, notification)),
    cancelNotification: jest.fn(async (id) => void scheduled.delete(id)),
    listScheduledNotifications: async () => [...scheduled.values()],
    subscribeToTaps: taps.subscribe,
  }
}

export const createDeadlinesFakes = () => {
  const links = createBufferedEmitter()
  return {
    datePicker: { kind: 'dialog', selectDate: jest.fn(async () => null) },
    homeWidgets: { timelineDayCount: 1, updateWidgets: jest.fn(async () => undefined), registerDataSource: jest.fn() },
    incomingLinks: { openUrl: links.emit, subscribeToUrls: links.subscribe },
    localNotifications: createFakeNotifications(),
  }
}
