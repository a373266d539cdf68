import { createHash } from 'node:crypto'
import { existsSync, statSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import { sumSizeBytes } from '../../mobile/domain/mapPack/installation'
import { MAP_PACK_CHUNK_BYTES, type Pack, type PackFile } from '../../mobile/domain/mapPack/manifest'

const COMPRESSED_EXTENSIONS = ['.pmtiles', '.png']

const compressBytes = promisify(gzip)

/** The server finds a chunk's gzip copy by this name. */
const getGzipPath = (filePath: string, chunkIndex: number): string => `${filePath}.${chunkIndex}.gz`

const splitIntoChunks = (bytes: Buffer): Buffer[] => {
  const chunks: Buffer[] = []
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += MAP_PACK_CHUNK_BYTES) {
    chunks.push(bytes.subarray(byteOffset, byteOffset + MAP_PACK_CHUNK_BYTES))
  }
  return chunks
}

/** Writes a gzip copy of each chunk beside the file, unless its format is already compressed. */
export const writeGzipChunks = async (filePath: string): Promise<void> => {
  if (!COMPRESSED_EXTENSIONS.includes(path.extname(filePath))) {
    const chunks = splitIntoChunks(await readFile(filePath))
    await Promise.all(
      chunks.map(async (chunk, chunkIndex) => writeFile(getGzipPath(filePath, chunkIndex), await compressBytes(chunk))),
    )
  }
}

const describeFile = async (filePath: string): Promise<PackFile> => {
  const bytes = await readFile(filePath)
  const chunks = splitIntoChunks(bytes)
  const gzipPaths = chunks.map((_, chunkIndex) => getGzipPath(filePath, chunkIndex))
  return {
    name: path.basename(filePath),
    sizeBytes: bytes.length,
    chunkSha256: chunks.map((chunk) => createHash('sha256').update(chunk).digest('hex')),
    ...(gzipPaths.every(existsSync) && { chunkGzipBytes: gzipPaths.map((gzipPath) => statSync(gzipPath).size) }),
  }
}

/** The manifest's entry for a pack of `fileNames`. */
export const describePack = async (buildDirectory: string, fileNames: string[]): Promise<Pack> => {
  const files = await Promise.all(fileNames.map((fileName) => describeFile(path.join(buildDirectory, fileName))))
  return { sizeBytes: sumSizeBytes(files), files }
}
