import { z } from 'zod'
import { parseWholeNumber } from '../numbers/parseNumber'
import type { DecodedVehicle } from './decodedVehicle'
import { parseEngineCc } from './engineSize'
import { parseIdentifier } from './identifier/parseIdentifier'
import { MAX_MILEAGE } from './mileage'
import { BODY_TYPES, FUELS, MILEAGE_UNITS, STEERING_SIDES, type MileageUnit, type VehicleDetails } from './vehicle'

const MAX_NAME_LENGTH = 60

const isBlank = (text: string): boolean => text.trim() === ''

const toIdentifierFields = (text: string): Pick<VehicleDetails, 'vin' | 'frameNo'> => {
  const identifier = parseIdentifier(text)
  return {
    vin: identifier.kind === 'vin' ? identifier.vin : null,
    frameNo: identifier.kind === 'frameNumber' ? identifier.frameNo : null,
  }
}

export const getIdentifier = ({ vin, frameNo }: Pick<VehicleDetails, 'vin' | 'frameNo'>): string | null =>
  vin ?? frameNo

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH)

const fieldsSchema = z.object({
  identifier: z.string().refine((text) => isBlank(text) || parseIdentifier(text).kind !== 'invalid'),
  make: nameSchema,
  model: nameSchema,
  year: z.number().nullable().pipe(z.number()),
  engine: z.string(),
  fuel: z.enum(FUELS).nullable().pipe(z.enum(FUELS)),
  mileage: z.string().refine((text) => isBlank(text) || (parseWholeNumber(text) ?? Infinity) <= MAX_MILEAGE),
  mileageUnit: z.enum(MILEAGE_UNITS),
  steeringSide: z.enum(STEERING_SIDES),
  bodyType: z.enum(BODY_TYPES),
})

export type VehicleFormValues = z.input<typeof fieldsSchema>

/** `otherVehicles` are the rest of the garage, whose identifiers must not be repeated. */
export const createVehicleFormSchema = (
  otherVehicles: VehicleDetails[],
): z.ZodType<VehicleDetails, VehicleFormValues> => {
  const isNewIdentifier = (text: string): boolean => {
    const identifier = getIdentifier(toIdentifierFields(text))
    return identifier === null || !otherVehicles.map(getIdentifier).includes(identifier)
  }

  // `when` runs a check although another field is invalid, so that the form shows every error at once.
  return fieldsSchema
    .refine(({ identifier }) => isNewIdentifier(identifier), { path: ['identifier'], when: () => true })
    .refine(({ engine, fuel }) => fuel === 'electric' || parseEngineCc(engine) !== null, {
      path: ['engine'],
      when: () => true,
    })
    .transform(({ identifier, engine, mileage, ...fields }) => ({
      ...fields,
      ...toIdentifierFields(identifier),
      engineCc: fields.fuel === 'electric' ? 0 : (parseEngineCc(engine) ?? 0),
      mileage: parseWholeNumber(mileage),
    }))
}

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

/**
 * Fills the form from `decoded`. A field that `decoded` leaves open keeps what the user entered, but is cleared if it
 * still holds the value from `previousDecoded`, which described another car.
 */
export const applyDecodedVehicle = (
  values: VehicleFormValues,
  decoded: DecodedVehicle,
  previousDecoded: DecodedVehicle,
): VehicleFormValues => {
  const nextValues = toDecodedValues(decoded)
  const previousValues = toDecodedValues(previousDecoded)
  const chooseValue = <Name extends keyof typeof nextValues>(
    name: Name,
    decodedValue: unknown,
  ): (typeof nextValues)[Name] =>
    decodedValue !== undefined || values[name] === previousValues[name] ? nextValues[name] : values[name]

  return {
    ...values,
    make: chooseValue('make', decoded.make),
    model: chooseValue('model', decoded.model),
    year: chooseValue('year', decoded.year),
    engine: chooseValue('engine', decoded.engineCc),
    fuel: chooseValue('fuel', decoded.fuel),
    steeringSide: chooseValue('steeringSide', decoded.steeringSide),
    bodyType: chooseValue('bodyType', decoded.bodyType),
  }
}
