import type { RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { apiErrorSchema, describeJsonResponse, errorResponses } from '@/schemas/errorSchemas'
import {
  engineCcSchema,
  fuelSchema,
  nameSchema,
  timestampSchema,
  toQueryInteger,
  yearSchema,
} from '@/schemas/fieldSchemas'

export const MAX_BATCH_SIZE = 100

const valuationVehicleSchema = z
  .object({
    make: nameSchema,
    model: nameSchema,
    year: yearSchema,
    cc: engineCcSchema.optional(),
    fuel: fuelSchema.optional(),
  })
  .meta({ id: 'ValuationVehicle' })

export const valuationQuerySchema = z.object({
  ...valuationVehicleSchema.shape,
  year: toQueryInteger(yearSchema),
  cc: toQueryInteger(engineCcSchema)
    .optional()
    .describe('Without it or at 0, any engine size matches. Ignored with fuel=electric.'),
})

export const valuationBatchRequestSchema = z
  .object({ vehicles: z.array(valuationVehicleSchema).max(MAX_BATCH_SIZE) })
  .meta({ id: 'ValuationBatchRequest' })

const valuationSchema = z
  .object({
    medianGel: z.number().nullable().describe('Null when fewer than 3 listings match.'),
    listingCount: z.int().min(0),
    computedAt: timestampSchema,
    lowerQuartileGel: z.number().nullable(),
    upperQuartileGel: z.number().nullable(),
    priceSampleGel: z.array(z.number()).describe('Ascending. Every price up to 24, then 24 evenly spaced ranks.'),
    dataUpdatedAt: timestampSchema.nullable().describe('The last successful import. Null before the first.'),
    isDataStale: z.boolean().describe('True when no import has succeeded in the last 3 days.'),
    filters: z
      .object({
        yearFrom: z.int(),
        yearTo: z.int(),
        ccFrom: z.int().nullable(),
        ccTo: z.int().nullable(),
        fuel: fuelSchema.optional(),
      })
      .describe('With make, model and customsCleared=true, these select the same listings from /listings.'),
  })
  .meta({ id: 'Valuation' })

const valuationBatchSchema = z.object({ valuations: z.array(valuationSchema) }).meta({ id: 'ValuationBatch' })

export type ValuationVehicle = z.infer<typeof valuationVehicleSchema>
export type Valuation = z.infer<typeof valuationSchema>
export type ValuationBatch = z.infer<typeof valuationBatchSchema>

export const valuationPaths: RouteConfig[] = [
  {
    method: 'get',
    path: '/valuation',
    operationId: 'getValuation',
    summary: 'Values one vehicle as the median of matching listings',
    description: 'With fuel, an electric vehicle matches only electric listings, and any other vehicle none of them.',
    request: { query: valuationQuerySchema },
    responses: { 200: describeJsonResponse('The valuation.', valuationSchema), ...errorResponses },
  },
  {
    method: 'post',
    path: '/valuation/batch',
    operationId: 'getValuationBatch',
    summary: `Values up to ${MAX_BATCH_SIZE} vehicles`,
    request: { body: { required: true, content: { 'application/json': { schema: valuationBatchRequestSchema } } } },
    responses: {
      200: describeJsonResponse('One valuation a vehicle, in request order.', valuationBatchSchema),
      413: describeJsonResponse('The body exceeds the size limit.', apiErrorSchema),
      ...errorResponses,
    },
  },
]
