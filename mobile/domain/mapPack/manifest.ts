import { z } from 'zod'
import { assertFormatVersion } from './compatibility'
import { MapPackError } from './MapPackError'

export const MANIFEST_FILE_NAME = 'manifest.json'
export const MAP_PACK_CHUNK_BYTES = 2 * 1024 * 1024

export const PACK_IDS = ['base', 'streetNames'] as const
export type PackId = (typeof PACK_IDS)[number]

const getChunkCount = (sizeBytes: number): number => Math.ceil(sizeBytes / MAP_PACK_CHUNK_BYTES)

const packFileSchema = z
  .object({
    name: z.string().regex(/^\w[\w.@-]*$/),
    sizeBytes: z.int().nonnegative(),
    /** The hexadecimal SHA-256 of each `MAP_PACK_CHUNK_BYTES`, so that a download is verified as it arrives. */
    chunkSha256: z.array(z.string().regex(/^[\da-f]{64}$/)),
    /** The size of each chunk's gzip copy. A file without such copies is downloaded by range. */
    chunkGzipBytes: z.array(z.int().nonnegative()).optional(),
  })
  .refine(({ sizeBytes, chunkSha256 }) => chunkSha256.length === getChunkCount(sizeBytes), {
    error: 'chunkSha256 must have one checksum for each chunk of sizeBytes',
  })

const packSchema = z.object({ sizeBytes: z.int().nonnegative(), files: z.array(packFileSchema) })

const versionSchema = z.object({ formatVersion: z.int() })

export const manifestSchema = versionSchema.extend({
  buildId: z.string().regex(/^\w[\w-]*$/),
  name: z.string().min(1),
  dataDate: z.iso.date(),
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  credits: z.array(z.string()),
  packs: z.object({ base: packSchema, streetNames: packSchema }),
})

export type PackFile = z.infer<typeof packFileSchema>
export type Pack = z.infer<typeof packSchema>
export type MapPackManifest = z.infer<typeof manifestSchema>

const parseWithSchema = <Value>(schema: z.ZodType<Value>, json: unknown): Value => {
  const result = schema.safeParse(json)
  if (!result.success) {
    throw new MapPackError('corrupt', `Invalid map pack manifest: ${z.prettifyError(result.error)}`)
  }
  return result.data
}

/** Throws `MapPackError`. The version is checked first, since another version may have other fields. */
export const parseManifest = (json: unknown): MapPackManifest => {
  assertFormatVersion(parseWithSchema(versionSchema, json).formatVersion)
  return parseWithSchema(manifestSchema, json)
}
