import type { RequestHandler } from 'express'

import type { Logger } from '@/utils/logger'

/** Logs the route template, never the URL, which can hold a VIN or a token. `route` is null if none was reached. */
export const createRequestLog =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const startMs = performance.now()
    response.on('finish', () => {
      logger.log({
        level: 'http',
        message: 'Request',
        method: request.method,
        route: request.route?.path ?? null,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      })
    })
    next()
  }
