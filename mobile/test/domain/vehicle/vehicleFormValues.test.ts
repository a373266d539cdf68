import { applyDecodedVehicle, toFormValues } from '@/domain/vehicle/vehicleFormValues'
import { PRIUS } from '../../support/samples'

const PRIUS_VALUES = toFormValues(PRIUS)
const VOXY_VALUES = { ...PRIUS_VALUES, model: 'Voxy' }
const NOAH_OR_VOXY = { make: 'Toyota', modelCandidates: ['Noah', 'Voxy'] }

describe('applyDecodedVehicle', () => {
  it('replaces an entered field that the identifier states', () => {
    expect(applyDecodedVehicle(PRIUS_VALUES, { engineCc: 1496 }, {}).engine).toBe('1496')
  })

  it('keeps an entered field that the identifier leaves open', () => {
    expect(applyDecodedVehicle(PRIUS_VALUES, { make: 'Honda' }, {}).year).toBe(2014)
  })

  it('clears a field that came from the previous identifier', () => {
    expect(applyDecodedVehicle(PRIUS_VALUES, { make: 'Honda' }, { year: 2014 }).year).toBeNull()
  })

  it('keeps an entered model of the decoded make', () => {
    expect(applyDecodedVehicle(PRIUS_VALUES, { make: 'Toyota' }, {}).model).toBe('Prius')
  })

  it('clears an entered model of another make', () => {
    expect(applyDecodedVehicle(PRIUS_VALUES, { make: 'Honda' }, {}).model).toBe('')
  })

  it('clears a model that is not among the candidates', () => {
    expect(applyDecodedVehicle(PRIUS_VALUES, NOAH_OR_VOXY, {}).model).toBe('')
  })

  it('keeps the chosen candidate when a corrected identifier has the same candidates', () => {
    expect(applyDecodedVehicle(VOXY_VALUES, NOAH_OR_VOXY, NOAH_OR_VOXY).model).toBe('Voxy')
  })

  it('clears a candidate of the previous identifier', () => {
    expect(applyDecodedVehicle(VOXY_VALUES, { make: 'Toyota' }, NOAH_OR_VOXY).model).toBe('')
  })
})
