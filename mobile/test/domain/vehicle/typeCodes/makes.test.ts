import { decodeTypeCode } from '@/domain/vehicle/typeCodes'

const decodePrefix = (prefix) => decodeTypeCode(prefix.padEnd(17, '0'), 2027)

describe('models', () => {
  it.each([
    ['WDB2100061B', 'Mercedes-Benz', 'E-Class'],
    ['WDC2049841F', 'Mercedes-Benz', 'GLK'],
    ['WDC1648221A', 'Mercedes-Benz', 'GL'],
    ['WDB9036721R', 'Mercedes-Benz', 'Sprinter'],
    ['VSA63809413', 'Mercedes-Benz', 'Vito'],
    ['WDF63981313', 'Mercedes-Benz', 'Viano'],
    ['WME4513801K', 'Smart', 'Fortwo'],
    ['WVWZZZ3BZ2E', 'Volkswagen', 'Passat'],
    ['XW8ZZZ61ZCG', 'Volkswagen', 'Polo'],
    ['XW8ZZZ4F0AG', 'Audi', 'A6'],
    ['XW8AC2NE0GH', 'Skoda', 'Octavia'],
    ['WAUZZZ8E62A', 'Audi', 'A4'],
    ['WUAZZZ8V4GA', 'Audi', 'RS3'],
    ['TMBBC25J783', 'Skoda', 'Fabia'],
    ['VSSZZZ6JZBR', 'Seat', 'Ibiza'],
    ['WP1ZZZ92ZEL', 'Porsche', 'Cayenne'],
    ['W0L000036T1', 'Opel', 'Vectra'],
    ['W0L0TGF48X2', 'Opel', 'Astra'],
    ['W0L0TGF7512', 'Opel', 'Zafira'],
    ['W0LPD8EU3B8', 'Opel', 'Astra'],
    ['W0LJ7AMA68V', 'Opel', 'Vivaro'],
    ['W0LJD7E87EB', 'Opel', 'Mokka'],
    ['WF0LXXGBVLW', 'Ford', 'Transit'],
    ['WF0XXXTTFX8', 'Ford', 'Transit'],
    ['WF0SXXGCDS8', 'Ford', 'Focus'],
    ['WF0EXXGCDEA', 'Ford', 'C-Max'],
    ['WBADL71070G', 'BMW', '5 Series'],
    ['WBA21EU0509', 'BMW', 'X5'],
    ['WMWXD31060W', 'Mini', 'Countryman'],
    ['KMHDH41EBDU', 'Hyundai', 'Elantra'],
    ['TMADB51CACJ', 'Hyundai', 'i30'],
    ['TMAEG811ABJ', 'Kia', 'Venga'],
    ['Z94CB41AACR', 'Kia', 'Rio'],
    ['KNADA817VRT', 'Kia', 'Stonic'],
    ['KNAPH81BBFA', 'Kia', 'Sorento'],
    ['U5YPH813NGL', 'Kia', 'Sportage'],
    ['JTEBU29J305', 'Toyota', 'Land Cruiser Prado'],
    ['SB1KC58E70F', 'Toyota', 'Auris'],
    ['JTJHF31U402', 'Lexus', 'RX'],
    ['VF1KZ140647', 'Renault', 'Megane'],
    ['VF1JZ14B648', 'Renault', 'Scenic'],
    ['UU1KSDAM541', 'Dacia', 'Logan'],
    ['XTA21214081', 'Lada', 'Niva'],
    ['SJNFBAF15U6', 'Nissan', 'Juke'],
    ['JMBLYV98W7J', 'Mitsubishi', 'Pajero'],
    ['SHSRE58709U', 'Honda', 'CR-V'],
    ['JMZGG14R231', 'Mazda', 'Mazda6'],
    ['JF1SG5LT55G', 'Subaru', 'Forester'],
    ['JSAJTD54V00', 'Suzuki', 'Grand Vitara'],
    ['VF33CRFJC84', 'Peugeot', '307'],
    ['VF7GCWJYB94', 'Citroen', 'Berlingo'],
    ['ZFA31200003', 'Fiat', 'Panda'],
    ['YV1DZ7054B2', 'Volvo', 'XC60'],
    ['SALFA2BB3AH', 'Land Rover', 'Freelander'],
    ['KL1SF69YE7B', 'Chevrolet', 'Aveo'],
    ['SUPTF69YD8W', 'Daewoo', 'Lanos'],
    ['KPTG0B1FS8P', 'SsangYong', 'Rexton'],
  ])('decodes %s as a %s %s', (prefix, make, model) => {
    expect(decodePrefix(prefix)).toMatchObject({ make, model })
  })

  it.each([
    ['WAUZZZ4AZNN', '100'],
    ['WAUZZZ4AZTN', 'A6'],
    ['WP0ZZZ98Z1U', 'Boxster'],
    ['WF0FXXGBBFH', 'Sierra'],
    ['WF0GXXGBBGB', 'Mondeo'],
  ])('selects by year the model of the reused code in %s', (prefix, model) => {
    expect(decodePrefix(prefix).model).toBe(model)
  })

  it.each([
    ['WVWZZZ3CZDE0', 'Passat'],
    ['WVWZZZ3CZDE5', 'CC'],
    ['WVWZZZ16ZDM0', 'Jetta'],
    ['WVWZZZ16ZDM6', 'Beetle'],
    ['WVWZZZ1KZ9M0', 'Jetta'],
    ['WVWZZZ1KZ9M2', 'Golf'],
  ])('selects by serial number the model of the shared code in %s', (prefix, model) => {
    expect(decodePrefix(prefix).model).toBe(model)
  })

  it('names both models, and chooses neither, for the code that the Audi A6 and A7 share', () => {
    expect(decodePrefix('WAUZZZ4G1GN')).toStrictEqual({ make: 'Audi', modelCandidates: ['A6', 'A7'], year: 2016 })
  })

  it.each([
    ['WUAZZZF20MN', ['RS6', 'RS7']],
    ['WP0ZZZ98Z7U', ['Boxster', 'Cayman']],
    ['JF1GP7LC5DG', ['Impreza', 'XV']],
  ])('decodes %s as one of %j', (prefix, expected) => {
    expect(decodePrefix(prefix).modelCandidates).toEqual(expected)
  })

  it('returns only the make for an unknown code in a known format', () => {
    expect(decodePrefix('VF1ZZZ')).toStrictEqual({ make: 'Renault' })
  })
})

describe('years', () => {
  it.each([
    ['WVWZZZ1HZTW', 1996],
    ['WVWZZZCDZTW', 2026],
    ['W0L0JBF19W1', 1998],
    ['XTA210610G1', 1986],
    ['KMHDH41EBDU', 2013],
  ])('reads position 10 of %s as %i', (prefix, year) => {
    expect(decodePrefix(prefix).year).toBe(year)
  })

  it('reads position 11 of a European Ford', () => {
    expect(decodePrefix('WF0XXXTTFX8').year).toBe(2008)
  })

  it.each(['WDB2110561A', 'WBADL71070G', 'SB1KC58E70F', 'VF1KZ140647', 'JMZGG14R231'])(
    'returns no year for %s',
    (prefix) => {
      expect(decodePrefix(prefix)).not.toHaveProperty('year')
    },
  )
})

describe('engines', () => {
  it.each([
    ['WDB2100061B', 2151, 'diesel'],
    ['WDB2110561A', 3498, 'petrol'],
    ['WBADL71070G', 2926, 'diesel'],
    ['KMHSH81XDBU', 2199, 'diesel'],
    ['KNAGN418BDA', 1999, 'lpg'],
    ['JTDKN36U101', 1798, 'hybrid'],
    ['SJNFAAZE1U0', 0, 'electric'],
  ])('decodes %s as %i cc, %s', (prefix, engineCc, fuel) => {
    expect(decodePrefix(prefix)).toMatchObject({ engineCc, fuel })
  })

  it('does not apply Korean-market engine codes to a VIN with a check digit', () => {
    expect(decodePrefix('KMHEC41L5CA')).not.toHaveProperty('fuel')
  })

  it('does not apply the engine codes of one Hyundai manufacturer code to another', () => {
    expect(decodePrefix('KMXKNE1CPYU')).not.toHaveProperty('fuel')
  })
})

describe('bodies', () => {
  it.each([
    ['W0L0TGF69X2', 'sedan'],
    ['W0L0TGF48X2', 'hatchback'],
    ['W0L0TGF75X2', 'van'],
  ])('decodes %s as a %s', (prefix, bodyType) => {
    expect(decodePrefix(prefix).bodyType).toBe(bodyType)
  })
})

describe('steering sides', () => {
  it.each([
    ['WDD2120571A', 'left'],
    ['WDD2120572A', 'right'],
    ['WBA3B11000F', 'left'],
    ['WBA3B12000F', 'right'],
    ['WBA22EU0509', 'right'],
  ])('decodes %s as %s', (prefix, steeringSide) => {
    expect(decodePrefix(prefix).steeringSide).toBe(steeringSide)
  })
})

describe('US layouts', () => {
  it.each([
    'WDDHF5EB0AA',
    'WBA5A7C50ED',
    'WBAAV53421F',
    'WAUFFAFL3FN',
    '1VWBH7A33DC',
    'WF0DP3TH5G4',
    'JTDKN3DU5A0',
    'JTHBK1GG5E2',
    'JM1BM1K7XE1',
    'JF1GPAL65DH',
    'JN1CV6AP5BM',
  ])('returns null for %s', (prefix) => {
    expect(decodePrefix(prefix)).toBeNull()
  })
})
