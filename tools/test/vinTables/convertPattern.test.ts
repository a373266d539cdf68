import { convertKeys, convertPattern } from '../../vinTables/convertPattern'
import { ELEMENTS } from '../../vinTables/vpicQueries'

describe('convertKeys', () => {
  it.each([
    ['expands a range without I, O and Q', 'P[G-K9]', 'P[9GHJK]'],
    ['removes the check digit marker', 'DT*3*|*K', 'DT*3**K'],
    ['removes trailing wildcards', 'K****|*', 'K'],
    ['removes padding from a set', '*F[12___]', '*F[12]'],
  ])('%s', (_, keys, expected) => {
    expect(convertKeys(keys)).toBe(expected)
  })
})

describe('convertPattern', () => {
  it('converts litres to cc', () => {
    expect(convertPattern({ keys: 'K', elementId: ELEMENTS.displacementLitres, attribute: '2.30' })).toEqual([
      { pattern: 'K', field: 'c', value: 2300 },
    ])
  })

  it.each([
    ['cubic inches filed as cc', ELEMENTS.displacementCc, '429'],
    ['a fuel that the app lacks', ELEMENTS.primaryFuel, '8'],
    ['a bus body', ELEMENTS.bodyClass, '16'],
  ])('drops %s', (_, elementId, attribute) => {
    expect(convertPattern({ keys: 'K', elementId, attribute })).toEqual([])
  })
})
