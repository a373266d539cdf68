import { act, fireEvent, screen } from '@testing-library/react-native'
import { navigationRef } from '@/navigation/RootStack'
import { INSPECTION } from '../support/deadlineSamples'
import { selectOption, actAndFlush, openScreen, pressButton, renderApp } from '../support/renderApp'
import { PRIUS } from '../support/samples'
import { flushPromises, startRuntime } from '../support/startRuntime'

const listRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name)

/** Starts the app by a tap on the reminder of a stored deadline. */
const startFromReminder = async (changes = {}) => {
  const { fakes, stores, vehicleIds } = await startRuntime({ vehicles: [PRIUS] })
  const deadlineId = await stores.deadlines
    .getState()
    .saveDeadline({ ...INSPECTION, vehicleId: vehicleIds[0], ...changes })
  fakes.localNotifications.tapNotification({ url: `carvalue://deadline/${deadlineId}` })
  return renderApp({ fakes })
}

const openNewForm = async (permission = 'undetermined') => {
  const context = await renderApp({ vehicles: [PRIUS] })
  context.fakes.localNotifications.permission.status = permission
  await openScreen('DeadlineForm', { vehicleId: context.vehicleIds[0] })
  return context
}

describe('a deep link', () => {
  it('opens the deadline above the tabs from a cold start', async () => {
    await startFromReminder()

    expect(listRouteNames()).toEqual(['Tabs', 'Deadline'])
  })

  it('to a tab closes the screens above it', async () => {
    const { fakes } = await startFromReminder()

    await actAndFlush(() => fakes.incomingLinks.openUrl('carvalue://calendar'))

    expect([listRouteNames(), navigationRef.getCurrentRoute().name]).toEqual([['Tabs'], 'Calendar'])
  })

  it('to a deleted deadline says so', async () => {
    const { fakes } = await renderApp()

    await actAndFlush(() => fakes.incomingLinks.openUrl('carvalue://deadline/deleted'))

    expect(screen.getByText('This deadline was deleted')).toBeOnTheScreen()
  })
})

describe('the calendar', () => {
  const openCalendar = async (vehicles) => {
    const { stores, vehicleIds } = await renderApp({ isSubscribed: true, vehicles })
    await actAndFlush(() => stores.deadlines.getState().saveDeadline({ ...INSPECTION, vehicleId: vehicleIds[0] }))
    await openScreen('Tabs', { screen: 'Calendar' })
  }

  it('names the vehicle beside the date', async () => {
    await openCalendar([PRIUS, { ...PRIUS, model: 'Camry', vin: null }])

    expect(screen.getByText('15 January · Toyota Prius')).toBeOnTheScreen()
  })

  it('adds the year when two vehicles share a name', async () => {
    await openCalendar([PRIUS, { ...PRIUS, year: 2016, vin: null }])

    expect(screen.getByText(/^15 January Toyota Prius · 2014/)).toBeOnTheScreen()
  })
})

describe('the deadline form', () => {
  it('asks for a missing date', async () => {
    await openNewForm()

    await pressButton('Save deadline')

    expect(screen.getByText('Choose a date')).toBeOnTheScreen()
  })

  it('promises reminders only at about 10:00', async () => {
    const { fakes } = await openNewForm()
    fakes.datePicker.selectDate.mockResolvedValue('2027-02-03')

    await pressButton(/Due date/)

    expect(screen.getByText('Next reminder: 27 January, about 10:00.')).toBeOnTheScreen()
  })

  it('selects a locked type after the purchase', async () => {
    const { fakes } = await openNewForm()
    await selectOption(/Insurance/)

    await actAndFlush(() => fakes.billing.setSubscription({ plan: 'yearly', expiresAt: null }))

    expect(screen.getByRole('radio', { name: 'Insurance' })).toBeChecked()
  })

  it('says that notifications are denied', async () => {
    await openNewForm('denied')

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen()
  })

  it.each([
    ['Gas cylinder', 'DeadlineForm'],
    ['Oil', 'Paywall'],
  ])('leads a free user who selects %s to %s', async (label, expected) => {
    await openNewForm()

    await selectOption(new RegExp(label))

    expect(navigationRef.getCurrentRoute().name).toBe(expected)
  })
})

describe('a deadline', () => {
  it('of a paid type opens the Paywall on editing without a subscription', async () => {
    await startFromReminder({ type: 'insurance' })

    await pressButton('Edit')

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'fullCalendar' } })
  })

  it('of a paid type can be deleted without a subscription', async () => {
    const { stores } = await startFromReminder({ type: 'insurance' })

    await pressButton('Delete deadline')
    await pressButton('Delete')

    expect(stores.deadlines.getState().deadlines).toEqual([])
  })

  it('proposes the next date once it is done', async () => {
    const { stores } = await startFromReminder({ dueDate: '2027-01-05' })

    await pressButton('Mark as done')
    await pressButton('Save next date')

    expect(stores.deadlines.getState().deadlines).toMatchObject([
      { isDone: true },
      { dueDate: '2028-01-05', isDone: false },
    ])
  })

  it('shows its edited date', async () => {
    const { fakes } = await startFromReminder()
    fakes.datePicker.selectDate.mockResolvedValue('2027-01-31')

    await pressButton('Edit')
    await pressButton(/Due date/)
    // Outside `act`, so that the form renders its saving state, in which leaving asks nothing.
    fireEvent.press(screen.getByRole('button', { name: 'Save deadline' }))
    await act(flushPromises)

    expect(screen.getByText('Sunday, 31 January 2027')).toBeOnTheScreen()
  })

  it('stays when its deletion fails', async () => {
    const { fakes, stores } = await startFromReminder()
    jest.spyOn(await fakes.openSqlConnection(), 'runAsync').mockRejectedValue(new Error('Disk I/O error'))

    await pressButton('Delete deadline')
    await pressButton('Delete')

    expect(screen.getByText('Could not delete. Try again.')).toBeOnTheScreen()
    expect(stores.deadlines.getState().deadlines).toHaveLength(1)
  })

  it('says that the phone refused its reminders', async () => {
    const { fakes } = await startFromReminder()
    fakes.localNotifications.scheduleNotification.mockRejectedValue(new Error('Alarm limit reached'))

    await pressButton('Allow notifications')

    expect(screen.getByText('The phone did not accept the reminders.')).toBeOnTheScreen()
  })
})

describe('a vehicle that runs on gas', () => {
  it('offers to set the cylinder date', async () => {
    const { vehicleIds } = await renderApp({ vehicles: [{ ...PRIUS, fuel: 'cng' }] })

    await openScreen('VehicleDetail', { vehicleId: vehicleIds[0] })

    expect(screen.getByText('Set the gas cylinder date')).toBeOnTheScreen()
  })
})

describe('Settings', () => {
  it('leads to the system settings when notifications are denied', async () => {
    const { fakes } = await renderApp()
    fakes.localNotifications.permission.status = 'denied'
    await openScreen('Settings')

    await pressButton(/Turn them on/)

    expect(fakes.systemActions.openAppSettings).toHaveBeenCalledTimes(1)
  })
})
