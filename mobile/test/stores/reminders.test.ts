import { DEADLINE_TYPES } from '@/domain/deadlines/deadline'
import { deleteVehicle } from '@/stores/workflows/deleteVehicle'
import { createFakes } from '../fakes'
import { INSPECTION } from '../support/deadlineSamples'
import { FORESTER, PRIUS } from '../support/samples'
import { flushPromises, startRuntime } from '../support/startRuntime'
import { runTestsInTimeZone, setTimeZone } from '../support/timeZone'

runTestsInTimeZone('Asia/Tbilisi')

const startWithInspection = async ({ permission = 'granted', vehicles = [PRIUS] } = {}) => {
  const fakes = createFakes()
  fakes.clock.setNow('2027-01-08T09:12+04:00')
  fakes.localNotifications.permission.status = permission
  const context = await startRuntime({ fakes, vehicles })
  const details = { ...INSPECTION, vehicleId: context.vehicleIds[0] }
  const actions = context.stores.deadlines.getState()
  const deadlineId = await actions.saveDeadline(details)
  await flushPromises()
  return { ...context, actions, details, deadlineId, notifications: fakes.localNotifications }
}

const listScheduled = async (notifications, field) => {
  await flushPromises()
  const scheduled = await notifications.listScheduledNotifications()
  return scheduled.sort((left, right) => left.fireAt.localeCompare(right.fireAt)).map((item) => item[field])
}

const reopenApp = async (fakes) => {
  fakes.appLifecycle.setForeground(false)
  await flushPromises()
  fakes.appLifecycle.setForeground(true)
  await flushPromises()
}

describe('the reminder schedule', () => {
  it('holds a notification for each reminder of a saved deadline', async () => {
    const { notifications, deadlineId } = await startWithInspection()

    expect(await notifications.listScheduledNotifications()).toMatchObject([
      {
        title: 'Inspection in 7\u00A0days',
        body: 'Toyota Prius\u00A0· 15\u00A0January',
        fireAt: '2027-01-08T06:00:00.000Z',
        url: `carvalue://deadline/${deadlineId}`,
      },
      { title: 'Inspection in 3\u00A0days', fireAt: '2027-01-12T06:00:00.000Z' },
      { title: 'Inspection tomorrow', fireAt: '2027-01-14T06:00:00.000Z' },
    ])
  })

  it('follows the last of several quick edits', async () => {
    const { notifications, actions, details, deadlineId } = await startWithInspection()

    await Promise.all(
      ['2027-02-10', '2027-03-01'].map((dueDate) =>
        actions.saveDeadline({ ...details, dueDate, reminderDays: [1] }, deadlineId),
      ),
    )

    expect(await listScheduled(notifications, 'fireAt')).toEqual(['2027-02-28T06:00:00.000Z'])
  })

  it.each([
    ['the deadline is done', ({ actions, deadlineId }) => actions.setDeadlineDone(deadlineId, true)],
    ['the deadline is deleted', ({ actions, deadlineId }) => actions.deleteDeadline(deadlineId)],
    ['the vehicle is deleted', ({ runtime, vehicleIds }) => deleteVehicle(runtime, vehicleIds[0])],
  ])('is empty once %s', async (_title, applyChange) => {
    const context = await startWithInspection()

    await applyChange(context)

    expect(await listScheduled(context.notifications, 'id')).toEqual([])
  })

  it('follows the app language', async () => {
    const { notifications, stores } = await startWithInspection()

    await stores.settings.getState().updateSettings({ language: 'ru' })

    expect(await listScheduled(notifications, 'title')).toEqual([
      'Техосмотр через 7\u00A0дней',
      'Техосмотр через 3\u00A0дня',
      'Техосмотр завтра',
    ])
  })

  it('is not rewritten by an unrelated change', async () => {
    const { notifications, stores } = await startWithInspection()

    await stores.garage.getState().addVehicle(FORESTER)
    await flushPromises()

    expect(notifications.scheduleNotification).toHaveBeenCalledTimes(3)
  })

  it('keeps a notification of another kind', async () => {
    const { notifications, actions, deadlineId } = await startWithInspection()
    await notifications.scheduleNotification({ id: 'other', fireAt: '2027-02-01T00:00:00Z', channel: { id: 'news' } })

    await actions.deleteDeadline(deadlineId)

    expect(await listScheduled(notifications, 'id')).toEqual(['other'])
  })

  it('is not doubled by a restart', async () => {
    const { notifications, fakes } = await startWithInspection()

    await startRuntime({ fakes })

    expect(await listScheduled(notifications, 'id')).toHaveLength(3)
  })

  it('field report 12: is restored at startup after the system has lost it in a reboot', async () => {
    const { notifications, fakes } = await startWithInspection()
    notifications.scheduled.clear()

    await startRuntime({ fakes })

    expect(await listScheduled(notifications, 'id')).toHaveLength(3)
  })

  it('is written again at startup, since a force stop removes alarms that stay listed', async () => {
    const { notifications, fakes } = await startWithInspection()
    notifications.scheduleNotification.mockClear()

    await startRuntime({ fakes })

    expect(notifications.scheduleNotification).toHaveBeenCalledTimes(3)
  })

  it('is written again on opening the app, even if the app was suspended during an update', async () => {
    const { notifications, fakes } = await startWithInspection()
    notifications.scheduled.clear()
    notifications.scheduleNotification.mockClear()
    const scheduleNotification = notifications.scheduleNotification.getMockImplementation()
    notifications.scheduleNotification.mockImplementationOnce(async (notification) => {
      await scheduleNotification(notification)
      fakes.appLifecycle.setForeground(true)
    })

    fakes.appLifecycle.setForeground(false)
    await flushPromises()

    expect(notifications.scheduleNotification).toHaveBeenCalledTimes(6)
  })

  it('field report 13: moves to 10:00 in the new time zone after travel', async () => {
    const { notifications, fakes } = await startWithInspection()

    setTimeZone('America/New_York')
    await reopenApp(fakes)

    expect(await listScheduled(notifications, 'fireAt')).toEqual([
      '2027-01-08T15:00:00.000Z',
      '2027-01-12T15:00:00.000Z',
      '2027-01-14T15:00:00.000Z',
    ])
  })

  it('field report 14: keeps a reminder that an inexact alarm has not delivered by 10:20', async () => {
    const { notifications, fakes } = await startWithInspection()

    fakes.clock.setNow('2027-01-08T10:20+04:00')
    await reopenApp(fakes)

    expect(await listScheduled(notifications, 'fireAt')).toContain('2027-01-08T06:00:00.000Z')
  })

  it('is filled once the permission is granted in the system settings', async () => {
    const { notifications, fakes } = await startWithInspection({ permission: 'denied' })

    notifications.permission.status = 'granted'
    await reopenApp(fakes)

    expect(await listScheduled(notifications, 'id')).toHaveLength(3)
  })
})

describe('five cars with five deadlines each', () => {
  /** 75 reminders. The 15 of the car that is saved first are the latest. */
  const startWithFullGarage = async () => {
    const context = await startWithInspection({ vehicles: Array(5).fill(FORESTER) })
    await context.actions.deleteDeadline(context.deadlineId)
    for (const [index, vehicleId] of context.vehicleIds.entries()) {
      for (const type of DEADLINE_TYPES) {
        await context.actions.saveDeadline({ ...INSPECTION, vehicleId, type, dueDate: `2027-0${6 - index}-20` })
      }
    }
    return context
  }

  it('field report 11: have their soonest 64 reminders scheduled', async () => {
    const { notifications } = await startWithFullGarage()

    const times = await listScheduled(notifications, 'fireAt')

    expect([times.length, times[0], times.at(-1)]).toEqual([64, '2027-02-13T06:00:00.000Z', '2027-06-13T06:00:00.000Z'])
  })

  it('have the others scheduled on opening the app after the first have fired', async () => {
    const { notifications, fakes } = await startWithFullGarage()

    fakes.clock.setNow('2027-03-01T12:00+04:00')
    await reopenApp(fakes)

    const times = await listScheduled(notifications, 'fireAt')
    expect([times.length, times.at(-1)]).toEqual([60, '2027-06-19T06:00:00.000Z'])
  })
})

describe('a stored deadline', () => {
  it('field report 15: stays overdue on its own date however late it is read', async () => {
    const { fakes } = await startWithInspection()

    fakes.clock.setNow('2028-06-01T12:00+04:00')
    await reopenApp(fakes)
    const { stores } = await startRuntime({ fakes })

    expect(stores.deadlines.getState().deadlines).toMatchObject([{ dueDate: '2027-01-15', isDone: false }])
  })

  it.each([
    [{ note: 'Bring the card' }, '2027-01-08'],
    [{ dueDate: '2027-01-16' }, '2027-01-13'],
  ])('after the edit %j has dueDateSetOn %s', async (changes, expected) => {
    const { fakes, stores, actions, details, deadlineId } = await startWithInspection()

    fakes.clock.setNow('2027-01-13T12:00+04:00')
    await actions.saveDeadline({ ...details, ...changes }, deadlineId)

    expect(stores.deadlines.getState().deadlines[0].dueDateSetOn).toBe(expected)
  })
})
