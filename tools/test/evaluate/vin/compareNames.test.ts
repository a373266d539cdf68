import { isSameMake, isSameModelFamily } from '../../../evaluate/vin/compareNames'

describe('isSameMake', () => {
  it.each([
    ['MERCEDES BENZ', 'Mercedes-Benz', true],
    ['Škoda', 'Skoda', true],
    ['VAZ', 'Lada', true],
    ['Lexus', 'Toyota', false],
  ])('compares %s with %s as %s', (left, right, expected) => {
    expect(isSameMake(left, right)).toBe(expected)
  })
})

describe('isSameModelFamily', () => {
  it.each([
    ['Mercedes-Benz', 'E 350', 'E-Class'],
    ['Mercedes-Benz', 'ML350', 'M-Class'],
    ['Mercedes-Benz', 'GLC-Class', 'GLC'],
    ['BMW', '320D', '3 Series'],
    ['Lexus', 'RX450H', 'RX'],
    ['Mazda', '6', 'Mazda6'],
    ['Toyota', 'RAV 4', 'RAV4'],
    ['Toyota', 'Noah/Voxy', 'Voxy'],
    ['Volkswagen', 'GOLF GTI', 'Golf'],
    ['Chevrolet', 'C/K Pickup', 'C/K Pickup'],
  ])('equates %s %s with %s', (make, expectedModel, actualModel) => {
    expect(isSameModelFamily(make, expectedModel, actualModel)).toBe(true)
  })

  it.each([
    ['Mercedes-Benz', 'CLS 350', 'C-Class'],
    ['BMW', '520i', '3 Series'],
    ['Mazda', 'CX-30', 'CX-3'],
    ['Toyota', 'Prius C', 'Prius'],
    ['Mitsubishi', 'Pajero', 'Pajero iO'],
  ])('separates %s %s from %s', (make, expectedModel, actualModel) => {
    expect(isSameModelFamily(make, expectedModel, actualModel)).toBe(false)
  })
})
