import { z } from 'zod'
import { parseWholeNumber } from '../numbers/parseNumber'
import { parseEngineCc } from './engineSize'
import { parseIdentifier } from './identifier/parseIdentifier'
import { MAX_MILEAGE } from './mileage'
import { BODY_TYPES, FUELS, getIdentifier, MILEAGE_UNITS, STEERING_SIDES, type VehicleDetails } from './vehicle'

const MAX_NAME_LENGTH = 60

const isBlank = (text: string): boolean => text.trim() === ''

const toIdentifierFields = (text: string): Pick<VehicleDetails, 'vin' | 'frameNo'> => {
  const identifier = parseIdentifier(text)
  return {
    vin: identifier.kind === 'vin' ? identifier.vin : null,
    frameNo: identifier.kind === 'frameNumber' ? identifier.frameNo : null,
  }
}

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
