import type { RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { VIN_PATTERN } from '@/domain/vehicle'
import { describeJsonResponse, errorResponses } from '@/schemas/errorSchemas'

export const auctionParametersSchema = z.object({
  vin: z.string().toUpperCase().regex(VIN_PATTERN, 'expected 17 letters or digits, without I, O or Q'),
})

const auctionRecordSchema = z
  .object({
    saleDate: z.iso.date(),
    auction: z.string(),
    primaryDamage: z.string().nullable().describe("In the auction's own words, such as FRONT END."),
    secondaryDamage: z.string().nullable(),
    odometerMiles: z.int().nullable(),
    title: z.string().nullable(),
    priceUsd: z.int().nullable(),
  })
  .meta({ id: 'AuctionRecord' })

const auctionRecordsSchema = z.array(auctionRecordSchema).meta({ id: 'AuctionRecords' })

export type AuctionRecord = z.infer<typeof auctionRecordSchema>

export const auctionPaths: RouteConfig[] = [
  {
    method: 'get',
    path: '/auction/{vin}',
    operationId: 'getAuctionRecords',
    summary: 'Lists the known auction sales of a vehicle',
    request: { params: auctionParametersSchema },
    responses: {
      200: describeJsonResponse(
        'Newest first. Incomplete: an empty list does not mean no damage.',
        auctionRecordsSchema,
      ),
      ...errorResponses,
    },
  },
]
