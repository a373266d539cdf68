import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express'

import { type ApiError, ERROR_STATUSES } from '@/schemas/errorSchemas'
import { formatError, HttpError } from '@/utils/errors'
import { isDatabaseUnavailable } from '@/utils/isDatabaseUnavailable'
import type { Logger } from '@/utils/logger'

/** Writes the body of an error response, whose status is already set. */
export type ErrorSender = (error: HttpError, request: Request, response: Response) => void

export const sendErrorJson: ErrorSender = ({ code, message }, _request, response) => {
  response.json({ error: { code, message } } satisfies ApiError)
}

const toHttpError = (error: unknown): HttpError => {
  if (error instanceof HttpError) {
    return error
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError('service_unavailable', 'The database is unavailable; retry later')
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
  (logger: Logger, sendError: ErrorSender): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const httpError = toHttpError(error)
    const status = ERROR_STATUSES[httpError.code]
    if (status >= 500) {
      logger.log({ level: 'error', message: formatError(error), route: request.route?.path })
    }
    if (response.headersSent) {
      response.destroy()
      return
    }
    sendError(httpError, request, response.status(status))
  }
