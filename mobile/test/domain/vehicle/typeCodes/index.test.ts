import fc from 'fast-check'

import { decodeTypeCode, listTypeCodeModels } from '@/domain/vehicle/typeCodes'

const CURRENT_YEAR = 2027
const PROPERTY_OPTIONS = { numRuns: 2000 }
const FORMAT_PREFIXES = [
  'WDB211056',
  'WVWZZZ',
  'WAUZZZ',
  'W0L0T',
  'WF0AXXGB',
  'KMH',
  'KNA',
  'TMB',
  'VF1',
  'XTA21',
  'JMB',
]

const vinArbitrary = fc
  .tuple(fc.constantFrom(...FORMAT_PREFIXES), fc.stringMatching(/^[A-HJ-NPR-Z0-9]{17}$/))
  .map(([prefix, characters]) => prefix + characters.slice(prefix.length))

describe('decodeTypeCode', () => {
  it('never returns a year beyond the next model year', () => {
    fc.assert(
      fc.property(vinArbitrary, (vin) => {
        expect(decodeTypeCode(vin, CURRENT_YEAR).year ?? CURRENT_YEAR).toBeLessThanOrEqual(2028)
      }),
      PROPERTY_OPTIONS,
    )
  })

  it('has no key for an undetermined field', () => {
    fc.assert(
      fc.property(vinArbitrary, (vin) => {
        expect(Object.values(decodeTypeCode(vin, CURRENT_YEAR))).not.toContain(undefined)
      }),
      PROPERTY_OPTIONS,
    )
  })
})

describe('listTypeCodeModels', () => {
  it('lists each model once', () => {
    const names = listTypeCodeModels().map(({ make, model }) => `${make} ${model}`)

    expect(names).toEqual([...new Set(names)])
  })

  it('gives the body type of a model that has one', () => {
    expect(listTypeCodeModels()).toContainEqual({ make: 'Ford', model: 'Transit', bodyType: 'van' })
  })

  it('gives no body type for a model that has several', () => {
    expect(listTypeCodeModels()).toContainEqual({ make: 'Opel', model: 'Astra' })
  })
})
