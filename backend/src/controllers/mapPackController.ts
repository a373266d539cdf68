import path from 'node:path'

import type { Response } from 'express'

import type { Controller } from '@/controllers/controller'
import { packChunkParametersSchema, packFileParametersSchema } from '@/schemas/mapPackSchemas'
import { getErrorCode, HttpError } from '@/utils/errors'
import { parseRequest } from '@/utils/parseRequest'

const NOT_FOUND_MESSAGE = 'No such map pack file is published'

/** Express answers range requests and conditional requests. */
const sendPackFile = async (
  response: Response,
  packDirectory: string | undefined,
  relativePath: string,
  contentHeaders: Record<string, string> = {},
): Promise<void> => {
  if (!packDirectory) {
    throw new HttpError('not_found', NOT_FOUND_MESSAGE)
  }
  // `no-transform` keeps the compression middleware and proxies from changing the bytes that a range refers to.
  const headers = { 'Cache-Control': 'public, no-cache, no-transform', ...contentHeaders }
  const error = await new Promise<(Error & { status?: number }) | undefined>((resolve) =>
    response.sendFile(relativePath, { root: path.resolve(packDirectory), headers }, resolve),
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

/** Sends the gzip copy that the map builder wrote, which the phone's HTTP client inflates in native code. */
export const getPackChunk: Controller<unknown> =
  ({ config }) =>
  (request, response) => {
    const { buildId, fileName, chunkIndex } = parseRequest(packChunkParametersSchema, request.params)
    const contentHeaders = { 'Content-Type': 'application/octet-stream', 'Content-Encoding': 'gzip' }
    return sendPackFile(response, config.MAP_PACK_DIR, `${buildId}/${fileName}.${chunkIndex}.gz`, contentHeaders)
  }
