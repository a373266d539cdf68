import { z } from 'zod'
import { parseWholeNumber } from '../numbers/parseNumber'
import { parseIdentifier } from '../vehicle/identifier/parseIdentifier'
import { MAX_MILEAGE } from '../vehicle/mileage'
import { MILEAGE_UNITS } from '../vehicle/vehicle'
import type { ListingClaims } from './scan'

const parseVin = (text: string): string | null => {
  const identifier = parseIdentifier(text)
  return identifier.kind === 'vin' ? identifier.vin : null
}

const textSchema = z.string().trim()

/** Either text may be empty. */
export const listingFormSchema = z.object({
  listingMileage: textSchema
    .refine((text) => text === '' || (parseWholeNumber(text) ?? Infinity) <= MAX_MILEAGE)
    .transform(parseWholeNumber),
  listingUnit: z.enum(MILEAGE_UNITS),
  listingVin: textSchema.refine((text) => text === '' || parseVin(text) !== null).transform(parseVin),
})

export const toListingFormValues = (claims: ListingClaims): z.input<typeof listingFormSchema> => ({
  listingMileage: claims.listingMileage?.toString() ?? '',
  listingUnit: claims.listingUnit,
  listingVin: claims.listingVin ?? '',
})
