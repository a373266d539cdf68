import fc from 'fast-check'
import { parseDecimalNumber, parseWholeNumber } from '@/domain/numbers/parseNumber'

describe('parseWholeNumber', () => {
  it('reads any integer with any thousands separator', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom('', ' ', '\u00A0', '\u202F', ',', '.', "'"), (value, separator) => {
        expect(parseWholeNumber(value.toLocaleString('en-US').replaceAll(',', separator))).toBe(value)
      }),
    )
  })

  it.each(['', 'abc', '-5', '162,5', '1,62,000', '0,500', '1e6', '1,234.500', '1 234,500'])('rejects "%s"', (text) => {
    expect(parseWholeNumber(text)).toBeNull()
  })
})

describe('parseDecimalNumber', () => {
  it.each(['2.7', '2,7', ' 2.70 '])('reads "%s"', (text) => {
    expect(parseDecimalNumber(text)).toBe(2.7)
  })

  it('never returns NaN', () => {
    fc.assert(fc.property(fc.string(), (text) => void expect(parseDecimalNumber(text)).not.toBeNaN()))
  })
})
