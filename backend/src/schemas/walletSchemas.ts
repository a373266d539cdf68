import type { RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { MAX_PRICE_GEL } from '@/domain/vehicle'
import { describeJsonResponse, errorResponses } from '@/schemas/errorSchemas'
import { fuelSchema, toQueryInteger, yearSchema } from '@/schemas/fieldSchemas'

const amountSchema = toQueryInteger(z.int().min(1).max(MAX_PRICE_GEL))

export const localWalletQuerySchema = z.object({ budgetGel: amountSchema })

export const auctionWalletQuerySchema = z.object({
  budgetGel: amountSchema,
  maxBidUsd: amountSchema,
  yearFrom: toQueryInteger(yearSchema),
})

const localModelSchema = z
  .object({
    make: z.string(),
    model: z.string(),
    years: z
      .array(z.object({ year: z.int(), medianGel: z.int(), listingCount: z.int() }))
      .min(1)
      .describe('Newest first.'),
  })
  .meta({ id: 'LocalModel' })

const auctionVariantSchema = z.object({
  year: z.int(),
  engineCc: z.int(),
  fuel: fuelSchema,
  typicalBidUsd: z.int().nullable().describe('The median of recent sales. Null when there are too few.'),
  saleCount: z.int().describe('The sales behind typicalBidUsd, or 0.'),
  localMedianGel: z.int().nullable(),
})

const auctionModelSchema = z
  .object({ make: z.string(), model: z.string(), variants: z.array(auctionVariantSchema).describe('Newest first.') })
  .meta({ id: 'AuctionModel' })

const localModelsSchema = z.array(localModelSchema).meta({ id: 'LocalModels' })
const auctionModelsSchema = z.array(auctionModelSchema).meta({ id: 'AuctionModels' })

export type AuctionWalletQuery = z.infer<typeof auctionWalletQuerySchema>
export type LocalModel = z.infer<typeof localModelSchema>
export type AuctionModel = z.infer<typeof auctionModelSchema>

export const walletPaths: RouteConfig[] = [
  {
    method: 'get',
    path: '/wallet/local',
    operationId: 'getLocalModels',
    summary: 'Lists the models and years whose median price fits a budget',
    request: { query: localWalletQuerySchema },
    responses: {
      200: describeJsonResponse('Those with the most listings near the budget first.', localModelsSchema),
      ...errorResponses,
    },
  },
  {
    method: 'get',
    path: '/wallet/auction',
    operationId: 'getAuctionModels',
    summary: 'Lists candidates for import from a US auction',
    request: { query: auctionWalletQuerySchema },
    responses: {
      200: describeJsonResponse('The app computes landed costs and keeps those that fit.', auctionModelsSchema),
      ...errorResponses,
    },
  },
]
