import type { ResponseConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUSES

export const apiErrorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
      message: z.string().describe('Technical English for developers. Not for display.'),
    }),
  })
  .meta({ id: 'ApiError' })

export type ApiError = z.infer<typeof apiErrorSchema>

export const describeJsonResponse = (description: string, schema: z.ZodType): ResponseConfig => ({
  description,
  content: { 'application/json': { schema } },
})

/** The failures that every route behind the bearer token can answer with. */
export const errorResponses = {
  400: describeJsonResponse('A parameter or the body is invalid.', apiErrorSchema),
  401: describeJsonResponse('The bearer token is missing or is not a UUID.', apiErrorSchema),
  429: describeJsonResponse('A rate limit is exceeded. See the Retry-After header.', apiErrorSchema),
  500: describeJsonResponse('The server failed.', apiErrorSchema),
  503: describeJsonResponse('The database is unavailable.', apiErrorSchema),
}
