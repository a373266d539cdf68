import fc from 'fast-check'

import { getMakeKey, getModelKey } from '@/domain/names'

const getKey = (make: string, model: string) => getModelKey(getMakeKey(make), model)

describe('getMakeKey', () => {
  it.each([
    ['MERCEDES-BENZ', 'mercedesbenz'],
    ['Mercedes', 'mercedesbenz'],
    ['Škoda', 'skoda'],
    ['VW', 'volkswagen'],
    ['VAZ', 'lada'],
    ['Тойота', 'toyota'],
    ['ტოიოტა', 'toyota'],
    ['constructor', 'constructor'],
  ])('normalises %s to %s', (make, expectedKey) => {
    expect(getMakeKey(make)).toBe(expectedKey)
  })
})

describe('getModelKey', () => {
  it.each([
    ['Mercedes-Benz', 'E-Class', 'E 350'],
    ['Mercedes-Benz', 'E-Class', 'e350 4MATIC'],
    ['Mercedes-Benz', 'E-Class', 'Е класс'],
    ['Mercedes-Benz', 'M-Class', 'ML 350'],
    ['Mercedes-Benz', 'GLE', 'AMG GLE 43'],
    ['Mercedes-Benz', 'CLA-Class', 'CLA 45 AMG'],
    ['BMW', '328i', '328'],
    ['BMW', '3 Series', '320d xDrive'],
    ['BMW', '2 Series', 'M235i'],
    ['BMW', 'X5', 'X5 xDrive35i'],
    ['Lexus', 'RX', 'RX 450'],
    ['Lexus', 'CT', 'CT 200 h'],
    ['Infiniti', 'FX', 'FX35'],
    ['Toyota', 'RAV4', 'RAV 4'],
    ['Toyota', 'C-HR', 'CHR'],
    ['Toyota', 'Camry', 'Toyota Camry Hybrid XLE'],
    ['Toyota', 'Camry', 'camry 2.5'],
    ['Toyota', 'Prado', 'Land Cruiser Prado'],
    ['Toyota', 'Prius', 'პრიუსი'],
    ['Toyota', 'Scion tC', 'tC'],
    ['Honda', 'Fit', 'FIT'],
    ['Honda', 'Stepwgn', 'Step Wagon'],
    ['Ford', 'F-150', 'F150'],
    ['Mazda', 'Mazda3', '3'],
    ['Subaru', 'XV Crosstrek', 'XV'],
    ['Opel', 'Astra', 'Astra G'],
    ['Lada', 'Niva', '2121 (Niva)'],
    ['Kia', "cee'd", 'Ceed'],
  ])('gives %s %s and %s one key', (make, model, variant) => {
    expect(getKey(make, variant)).toBe(getKey(make, model))
  })

  it.each([
    ['Toyota', 'Prius', 'Prius C'],
    ['Toyota', 'Prius', 'Prius V'],
    ['Toyota', 'Prius', 'Prius+'],
    ['Toyota', 'Prius C', 'Aqua'],
    ['Toyota', 'Land Cruiser', 'Land Cruiser Prado'],
    ['Mercedes-Benz', 'C-Class', 'CL 500'],
    ['Mercedes-Benz', 'G-Class', 'GL 450'],
    ['BMW', '3 Series', 'M3'],
    ['BMW', '3 Series', 'X3'],
    ['Mazda', 'Mazda3', 'CX-3'],
    ['Mazda', 'Mazda3', '323'],
    ['Mitsubishi', 'Outlander', 'Outlander Sport'],
    ['Land Rover', 'Range Rover', 'Range Rover Sport'],
    ['Tesla', 'Model S', 'Model X'],
  ])('keeps %s %s and %s apart', (make, model, otherModel) => {
    expect(getKey(make, otherModel)).not.toBe(getKey(make, model))
  })

  it('ignores case and surrounding space in any name', () => {
    fc.assert(
      fc.property(fc.constantFrom('BMW', 'Mercedes', 'Toyota', 'Geely'), fc.string(), (make, model) => {
        expect(getKey(make, ` ${model.toUpperCase()} `)).toBe(getKey(make, model))
      }),
    )
  })

  it('returns only letters and digits for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (model) => {
        expect(getKey('BMW', model)).toMatch(/^[\p{L}\d]*$/u)
      }),
    )
  })
})
