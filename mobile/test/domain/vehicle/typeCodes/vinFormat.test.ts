import { createEngineTable, createFieldTable, createModelTable } from '@/domain/vehicle/typeCodes/codeTable'
import { decodeVinFormat } from '@/domain/vehicle/typeCodes/vinFormat'

const decodeWithTables = (vin, ...tables) =>
  decodeVinFormat({ make: 'Make', pattern: /^AAA/, yearPosition: 10, tables }, vin, 2027)

describe('decodeVinFormat', () => {
  it('applies the first matching row of a table', () => {
    const models = createModelTable(4, [
      ['X B[1-3].7', 'First', null],
      ['B', 'Second', null],
    ])

    expect(decodeWithTables('AAAB2Z70000123456', models).model).toBe('First')
  })

  it('does not match a code at another position', () => {
    const models = createModelTable(4, [['X B', 'Model', null]])

    expect(decodeWithTables('AAA0B000000123456', models)).toStrictEqual({ make: 'Make' })
  })

  it('has no key for a null body type', () => {
    const models = createModelTable(4, [['B', 'Model', null]])

    expect(decodeWithTables('AAAB0000000123456', models)).toStrictEqual({ make: 'Make', model: 'Model' })
  })

  it('combines the fields of several tables', () => {
    const models = createModelTable(4, [['B', 'Model', 'van']])
    const engines = createEngineTable(5, [['1', 1995, 'diesel']])

    expect(decodeWithTables('AAAB1000000123456', models, engines)).toEqual({
      make: 'Make',
      model: 'Model',
      bodyType: 'van',
      engineCc: 1995,
      fuel: 'diesel',
    })
  })

  it('lets a later table override a field', () => {
    const models = createModelTable(4, [['B', 'Model', 'hatchback']])
    const bodies = createFieldTable(5, [['1', { bodyType: 'sedan' }]])

    expect(decodeWithTables('AAAB1000000123456', models, bodies).bodyType).toBe('sedan')
  })

  it.each([
    [1991, 1996],
    [2012, 2026],
  ])('resolves year code T for a model introduced in %i to %i', (firstYear, expectedYear) => {
    const models = createModelTable(4, [['B', 'Model', null, firstYear]])

    expect(decodeWithTables('AAAB00000T0123456', models).year).toBe(expectedYear)
  })

  it('skips a row whose years exclude the year code', () => {
    const models = createModelTable(4, [
      ['B', 'Old', null, 1990, 1999],
      ['B', 'New', null, 2000],
    ])

    expect(decodeWithTables('AAAB0000050123456', models).model).toBe('New')
  })

  it('returns no year when two candidates remain', () => {
    expect(decodeWithTables('AAAB00000T0123456').year).toBeUndefined()
  })

  it('rejects a candidate more than one year ahead of currentYear', () => {
    expect(decodeWithTables('AAAB00000X0123456').year).toBe(1999)
  })
})
