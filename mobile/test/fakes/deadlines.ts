import { createFakePermission } from './core'

/** Holds a URL that arrives before the subscription, as the system holds the one that started the app. */
const createUrlSource = () => {
  const pendingUrls = []
  let currentListener = null
  return {
    emitUrl: (url) => void (currentListener ? currentListener(url) : pendingUrls.push(url)),
    subscribe: (listener) => {
      currentListener = listener
      pendingUrls.splice(0).forEach((url) => listener(url))
      return () => (currentListener = null)
    },
  }
}

const createFakeNotifications = () => {
  const scheduled = new Map()
  const taps = createUrlSource()
  return {
    scheduled,
    tapNotification: ({ url }) => taps.emitUrl(url),
    permission: createFakePermission(),
    showNotification: jest.fn(async () => undefined),
    scheduleNotification: jest.fn(async (notification) => void scheduled.set(notification.id, notification)),
    cancelNotification: jest.fn(async (id) => void scheduled.delete(id)),
    listScheduledNotifications: async () => [...scheduled.values()],
    subscribeToTaps: taps.subscribe,
  }
}

export const createDeadlinesFakes = () => {
  const links = createUrlSource()
  return {
    datePicker: { kind: 'dialog', selectDate: jest.fn(async () => null) },
    homeWidgets: { timelineDayCount: 1, updateWidgets: jest.fn(async () => undefined), registerDataSource: jest.fn() },
    incomingLinks: { openUrl: links.emitUrl, subscribeToUrls: links.subscribe },
    localNotifications: createFakeNotifications(),
  }
}
