import { z } from 'zod'

import { FUELS, MAX_ENGINE_CC, MAX_NAME_LENGTH, MAX_YEAR, MIN_YEAR, STEERING_SIDES } from '@/domain/vehicle'

export const fuelSchema = z.enum(FUELS).meta({ id: 'Fuel' })
export const steeringSideSchema = z.enum(STEERING_SIDES).meta({ id: 'SteeringSide' })
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH)
export const yearSchema = z.int().min(MIN_YEAR).max(MAX_YEAR)
export const engineCcSchema = z.int().min(0).max(MAX_ENGINE_CC)
export const timestampSchema = z.iso.datetime()

/** Reads an integer from a query string. Unlike `z.coerce`, it rejects an empty value instead of reading 0. */
export const toQueryInteger = (schema: z.ZodType<number>): z.ZodType<number> =>
  z.preprocess((value) => (typeof value === 'string' && /^-?\d+$/.test(value) ? Number(value) : value), schema)
