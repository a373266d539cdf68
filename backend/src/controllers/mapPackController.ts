import path from 'node:path'

import type { Response } from 'express'

import type { Controller } from '@/controllers/controller'
import { packFileParametersSchema } from '@/schemas/mapPackSchemas'
import { getErrorCode, HttpError } from '@/utils/errors'
import { parseRequest } from '@/utils/parseRequest'

const NOT_FOUND_MESSAGE = 'No such map pack file is published'

/** Express answers range requests and conditional requests. */
const sendPackFile = async (
  response: Response,
  packDirectory: string | undefined,
  relativePath: string,
): Promise<void> => {
  if (!packDirectory) {
    throw new HttpError('not_found', NOT_FOUND_MESSAGE)
  }
  // `no-transform` keeps the compression middleware and proxies from changing the bytes that a range refers to.
  const options = { root: path.resolve(packDirectory), headers: { 'Cache-Control': 'public, no-cache, no-transform' } }
  const error = await new Promise<(Error & { status?: number }) | undefined>((resolve) =>
    response.sendFile(relativePath, options, resolve),
  )

  if (error?.status === 404 || getErrorCode(error) === 'EISDIR') {
    throw new HttpError('not_found', NOT_FOUND_MESSAGE)
  }
  if (error?.status === 412 || error?.status === 416) {
    response.status(error.status).end()
  } else if (error && getErrorCode(error) !== 'ECONNABORTED') {
    throw error
  }
}

export const getManifest: Controller<unknown> =
  ({ config }) =>
  (_request, response) =>
    sendPackFile(response, config.MAP_PACK_DIR, 'manifest.json')

export const getPackFile: Controller<unknown> =
  ({ config }) =>
  (request, response) => {
    const { buildId, fileName } = parseRequest(packFileParametersSchema, request.params)
    return sendPackFile(response, config.MAP_PACK_DIR, `${buildId}/${fileName}`)
  }
