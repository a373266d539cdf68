import { hash } from 'node:crypto'

import type { RequestHandler, Response } from 'express'

import { HttpError } from '@/utils/errors'

const BEARER_UUID_PATTERN = /^Bearer ([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/i

/** Requires an InstallId as the bearer token. Only its hash is passed on. */
export const authenticateInstall: RequestHandler = (request, response, next) => {
  const installId = BEARER_UUID_PATTERN.exec(request.headers.authorization ?? '')?.[1]
  if (!installId) {
    response.set('WWW-Authenticate', 'Bearer')
    throw new HttpError('unauthorized', 'Authorization must be "Bearer <InstallId>", where InstallId is a UUID')
  }
  response.locals.installIdHash = hash('sha256', installId.toLowerCase())
  next()
}

/** Returns the caller's identity, a SHA-256 in hexadecimal. Available after `authenticateInstall`. */
export const getInstallIdHash = (response: Response): string => response.locals.installIdHash
