import type { z } from 'zod'

import { formatIssues, HttpError } from '@/utils/errors'

/** Validates a request's query, parameters or body. Throws a 400 that names each invalid field. */
export const parseRequest = <Output>(schema: z.ZodType<Output>, input: unknown): Output => {
  const result = schema.safeParse(input)
  if (!result.success) {
    throw new HttpError('invalid_request', formatIssues(result.error))
  }
  return result.data
}
