import { classifyDamage, listDamagedAreas } from '@/domain/auction/damage'

describe('classifyDamage', () => {
  it.each([
    ['FRONT END', 'front'],
    ['Front & Rear', 'frontAndRear'],
    ['Rear & Front', 'frontAndRear'],
    ['Left Rear', 'leftRear'],
    ['SIDE', 'side'],
    ['Left & Right Side', 'side'],
    ['Right & Left Side', 'side'],
    ['ENGINE MISFIRE', 'mechanical'],
    ['BURN - ENGINE', 'fire'],
    ['MINOR DENT/SCRATCHES', 'dents'],
    ['ACCIDENT', undefined],
  ])('reads "%s" as %s', (description, expectedKind) => {
    expect(classifyDamage(description)?.kind).toBe(expectedKind)
  })
})

describe('listDamagedAreas', () => {
  it('lists the areas of every sale that describes its damage', () => {
    const records = ['LEFT FRONT', null, 'TOP/ROOF'].map((primaryDamage) => ({ primaryDamage }))

    expect(listDamagedAreas(records, 'primaryDamage')).toEqual(['front', 'left', 'roof'])
  })
})
