import { createVehicleFormSchema } from '@/domain/vehicle/vehicleFormSchema'
import { createEmptyFormValues, toFormValues } from '@/domain/vehicle/vehicleFormValues'
import { PRIUS } from '../../support/samples'

const parseForm = (changes, otherVehicles = []) =>
  createVehicleFormSchema(otherVehicles).safeParse({ ...toFormValues(PRIUS), ...changes })
const listInvalidFields = (result) => result.error.issues.map(({ path }) => path[0]).sort()

describe('createVehicleFormSchema', () => {
  it('returns an unedited vehicle unchanged', () => {
    expect(parseForm({}).data).toEqual(PRIUS)
  })

  it('reports every missing field at once', () => {
    expect(listInvalidFields(parseForm(createEmptyFormValues('km')))).toEqual([
      'engine',
      'fuel',
      'make',
      'model',
      'year',
    ])
  })

  it('stores a frame number in its canonical spelling', () => {
    expect(parseForm({ identifier: 'daa-nhw20 1234567' }).data).toMatchObject({ vin: null, frameNo: 'NHW20-1234567' })
  })

  it('needs no engine size for an electric vehicle', () => {
    expect(parseForm({ fuel: 'electric', engine: '' }).data.engineCc).toBe(0)
  })

  it('stores an empty mileage as unknown', () => {
    expect(parseForm({ mileage: ' ' }).data.mileage).toBeNull()
  })

  it('rejects the VIN of another vehicle in the garage', () => {
    expect(listInvalidFields(parseForm({}, [PRIUS]))).toEqual(['identifier'])
  })
})
