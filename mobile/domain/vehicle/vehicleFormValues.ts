import { listPossibleModels, type DecodedVehicle } from './decodedVehicle'
import { getIdentifier, type MileageUnit, type VehicleDetails } from './vehicle'
import type { VehicleFormValues } from './vehicleFormSchema'

const toDecodedValues = (
  decoded: DecodedVehicle,
): Omit<VehicleFormValues, 'identifier' | 'mileage' | 'mileageUnit'> => ({
  make: decoded.make ?? '',
  model: decoded.model ?? '',
  year: decoded.year ?? null,
  engine: decoded.engineCc ? String(decoded.engineCc) : '',
  fuel: decoded.fuel ?? null,
  steeringSide: decoded.steeringSide ?? 'left',
  bodyType: decoded.bodyType ?? 'sedan',
})

export const createEmptyFormValues = (mileageUnit: MileageUnit): VehicleFormValues => ({
  ...toDecodedValues({}),
  identifier: '',
  mileage: '',
  mileageUnit,
})

export const toFormValues = (vehicle: VehicleDetails): VehicleFormValues => ({
  ...toDecodedValues(vehicle),
  identifier: getIdentifier(vehicle) ?? '',
  mileage: vehicle.mileage === null ? '' : String(vehicle.mileage),
  mileageUnit: vehicle.mileageUnit,
})

const canKeepModel = (values: VehicleFormValues, decoded: DecodedVehicle, previousDecoded: DecodedVehicle): boolean => {
  if (decoded.make !== undefined && decoded.make !== values.make) {
    return false
  }
  return decoded.modelCandidates
    ? decoded.modelCandidates.includes(values.model)
    : !listPossibleModels(previousDecoded).includes(values.model)
}

const keepIfEdited = <Value>(value: Value, previousValue: Value, emptyValue: Value): Value =>
  value === previousValue ? emptyValue : value

/**
 * Fills the form from `decoded`. A field that `decoded` leaves open keeps what the user entered, but is cleared if it
 * still holds the value from `previousDecoded`, which described another car.
 */
export const applyDecodedVehicle = (
  values: VehicleFormValues,
  decoded: DecodedVehicle,
  previousDecoded: DecodedVehicle,
): VehicleFormValues => {
  const previous = toDecodedValues(previousDecoded)
  const empty = toDecodedValues({})
  return {
    ...values,
    make: decoded.make ?? keepIfEdited(values.make, previous.make, empty.make),
    model: decoded.model ?? (canKeepModel(values, decoded, previousDecoded) ? values.model : empty.model),
    year: decoded.year ?? keepIfEdited(values.year, previous.year, empty.year),
    engine: decoded.engineCc ? String(decoded.engineCc) : keepIfEdited(values.engine, previous.engine, empty.engine),
    fuel: decoded.fuel ?? keepIfEdited(values.fuel, previous.fuel, empty.fuel),
    steeringSide: decoded.steeringSide ?? keepIfEdited(values.steeringSide, previous.steeringSide, empty.steeringSide),
    bodyType: decoded.bodyType ?? keepIfEdited(values.bodyType, previous.bodyType, empty.bodyType),
  }
}
