import { getCalendars } from 'expo-localization'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { createDeviceNotifications } from '@/adapters/notifications/createDeviceNotifications'
import { runTestsInTimeZone } from '../support/timeZone'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => [{ timeZone: 'Asia/Tbilisi' }]) }))
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', CALENDAR: 'calendar' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}))

runTestsInTimeZone('Asia/Tbilisi')

const REMINDER = {
  id: 'reminder',
  title: 'Inspection in 7 days',
  body: 'Toyota Prius',
  url: 'carvalue://deadline/1',
  channel: { id: 'reminders', name: 'Reminders' },
  fireAt: '2027-01-08T06:00:00.000Z',
}
const TAP_RESPONSE = { notification: { request: { content: { data: { url: REMINDER.url } } } } }

const scheduleReminder = async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform)
  await createDeviceNotifications().scheduleNotification(REMINDER)
  return Notifications.scheduleNotificationAsync.mock.lastCall[0]
}

describe('scheduling', () => {
  it('uses local time without a zone on iOS', async () => {
    const { trigger } = await scheduleReminder('ios')

    expect(trigger).toEqual({ type: 'calendar', year: 2027, month: 1, day: 8, hour: 10, minute: 0 })
  })

  it('uses an instant and a channel on Android', async () => {
    const { trigger } = await scheduleReminder('android')

    expect(trigger).toEqual({ type: 'date', date: new Date(REMINDER.fireAt), channelId: 'reminders' })
  })

  it.each([
    ['Europe/Berlin', '2027-01-08T10:00+01:00'],
    ['America/Chicago', '2027-01-08T10:00-06:00'],
  ])('uses the phone’s zone %s on Android while Date still has the previous one', async (timeZone, expected) => {
    getCalendars.mockReturnValueOnce([{ timeZone }])

    const { trigger } = await scheduleReminder('android')

    expect(trigger.date).toEqual(new Date(expected))
  })

  it('lists a notification as it was scheduled', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleReminder('ios')])

    expect(await createDeviceNotifications().listScheduledNotifications()).toEqual([REMINDER])
  })
})

describe('a tap', () => {
  it('is reported while the app runs', () => {
    const listener = jest.fn()
    createDeviceNotifications().subscribeToTaps(listener)

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE)

    expect(listener.mock.calls).toEqual([[REMINDER.url]])
  })

  it('that started the app is reported only to the first subscription', () => {
    const { getLastNotificationResponse, clearLastNotificationResponse } = Notifications
    getLastNotificationResponse.mockReturnValue(TAP_RESPONSE)
    clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReturnValue(null))
    const listener = jest.fn()

    createDeviceNotifications().subscribeToTaps(listener)
    createDeviceNotifications().subscribeToTaps(listener)

    expect(listener.mock.calls).toEqual([[REMINDER.url]])
  })
})
