import fc from 'fast-check'

import { chainPriceIndex } from '@/importers/priceIndexWorkbook'

const MONTHS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII']
const FLAT_YEAR = MONTHS.map(() => 100)

const buildSheet = (sheet, values, { item = 'Used motor cars', title = 'INDICES\r\nPrevious month=100' } = {}) => ({
  sheet,
  data: [
    [title],
    [],
    ['N', 'COICOP Code', 'Items', ...MONTHS.slice(0, values.length)],
    [1, 1, 'Rice', ...FLAT_YEAR],
    [2, 7, item, ...values],
  ],
})

describe('chainPriceIndex', () => {
  it('chains across sheets in any order', () => {
    const sheets = [
      buildSheet('2012', [110], { item: ' Used motor car' }),
      { sheet: 'Notes', data: [] },
      buildSheet('2011', FLAT_YEAR.with(0, 90)),
    ]

    expect(chainPriceIndex(sheets).slice(-2)).toEqual([
      { month: '2011-12', value: 90 },
      { month: '2012-01', value: 99 },
    ])
  })

  it('ends at the product of the monthly changes', () => {
    fc.assert(
      fc.property(
        fc.array(fc.double({ min: 80, max: 120, noNaN: true }), { minLength: 1, maxLength: 12 }),
        (values) => {
          const expectedValue = values.reduce((product, value) => (product * value) / 100, 100)

          expect(chainPriceIndex([buildSheet('2011', values)]).at(-1).value).toBeCloseTo(expectedValue, 1)
        },
      ),
    )
  })

  it('reads a number stored as text with a decimal comma', () => {
    expect(chainPriceIndex([buildSheet('2011', ['100,93'])])).toEqual([{ month: '2011-01', value: 100.93 }])
  })

  it('reads month headers in lower case', () => {
    const data = [['Previous month=100'], ['items', 'i'], ['used motor car', 101]]

    expect(chainPriceIndex([{ sheet: '2011', data }])).toEqual([{ month: '2011-01', value: 101 }])
  })

  it.each([
    ['a missing year', [buildSheet('2011', FLAT_YEAR), buildSheet('2013', FLAT_YEAR)], 'no sheet "2012"'],
    ['a missing month', [buildSheet('2011', [100, null, 100])], 'no value for 2011-02'],
    ['a missing item', [buildSheet('2011', FLAT_YEAR, { item: 'Tyres' })], 'the row "Used motor car"'],
    [
      'another base',
      [buildSheet('2011', FLAT_YEAR, { title: 'Same month of the previous year=100' })],
      'lacks the title',
    ],
    ['text in a value', [buildSheet('2011', ['n/a'])], 'month I: "n/a"'],
  ])('names %s', (_title, sheets, expectedMessage) => {
    expect(() => chainPriceIndex(sheets)).toThrow(expectedMessage)
  })
})
