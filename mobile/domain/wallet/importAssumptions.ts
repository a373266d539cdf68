import { z } from 'zod'
import { parseDecimalNumber, parseWholeNumber } from '../numbers/parseNumber'

const usdRateSchema = z.number().min(1).max(10)
const costSchema = z.number().min(0).max(100_000)
const dayCountSchema = z.number().min(0).max(365)

export const importAssumptionsSchema = z.object({
  /** Lari per dollar. */
  usdRate: usdRateSchema,
  freightUsd: costSchema,
  portUsd: costSchema,
  brokerUsd: costSchema,
  repairUsd: costSchema,
  /** From the purchase to customs clearance. */
  transitDayCount: dayCountSchema,
})

export type ImportAssumptions = z.infer<typeof importAssumptionsSchema>

export const DEFAULT_ASSUMPTIONS: ImportAssumptions = {
  usdRate: 2.7065,
  freightUsd: 2100,
  portUsd: 350,
  brokerUsd: 0,
  repairUsd: 0,
  transitDayCount: 65,
}

export const DEFAULT_USD_RATE_DATE = '2025-11-11'
export const DEFAULT_FREIGHT_DATE = '2026-10-01'

export const FREIGHT_PRESETS = [
  { origin: 'eastCoast', freightUsd: 1950 },
  { origin: 'texas', freightUsd: 2200 },
  { origin: 'california', freightUsd: 2550 },
] as const

const optionalCostTextSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? 0 : parseWholeNumber(text)))
  .pipe(costSchema)

export const assumptionsFormSchema = z.object({
  usdRate: z.string().transform(parseDecimalNumber).pipe(usdRateSchema),
  freightUsd: optionalCostTextSchema,
  portUsd: optionalCostTextSchema,
  brokerUsd: optionalCostTextSchema,
  repairUsd: optionalCostTextSchema,
  transitDayCount: z.string().transform(parseWholeNumber).pipe(dayCountSchema),
})

export const toAssumptionsFormValues = (assumptions: ImportAssumptions): z.input<typeof assumptionsFormSchema> => ({
  usdRate: String(assumptions.usdRate),
  freightUsd: String(assumptions.freightUsd),
  portUsd: String(assumptions.portUsd),
  brokerUsd: String(assumptions.brokerUsd),
  repairUsd: String(assumptions.repairUsd),
  transitDayCount: String(assumptions.transitDayCount),
})
