import fc from 'fast-check'
import { addCalendarDays } from '@/domain/dates/calendarDate'
import { planReminders } from '@/domain/deadlines/reminderPlan'
import { getReminderTime, listDueReminders, listReminders } from '@/domain/deadlines/reminders'
import { createDeadline, VEHICLE } from '../../support/deadlineSamples'
import { runTestsInTimeZone, setTimeZone } from '../../support/timeZone'

runTestsInTimeZone('Asia/Tbilisi')

const listOffsets = (reminders) => reminders.map(({ daysBefore }) => daysBefore)

describe('getReminderTime', () => {
  it.each([
    ['within a month', '2027-01-15', 7, '2027-01-08T10:00+04:00'],
    ['across a month end', '2027-05-02', 3, '2027-04-29T10:00+04:00'],
    ['across a year end', '2028-01-03', 7, '2027-12-27T10:00+04:00'],
    ['on a leap day', '2028-03-01', 1, '2028-02-29T10:00+04:00'],
    ['across a leap day', '2028-03-03', 7, '2028-02-25T10:00+04:00'],
    ['in a February without a leap day', '2027-03-01', 1, '2027-02-28T10:00+04:00'],
  ])('is 10:00 local time %s', (_title, dueDate, daysBefore, expected) => {
    expect(getReminderTime(dueDate, daysBefore)).toEqual(new Date(expected))
  })

  it.each([
    [7, '2027-03-23T10:00+01:00'],
    [1, '2027-03-29T10:00+02:00'],
  ])('is 10:00 on either side of the start of summer time, %d days before', (daysBefore, expected) => {
    setTimeZone('Europe/Berlin')

    expect(getReminderTime('2027-03-30', daysBefore)).toEqual(new Date(expected))
  })
})

describe('listDueReminders', () => {
  const now = new Date('2027-01-12T10:00+04:00')

  it('lists the reminders whose time has come', () => {
    expect(listOffsets(listDueReminders([createDeadline()], [VEHICLE], now))).toEqual([7, 3])
  })

  it('omits a reminder from before the date was entered', () => {
    expect(listOffsets(listDueReminders([createDeadline({ dueDateSetOn: '2027-01-10' })], [VEHICLE], now))).toEqual([3])
  })

  it('omits a done deadline', () => {
    expect(listDueReminders([createDeadline({ isDone: true })], [VEHICLE], now)).toEqual([])
  })
})

describe('planReminders', () => {
  it.each([
    ['09:59', [7, 3, 1]],
    ['10:00', [3, 1]],
  ])('at %s on the day of the first reminder, plans %j', (time, expected) => {
    const plan = planReminders([createDeadline()], [VEHICLE], new Date(`2027-01-08T${time}+04:00`))

    expect(listOffsets(plan.upcomingReminders)).toEqual(expected)
  })

  it('plans nothing for a deleted vehicle', () => {
    expect(planReminders([createDeadline()], [], new Date('2027-01-01T09:00+04:00')).upcomingReminders).toEqual([])
  })

  it('equals the first 64 of all future reminders', () => {
    const deadlineArbitrary = fc.record({
      dayCount: fc.nat(40),
      reminderDays: fc.subarray([7, 3, 1]),
      isDone: fc.constantFrom(false, false, false, true),
    })

    fc.assert(
      fc.property(fc.array(deadlineArbitrary, { maxLength: 250, size: 'max' }), fc.nat(23), (samples, hour) => {
        const now = new Date(2027, 0, 8, hour)
        const deadlines = samples
          .toSorted((left, right) => left.dayCount - right.dayCount)
          .map((sample) => createDeadline({ ...sample, dueDate: addCalendarDays('2027-01-05', sample.dayCount) }))
        const allTimes = deadlines
          .flatMap((deadline) => listReminders({ deadline, vehicle: VEHICLE }))
          .map(({ fireAt }) => fireAt)
        const expected = allTimes
          .filter((fireAt) => fireAt > now.toISOString())
          .sort()
          .slice(0, 64)

        expect(planReminders(deadlines, [VEHICLE], now).upcomingReminders.map(({ fireAt }) => fireAt)).toEqual(expected)
      }),
    )
  })
})
