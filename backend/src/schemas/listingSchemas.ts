import type { RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { FUELS, STEERING_SIDES } from '@/domain/vehicle'
import { describeJsonResponse, errorResponses } from '@/schemas/errorSchemas'
import { fuelSchema, nameSchema, steeringSideSchema, timestampSchema, toQueryInteger } from '@/schemas/fieldSchemas'

const DEFAULT_PAGE_SIZE = 30
const MAX_PAGE_SIZE = 100

const rangeBoundSchema = toQueryInteger(z.int32().min(0)).optional().describe('Inclusive.')

export const listingSortSchema = z
  .enum(['newest', 'priceAsc', 'priceDesc', 'yearDesc', 'mileageAsc'])
  .meta({ id: 'ListingSort' })

export const listingFiltersSchema = z.object({
  make: nameSchema.optional(),
  model: nameSchema.optional(),
  yearFrom: rangeBoundSchema,
  yearTo: rangeBoundSchema,
  priceFrom: rangeBoundSchema,
  priceTo: rangeBoundSchema,
  ccFrom: rangeBoundSchema,
  ccTo: rangeBoundSchema,
  fuel: fuelSchema.optional(),
  customsCleared: z
    .stringbool({ truthy: ['true'], falsy: ['false'] })
    .optional()
    .meta({ type: 'boolean', description: 'true: not marked as awaiting customs. false: marked as awaiting customs.' }),
  steeringSide: steeringSideSchema.optional(),
})

export const listingQuerySchema = listingFiltersSchema.extend({
  sort: listingSortSchema.default('newest'),
  cursor: z.string().max(200).optional().describe('nextCursor of the previous page with the same sort.'),
  limit: toQueryInteger(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
})

const listingSchema = z
  .object({
    id: z.string(),
    make: z.string(),
    model: z.string(),
    year: z.int(),
    engineCc: z.int().describe('0 for an electric car or an unknown engine size.'),
    priceGel: z.number(),
    mileageKm: z.int().nullable(),
    postedAt: timestampSchema.describe('The time of the first import when the source gives none.'),
    url: z.string().nullable().describe('An http or https address.'),
    fuel: z.enum(FUELS).nullable(),
    customsCleared: z.boolean().nullable(),
    steeringSide: z.enum(STEERING_SIDES).nullable(),
  })
  .meta({ id: 'Listing' })

const listingPageSchema = z
  .object({ listings: z.array(listingSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ListingPage' })

const listingSummarySchema = z
  .object({
    listingCount: z.int().min(0),
    medianGel: z.number().nullable().describe('Null when fewer than 3 listings match.'),
    histogram: z
      .object({ fromGel: z.number(), toGel: z.number(), counts: z.array(z.int().min(0)) })
      .nullable()
      .describe('11 bins of equal width. The end bins include the outliers. Null when fewer than 3 listings match.'),
  })
  .meta({ id: 'ListingSummary' })

export type ListingSort = z.infer<typeof listingSortSchema>
export type ListingFilters = z.infer<typeof listingFiltersSchema>
export type ListingQuery = z.infer<typeof listingQuerySchema>
export type Listing = z.infer<typeof listingSchema>
export type ListingPage = z.infer<typeof listingPageSchema>
export type ListingSummary = z.infer<typeof listingSummarySchema>

export const listingPaths: RouteConfig[] = [
  {
    method: 'get',
    path: '/listings',
    operationId: 'getListings',
    summary: 'Searches current listings',
    request: { query: listingQuerySchema },
    responses: { 200: describeJsonResponse('One page of listings.', listingPageSchema), ...errorResponses },
  },
  {
    method: 'get',
    path: '/listings/summary',
    operationId: 'getListingSummary',
    summary: 'Summarises the prices of the listings that match a search',
    request: { query: listingFiltersSchema },
    responses: { 200: describeJsonResponse('Count, median and histogram.', listingSummarySchema), ...errorResponses },
  },
]
