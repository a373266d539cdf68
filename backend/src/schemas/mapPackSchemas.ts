import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { apiErrorSchema, describeJsonResponse, errorResponses } from '@/schemas/errorSchemas'

export const packFileParametersSchema = z.object({
  buildId: z.string().regex(/^\w[\w-]*$/),
  fileName: z.string().regex(/^\w[\w.@-]*$/),
})

export const packChunkParametersSchema = packFileParametersSchema.extend({ chunkIndex: z.string().regex(/^\d{1,6}$/) })

const manifestSchema = z.record(z.string(), z.unknown()).meta({
  id: 'MapPackManifest',
  description: 'Written by the map builder. Its formatVersion determines the other fields.',
})

const describeBinaryResponse = (description: string): ResponseConfig => ({
  description,
  content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } },
})

export const mapPackPaths: RouteConfig[] = [
  {
    method: 'get',
    path: '/map-packs/manifest.json',
    operationId: 'getMapPackManifest',
    summary: 'Describes the published map packs',
    security: [],
    responses: {
      200: describeJsonResponse('The manifest.', manifestSchema),
      404: describeJsonResponse('No map is published.', apiErrorSchema),
      429: errorResponses[429],
    },
  },
  {
    method: 'get',
    path: '/map-packs/{buildId}/{fileName}',
    operationId: 'getMapPackFile',
    summary: 'Returns a file that the manifest lists, or a byte range of it',
    security: [],
    request: {
      params: packFileParametersSchema,
      headers: z.object({ Range: z.string().optional().meta({ example: 'bytes=0-2097151' }) }),
    },
    responses: {
      200: describeBinaryResponse('The whole file.'),
      206: describeBinaryResponse('The requested range.'),
      400: errorResponses[400],
      404: describeJsonResponse('The build or the file is not published.', apiErrorSchema),
      416: { description: 'The range starts after the end of the file.' },
      429: errorResponses[429],
    },
  },
  {
    method: 'get',
    path: '/map-packs/{buildId}/{fileName}/chunks/{chunkIndex}',
    operationId: 'getMapPackChunk',
    summary: 'Returns one chunk of a file that has chunkGzipBytes in the manifest',
    security: [],
    request: { params: packChunkParametersSchema },
    responses: {
      200: describeBinaryResponse('The chunk, always with Content-Encoding: gzip.'),
      400: errorResponses[400],
      404: describeJsonResponse('The chunk is not published in compressed form.', apiErrorSchema),
      429: errorResponses[429],
    },
  },
]
