import fc from 'fast-check'
import { loadVinTables } from '@/adapters/vinTables/loadVinTables'
import { hasValidCheckDigit } from '@/domain/vehicle/identifier/checkDigit'
import { decodeIdentifier } from '@/domain/vehicle/identifier/decodeIdentifier'
import { parseIdentifier } from '@/domain/vehicle/identifier/parseIdentifier'

const tables = loadVinTables()

const decodeText = (text, currentYear = 2027) => decodeIdentifier(parseIdentifier(text), tables, currentYear)

/** Appends the serial number that makes the check digit of the 11-character `prefix` valid or invalid. */
const completeVin = (prefix, isValid = true) =>
  Array.from({ length: 100 }, (_, index) => `${prefix}${100_000 + index}`).find(
    (vin) => hasValidCheckDigit(vin) === isValid,
  )

describe('decodeIdentifier with a US-market VIN', () => {
  it.each([
    ['JTDKN3DU0A0', 'Toyota', 'Prius', 2010, 1800, 'hybrid', 'hatchback'],
    ['JTDKDTB30D1', 'Toyota', 'Prius C', 2013, 1500, 'hybrid', 'hatchback'],
    ['4T1BF1FK0DU', 'Toyota', 'Camry', 2013, 2500, 'petrol', 'sedan'],
    ['4T1BD1FK0DU', 'Toyota', 'Camry', 2013, 2500, 'hybrid', 'sedan'],
    ['WDDHF5KB0EA', 'Mercedes-Benz', 'E-Class', 2014, 3500, 'petrol', 'sedan'],
    ['WBA3A5C50DF', 'BMW', '328i', 2013, 2000, 'petrol', 'sedan'],
    ['KM8K2CAB4PU', 'Hyundai', 'Kona', 2023, 2000, 'petrol', 'suv'],
    ['1G1RA6E40CU', 'Chevrolet', 'Volt', 2012, 1400, 'hybrid', 'hatchback'],
    ['1N4AZ0CP0DC', 'Nissan', 'Leaf', 2013, 0, 'electric', 'hatchback'],
    ['JTKDE177060', 'Scion', 'tC', 2006, 2400, 'petrol', 'hatchback'],
  ])('decodes %s as a %s %s', (prefix, make, model, year, engineCc, fuel, bodyType) => {
    expect(decodeText(completeVin(prefix))).toStrictEqual({ make, model, year, engineCc, fuel, bodyType })
  })

  it("takes the engine from the manufacturer's shared schema", () => {
    expect(decodeText(completeVin('1G1PE5SC1C7'))).toMatchObject({ model: 'Cruze', engineCc: 1400, fuel: 'petrol' })
  })

  it("takes the displacement from Honda's engine code", () => {
    expect(decodeText('1HGCM82633A004352')).toMatchObject({ model: 'Accord', engineCc: 3000 })
  })

  it.each([
    ['JTDKN3DU0E1000000', 'Prius', 2014, 1800, 'hybrid'],
    ['WDDHF5KB1EA000000', 'E-Class', 2014, 3500, 'petrol'],
    ['WBA3A5C51DF000000', '328i', 2013, 2000, 'petrol'],
    ['4T1BF1FKBDU000000', 'Camry', 2013, 2500, 'petrol'],
  ])('decodes %s despite its wrong check digit', (vin, model, year, engineCc, fuel) => {
    expect(decodeIdentifier({ kind: 'vin', vin, hasValidCheckDigit: false }, tables, 2027)).toMatchObject({
      model,
      year,
      engineCc,
      fuel,
    })
  })

  it('accepts a short match without an engine when the check digit is valid', () => {
    expect(decodeText(completeVin('JT3HT05J0X0'))).toMatchObject({ model: 'Land Cruiser', year: 1999 })
  })

  it('returns the make and year of an unknown model', () => {
    expect(decodeText(completeVin('1HGXXXXX0DA'))).toStrictEqual({ make: 'Honda', year: 2013 })
  })

  it('returns no model year later than next year', () => {
    expect(decodeText('KM8K2CAB4PU001140', 2020).year).not.toBe(2023)
  })
})

describe('decodeIdentifier with another VIN', () => {
  it('reads no year from a European Mercedes-Benz whose check digit is valid by chance', () => {
    const vehicle = decodeText(completeVin('WDB2110561A'))

    expect([vehicle.model, vehicle.year]).toEqual(['E-Class', undefined])
  })

  it('decodes a European Volkswagen by its type code', () => {
    expect(decodeText('WVWZZZ3CZ7E123456')).toMatchObject({ make: 'Volkswagen', model: 'Passat', year: 2007 })
  })

  it('ignores a short vPIC pattern that matches another layout', () => {
    expect(decodeText(completeVin('LC0CE4CB0P0'))).toStrictEqual({ make: 'BYD' })
  })

  it('returns the make alone for a WMI without a model table', () => {
    expect(decodeText('XTT316300E0012345')).toStrictEqual({ make: 'UAZ' })
  })

  it('returns no make for a WMI of several makes', () => {
    expect(decodeText('L6TE21SA5SN123456')).toStrictEqual({})
  })

  it.each(['AAAAAAAAAAAAAAAAA', '11111111111111111'])('returns no field for the unknown WMI of %s', (vin) => {
    expect(decodeText(vin)).toStrictEqual({})
  })

  it('returns only defined values for any VIN of a known manufacturer', () => {
    const wmiArbitrary = fc.constantFrom(...Object.keys(tables.manufacturers).filter((wmi) => /^[^IOQ]{3}$/.test(wmi)))

    fc.assert(
      fc.property(wmiArbitrary, fc.stringMatching(/^[A-H0-9]{5}\d[A-H1-9]{8}$/), (wmi, remainder) => {
        const values = Object.values(decodeText(wmi + remainder))

        expect(values.filter((value) => typeof value !== 'string' && !Number.isInteger(value))).toEqual([])
      }),
      { numRuns: 1000 },
    )
  })
})

describe('decodeIdentifier with a frame number', () => {
  it('returns every field but the year', () => {
    expect(decodeText('GD1-1234567')).toStrictEqual({
      make: 'Honda',
      model: 'Fit',
      engineCc: 1339,
      fuel: 'petrol',
      bodyType: 'hatchback',
      steeringSide: 'right',
    })
  })

  it('names both badge twins, and chooses neither', () => {
    expect(decodeText('ZRR70-0123456')).toStrictEqual({
      make: 'Toyota',
      modelCandidates: ['Noah', 'Voxy'],
      engineCc: 1986,
      fuel: 'petrol',
      bodyType: 'van',
      steeringSide: 'right',
    })
  })
})
