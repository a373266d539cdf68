import type { ErrorRequestHandler, RequestHandler } from 'express'

import { type ApiError, ERROR_STATUSES } from '@/schemas/errorSchemas'
import { formatError, HttpError } from '@/utils/errors'
import type { Logger } from '@/utils/logger'

const toHttpError = (error: unknown): HttpError => {
  if (error instanceof HttpError) {
    return error
  }
  // Express and its body parser mark the client's faults with a 4xx status.
  const status = typeof error === 'object' && error !== null && 'status' in error ? Number(error.status) : 500
  if (status === 413) {
    return new HttpError('payload_too_large', 'The request body exceeds the size limit')
  }
  if (status >= 400 && status < 500) {
    return new HttpError('invalid_request', 'The request URL or body is malformed')
  }
  return new HttpError('internal_error', 'The server failed to process the request')
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new HttpError('not_found', 'No route matches the method and path')
}

export const createErrorHandler =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const { code, message } = toHttpError(error)
    if (code === 'internal_error') {
      logger.log({ level: 'error', message: formatError(error), route: request.route?.path })
    }
    if (response.headersSent) {
      response.destroy()
      return
    }
    response.status(ERROR_STATUSES[code]).json({ error: { code, message } } satisfies ApiError)
  }
