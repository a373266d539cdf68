import type { RequestHandler } from 'express'
import { type Options, rateLimit } from 'express-rate-limit'

import type { Config } from '@/config/env.config'
import { getInstallIdHash } from '@/middlewares/authentication'
import { HttpError } from '@/utils/errors'

const sharedOptions: Partial<Options> = {
  windowMs: 60_000,
  standardHeaders: 'draft-7',
  legacyHeaders: false,
  handler: (_request, _response, next, { limit }) =>
    next(new HttpError('rate_limited', `The limit of ${limit} requests a minute is exceeded`)),
}

/** Bounds a client that invents InstallIds. A carrier puts many phones behind one address, so this limit is high. */
export const createIpRateLimit = (config: Config): RequestHandler =>
  rateLimit({ ...sharedOptions, limit: config.IP_REQUESTS_PER_MINUTE })

export const createInstallRateLimit = (config: Config): RequestHandler =>
  rateLimit({
    ...sharedOptions,
    limit: config.INSTALL_REQUESTS_PER_MINUTE,
    keyGenerator: (_request, response) => getInstallIdHash(response),
  })
