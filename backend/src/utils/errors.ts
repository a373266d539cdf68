import type { z } from 'zod'

import type { ErrorCode } from '@/schemas/errorSchemas'

const MAX_REPORTED_ISSUE_COUNT = 5

/** A failure that the error middleware sends to the client, message included. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options)
  }
}

/** A failure that the operator can fix from its message alone, so it is reported without a stack trace. */
export class OperatorError extends Error {}

export const formatIssues = (error: z.ZodError): string =>
  error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ')

/** Returns a Node.js system error code or a PostgreSQL SQLSTATE. */
export const getErrorCode = (error: unknown): string | undefined =>
  typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : undefined

/** Omits the error's other properties, in which `pg` puts row values. */
export const formatError = (error: unknown): string => {
  if (!(error instanceof Error)) {
    return String(error)
  }
  if (error instanceof OperatorError || getErrorCode(error)?.startsWith('ERR_PARSE_ARGS')) {
    return error.message
  }
  const trace = error.stack ?? error.message
  return error.cause ? `${trace}\nCaused by: ${formatError(error.cause)}` : trace
}
