import { searchVehicles } from '@/domain/vehicle/searchVehicles'
import { FORESTER, PRIUS } from '../../support/samples'

describe('searchVehicles', () => {
  it.each(['prius', '2014 TOYOTA', '800001'])('finds a vehicle by "%s"', (query) => {
    expect(searchVehicles([PRIUS, FORESTER], query)).toEqual([PRIUS])
  })

  it('ignores hyphens', () => {
    expect(searchVehicles([{ ...PRIUS, model: 'C-HR' }], 'chr')).toHaveLength(1)
  })
})
