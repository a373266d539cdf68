import { listModelYearCandidates, matchUsSchemas } from '@/domain/vehicle/identifier/matchUsSchemas'
import { serializeRules } from '@/domain/vehicle/identifier/schemaRules'

const createTables = (schemas, wmi = 'JTD') => ({
  manufacturers: { [wmi]: { schemas: schemas.map((_, index) => [2010, 2012, index]) } },
  schemas,
})

const matchRules = (schemas) => serializeRules(matchUsSchemas('JTDKN3DU6A0123456', createTables(schemas), 2027).rules)

describe('listModelYearCandidates', () => {
  it.each([
    ['a letter in position 7', 'JTDKN3DU6A0123456', [2010]],
    ['a digit in position 7', 'JTDKN30U6A0123456', [1980, 2010]],
    ['a later cycle that has not begun', 'JTDKN3DU650123456', [2005]],
    ['no year code', 'JTDKN3DU600123456', []],
  ])('handles %s', (_, vin, expected) => {
    expect(listModelYearCandidates(vin, 2027)).toEqual(expected)
  })
})

describe('matchUsSchemas', () => {
  it('prefers the schema that explains more positions', () => {
    expect(matchRules(['****U m0', 'K m1;*N3 c1800'])).toBe('K m1;*N3 c1800')
  })

  it('takes only missing fields from a schema without models', () => {
    expect(matchRules(['K m0 c1800', '****U c2000 f0'])).toBe('K m0 c1800;****U f0')
  })

  it("ignores the engines of another model's schema", () => {
    expect(matchRules(['K m0', 'Z m1;*N c2000'])).toBe('K m0')
  })

  it('returns null outside the years of the schema', () => {
    expect(matchUsSchemas('JTDKN3DU6D0123456', createTables(['K m0']), 2027)).toBeNull()
  })

  it('tries the later 30-year cycle when the earlier one has no schema', () => {
    expect(matchUsSchemas('JTDKN30U6A0123456', createTables(['K m0']), 2027).year).toBe(2010)
  })

  it('does not read a car that is newer than the table as one from 30 years earlier', () => {
    const tables = { manufacturers: { JTD: { schemas: [[1996, 1998, 0]] } }, schemas: ['K m0'] }

    expect(matchUsSchemas('JTDKN3DU6V0123456', tables, 2027)).toBeNull()
  })

  it('identifies a low-volume manufacturer by positions 12 to 14', () => {
    expect(matchUsSchemas('SA9KN3DU6A0123456', createTables(['K m0'], 'SA9123'), 2027).year).toBe(2010)
  })
})
