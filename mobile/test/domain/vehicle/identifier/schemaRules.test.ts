import fc from 'fast-check'
import { findMatchingRules, parseRules, serializeRules } from '@/domain/vehicle/identifier/schemaRules'

describe('findMatchingRules', () => {
  it.each([
    ['KN3DU', true],
    ['KN', true],
    ['', true],
    ['*[MN]3', true],
    ['*****A0', true],
    ['KN4', false],
    ['*[AB]', false],
    ['*****6', false],
  ])('tests pattern "%s" against JTDKN3DU6A0123456 as %s', (pattern, isMatch) => {
    expect(findMatchingRules(`${pattern} m1`, 'JTDKN3DU6A0123456')).toHaveLength(isMatch ? 1 : 0)
  })

  it('agrees with a regular expression for any pattern', () => {
    const patternArbitrary = fc.array(fc.constantFrom('A', 'B', '*', '[AB]', '[BC]'), { maxLength: 5 })

    fc.assert(
      fc.property(patternArbitrary, fc.stringMatching(/^[ABC]{5}$/), (tokens, descriptor) => {
        const pattern = tokens.join('')
        const isMatch = findMatchingRules(`${pattern} m1`, `JTD${descriptor}6A0123456`).length > 0

        expect(isMatch).toBe(new RegExp(`^${pattern.replaceAll('*', '.')}`).test(descriptor))
      }),
    )
  })
})

describe('serializeRules', () => {
  const rules = [
    { pattern: 'KN', field: 'm', value: 412 },
    { pattern: 'KN', field: 'c', value: 1800 },
    { pattern: '*[AB]', field: 'f', value: 0 },
  ]

  it('writes each pattern once', () => {
    expect(serializeRules(rules)).toBe('KN m412 c1800;*[AB] f0')
  })

  it('is reversed by parseRules', () => {
    expect(parseRules(serializeRules(rules))).toEqual(rules)
  })
})
