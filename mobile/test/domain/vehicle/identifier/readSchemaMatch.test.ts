import { readSchemaMatch } from '@/domain/vehicle/identifier/readSchemaMatch'
import { parseRules } from '@/domain/vehicle/identifier/schemaRules'
import { FUELS } from '@/domain/vehicle/vehicle'

const [PETROL, DIESEL, ELECTRIC] = ['petrol', 'diesel', 'electric'].map((fuel) => FUELS.indexOf(fuel))
const models = [
  ['Honda', 'Civic'],
  ['Honda', 'Civic Si'],
  ['Honda', 'Accord'],
  ['Mazda', 'CX-3'],
  ['Mazda', 'CX-30'],
]

const readRules = (schema) => readSchemaMatch({ year: 2010, rules: parseRules(schema) }, { models })

describe('readSchemaMatch', () => {
  it('prefers the more specific pattern', () => {
    expect(readRules('F m0;FA m2').model).toBe('Accord')
  })

  it('leaves the model empty when equally specific patterns conflict', () => {
    expect(readRules('F m0;*A m2')).toMatchObject({ make: 'Honda', model: undefined })
  })

  it('returns the base model when it conflicts with its own trim', () => {
    expect(readRules('F m1 m0').model).toBe('Civic')
  })

  it('does not take CX-30 for a trim of CX-3', () => {
    expect(readRules('F m3 m4').model).toBeUndefined()
  })

  it('accepts two roundings of one displacement', () => {
    expect(readRules('F m0 c1798 c1800').engineCc).toBe(1798)
  })

  it('leaves conflicting displacements empty', () => {
    expect(readRules('F m0 c1800 c2000').engineCc).toBeUndefined()
  })

  it.each([
    ['an electric second fuel', `f${PETROL} s${ELECTRIC}`, 'hybrid'],
    ['a petrol second fuel', `f${ELECTRIC} s${PETROL}`, 'hybrid'],
    ['an electric car with a displacement', `f${ELECTRIC} c1400`, 'hybrid'],
    ['electricity alone', `f${ELECTRIC}`, 'electric'],
    ['conflicting fuels', `f${PETROL} f${DIESEL}`, undefined],
  ])('reads the fuel of %s', (_, values, expected) => {
    expect(readRules(`F m0 ${values}`).fuel).toBe(expected)
  })
})
