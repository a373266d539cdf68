import { loadVinTables } from '@/adapters/vinTables/loadVinTables'
import { COMMON_MAKES } from '@/domain/vehicle/catalog/makes'
import { listMakes, listModels } from '@/domain/vehicle/catalog/modelCatalog'

const tables = loadVinTables()

const listModelNames = (make) => listModels(tables, make).map(({ model }) => model)

describe('listMakes', () => {
  const makes = listMakes(tables)

  it('starts with the makes that are most common in Georgia', () => {
    expect(makes.slice(0, 3)).toEqual(['Mercedes-Benz', 'Toyota', 'BMW'])
  })

  it('sorts the other makes alphabetically', () => {
    const otherMakes = makes.slice(COMMON_MAKES.length)

    expect(otherMakes).toEqual(otherMakes.toSorted(new Intl.Collator('en').compare))
  })

  it('omits coachbuilders', () => {
    expect(makes).not.toContain('Armbruster Stageway')
  })

  it('lists only makes that have models', () => {
    expect(makes.filter((make) => listModelNames(make).length === 0)).toEqual([])
  })
})

describe('listModels', () => {
  it('merges US, European and Japanese models', () => {
    expect(listModelNames('Toyota')).toEqual(expect.arrayContaining(['Tundra', 'Aygo', 'Aqua', 'Vellfire']))
  })

  it('lists a model of several sources once, with its body type', () => {
    expect(listModels(tables, 'Toyota').filter(({ model }) => model === 'RAV4')).toEqual([
      { model: 'RAV4', bodyType: 'suv' },
    ])
  })

  it('sorts numbers by value', () => {
    expect(listModelNames('Mazda').filter((model) => /^CX-[35]/.test(model))).toEqual([
      'CX-3',
      'CX-5',
      'CX-30',
      'CX-50',
    ])
  })

  it.each(['Motorhome Chassis', 'LT9000'])('omits the Ford %s', (model) => {
    expect(listModelNames('Ford')).not.toContain(model)
  })

  it('returns no models for an unknown make', () => {
    expect(listModels(tables, 'constructor')).toEqual([])
  })
})
