import fc from 'fast-check'
import { addCalendarDays, addCalendarMonths, countDaysBetween, toCalendarDate } from '@/domain/dates/calendarDate'
import { listMonthWeeks } from '@/domain/dates/monthGrid'
import { runTestsInTimeZone, setTimeZone } from '../../support/timeZone'

runTestsInTimeZone('Asia/Tbilisi')

describe('calendar dates', () => {
  it('takes the day of an instant from the local time zone', () => {
    expect(toCalendarDate(new Date('2027-01-31T21:00:00Z'))).toBe('2027-02-01')
  })

  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2028-02-29', 12, '2029-02-28'],
  ])('moves %s by %d months to the month end %s', (date, monthCount, expected) => {
    expect(addCalendarMonths(date, monthCount)).toBe(expected)
  })

  it.each(['Asia/Tbilisi', 'Europe/Berlin', 'America/Santiago', 'Pacific/Kiritimati'])(
    'counts the days that were added, in %s',
    (timeZone) => {
      setTimeZone(timeZone)

      fc.assert(
        fc.property(fc.integer({ min: -800, max: 800 }), (dayCount) => {
          expect(countDaysBetween('2027-09-05', addCalendarDays('2027-09-05', dayCount))).toBe(dayCount)
        }),
      )
    },
  )
})

describe('listMonthWeeks', () => {
  it.each([
    ['2027-01-01', '2026-12-28', '2027-01-31'],
    ['2027-02-01', '2027-02-01', '2027-02-28'],
    ['2027-08-01', '2027-07-26', '2027-09-05'],
    ['2028-02-01', '2028-01-31', '2028-03-05'],
  ])('covers the month of %s from Monday %s to Sunday %s', (monthStart, firstDate, lastDate) => {
    const dates = listMonthWeeks(monthStart).flat()

    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate])
  })
})
