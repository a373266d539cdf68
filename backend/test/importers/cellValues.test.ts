import fc from 'fast-check'

import { parseBoolean, parseNumber, parseTimestamp } from '@/importers/csv/cellValues'

describe('parseNumber', () => {
  it.each(['en-US', 'de-DE', 'de-CH', 'ru-RU', 'ka-GE'])('reads any amount formatted for %s', (locale) => {
    fc.assert(
      fc.property(fc.nat(), fc.boolean(), (hundredths, useGrouping) => {
        const text = (hundredths / 100).toLocaleString(locale, { useGrouping }).replace(/\s/g, ' ')

        expect(parseNumber(text)).toBe(hundredths / 100)
      }),
    )
  })

  it.each(['', '-5', '1e5', '0x10', '1,2,3', '12 34', '9300 USD'])('refuses %j', (text) => {
    expect(parseNumber(text)).toBeUndefined()
  })
})

describe('parseBoolean', () => {
  it.each([
    ['TRUE', true],
    ['ЛОЖЬ', false],
    ['0', false],
    ['maybe', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(parseBoolean(text)).toBe(expected)
  })
})

describe('parseTimestamp', () => {
  it('reads any ISO timestamp', () => {
    fc.assert(
      fc.property(fc.date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true }), (date) => {
        expect(parseTimestamp(date.toISOString())).toEqual(date)
      }),
    )
  })

  it.each([
    ['2026-02-01', '2026-01-31T20:00:00Z'],
    ['1 Feb 2026', '2026-01-31T20:00:00Z'],
    ['01-FEB-2026', '2026-01-31T20:00:00Z'],
    ['February 1, 2026 9:30', '2026-02-01T05:30:00Z'],
    ['1.2.2026 9:30', '2026-02-01T05:30:00Z'],
    ['2026-02-01 09:30:00+03', '2026-02-01T06:30:00Z'],
    ['2026/02/01 09:30 -0500', '2026-02-01T14:30:00Z'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTimestamp(text)).toEqual(new Date(expected))
  })

  it.each(['01/02/2026', '30.02.2026', '2026-02-01 25:00', '1 Foo 2026', '46054', '0001-01-01'])(
    'refuses %s',
    (text) => {
      expect(parseTimestamp(text)).toBeUndefined()
    },
  )
})
