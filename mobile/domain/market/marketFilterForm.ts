import { z } from 'zod'
import { parseWholeNumber } from '../numbers/parseNumber'
import { parseEngineCc } from '../vehicle/engineSize'
import { FUELS, STEERING_SIDES } from '../vehicle/vehicle'
import type { MarketFilters } from './marketFilters'

const MAX_PRICE_GEL = 10_000_000

const priceSchema = z
  .string()
  .refine((text) => text.trim() === '' || (parseWholeNumber(text) ?? Infinity) <= MAX_PRICE_GEL)
  .transform(parseWholeNumber)

const engineSchema = z
  .string()
  .refine((text) => text.trim() === '' || parseEngineCc(text) !== null)
  .transform(parseEngineCc)

/** Returns the bounds in ascending order, since a reversed range has only one sensible reading. */
const orderBounds = (from: number | null, to: number | null): (number | undefined)[] =>
  from !== null && to !== null && from > to ? [to, from] : [from ?? undefined, to ?? undefined]

export const marketFilterFormSchema = z
  .object({
    make: z.string(),
    model: z.string(),
    yearFrom: z.number().nullable(),
    yearTo: z.number().nullable(),
    priceFrom: priceSchema,
    priceTo: priceSchema,
    ccFrom: engineSchema,
    ccTo: engineSchema,
    fuel: z.enum(FUELS).nullable(),
    customsCleared: z.boolean().nullable(),
    steeringSide: z.enum(STEERING_SIDES).nullable(),
  })
  .transform((values): MarketFilters => {
    const [yearFrom, yearTo] = orderBounds(values.yearFrom, values.yearTo)
    const [priceFrom, priceTo] = orderBounds(values.priceFrom, values.priceTo)
    const [ccFrom, ccTo] = orderBounds(values.ccFrom, values.ccTo)
    return {
      make: values.make || undefined,
      model: values.model || undefined,
      yearFrom,
      yearTo,
      priceFrom,
      priceTo,
      ccFrom,
      ccTo,
      fuel: values.fuel ?? undefined,
      customsCleared: values.customsCleared ?? undefined,
      steeringSide: values.steeringSide ?? undefined,
    }
  })

export type MarketFilterFormValues = z.input<typeof marketFilterFormSchema>

export const toFilterFormValues = (filters: MarketFilters): MarketFilterFormValues => ({
  make: filters.make ?? '',
  model: filters.model ?? '',
  yearFrom: filters.yearFrom ?? null,
  yearTo: filters.yearTo ?? null,
  priceFrom: filters.priceFrom?.toString() ?? '',
  priceTo: filters.priceTo?.toString() ?? '',
  ccFrom: filters.ccFrom?.toString() ?? '',
  ccTo: filters.ccTo?.toString() ?? '',
  fuel: filters.fuel ?? null,
  customsCleared: filters.customsCleared ?? null,
  steeringSide: filters.steeringSide ?? null,
})
