import type { RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { describeJsonResponse, errorResponses } from '@/schemas/errorSchemas'

const indexPointSchema = z
  .object({
    month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
    value: z.number().positive().describe('December 2010 = 100.'),
  })
  .meta({ id: 'IndexPoint' })

const priceIndexSchema = z.array(indexPointSchema).min(1).meta({ id: 'PriceIndex' })

export type IndexPoint = z.infer<typeof indexPointSchema>

export const priceIndexPaths: RouteConfig[] = [
  {
    method: 'get',
    path: '/index',
    operationId: 'getPriceIndex',
    summary: "Returns Geostat's used-car price index",
    responses: {
      200: describeJsonResponse('Every month from January 2011, oldest first.', priceIndexSchema),
      ...errorResponses,
    },
  },
]
