import { getDisplayNames } from '../../vinTables/displayNames'

describe('getDisplayNames', () => {
  it.each([
    ['MINI', 'Hardtop', 'Mini', 'Cooper'],
    ['Toyota', 'Scion tC', 'Scion', 'tC'],
    ['Toyota', 'Prius Prime (PHEV)', 'Toyota', 'Prius Prime'],
    ['Toyota', 'RAV4', 'Toyota', 'RAV4'],
    ['Mercedes-Benz', 'GLC-Class', 'Mercedes-Benz', 'GLC'],
    ['Mercedes-Benz', 'E-Class', 'Mercedes-Benz', 'E-Class'],
    ['Daewoo', 'LANOS', 'Daewoo', 'Lanos'],
  ])('converts %s %s to %s %s', (vpicMake, vpicModel, make, model) => {
    expect(getDisplayNames(vpicMake, vpicModel)).toEqual({ make, model })
  })
})
