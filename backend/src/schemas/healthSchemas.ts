import type { RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { describeJsonResponse, errorResponses } from '@/schemas/errorSchemas'

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' })

export type Health = z.infer<typeof healthSchema>

export const healthPaths: RouteConfig[] = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Reports whether this instance can reach the database',
    security: [],
    responses: {
      200: describeJsonResponse('The instance is ready.', healthSchema),
      429: errorResponses[429],
      503: errorResponses[503],
    },
  },
]
