// A pack directory holds manifest.json, and the files of each build in a directory named by its buildId.
import { createHash } from 'node:crypto'
import { existsSync, fstatSync, openSync, readFileSync, readSync } from 'node:fs'
import { readFile, rename, writeFile } from 'node:fs/promises'
import path from 'node:path'
import type { ByteRangeReader } from '../../mobile/domain/mapPack/ByteRangeReader'
import {
  MANIFEST_FILE_NAME,
  MAP_PACK_CHUNK_BYTES,
  type MapPackManifest,
  type Pack,
  type PackFile,
  parseManifest,
} from '../../mobile/domain/mapPack/manifest'
import { resolveArgumentPath, ROOT_DIRECTORY } from '../utils/paths'

/** MAP_PACK_DIR, or else `map-packs/` in the repository's root. */
export const getPackDirectory = (): string =>
  process.env.MAP_PACK_DIR ? resolveArgumentPath(process.env.MAP_PACK_DIR) : path.join(ROOT_DIRECTORY, 'map-packs')

export const readManifest = (packDirectory: string): MapPackManifest => {
  const manifestPath = path.join(packDirectory, MANIFEST_FILE_NAME)
  if (!existsSync(manifestPath)) {
    throw new Error(`${manifestPath} does not exist; run npm run map:build or set MAP_PACK_DIR`)
  }
  return parseManifest(JSON.parse(readFileSync(manifestPath, 'utf8')))
}

/** Replaces the manifest atomically. */
export const writeManifest = async (packDirectory: string, manifest: MapPackManifest): Promise<void> => {
  const temporaryPath = path.join(packDirectory, manifest.buildId, MANIFEST_FILE_NAME)
  await writeFile(temporaryPath, `${JSON.stringify(parseManifest(manifest), null, 2)}\n`)
  await rename(temporaryPath, path.join(packDirectory, MANIFEST_FILE_NAME))
}

const describeFile = async (filePath: string): Promise<PackFile> => {
  const bytes = await readFile(filePath)
  const chunkSha256: string[] = []
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += MAP_PACK_CHUNK_BYTES) {
    const chunk = bytes.subarray(byteOffset, byteOffset + MAP_PACK_CHUNK_BYTES)
    chunkSha256.push(createHash('sha256').update(chunk).digest('hex'))
  }
  return { name: path.basename(filePath), sizeBytes: bytes.length, chunkSha256 }
}

/** The manifest's entry for a pack of `fileNames`. */
export const describePack = async (buildDirectory: string, fileNames: string[]): Promise<Pack> => {
  const files = await Promise.all(fileNames.map((fileName) => describeFile(path.join(buildDirectory, fileName))))
  return { sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0), files }
}

/** Opens a file of the current build. It stays open until the process ends. */
export const openPackFile = (packDirectory: string, fileName: string): ByteRangeReader => {
  const descriptor = openSync(path.join(packDirectory, readManifest(packDirectory).buildId, fileName), 'r')
  return {
    byteLength: fstatSync(descriptor).size,
    readBytes: (byteOffset, byteLength) => {
      const bytes = new Uint8Array(byteLength)
      const readByteLength = readSync(descriptor, bytes, 0, byteLength, byteOffset)
      return readByteLength === byteLength ? bytes : bytes.subarray(0, readByteLength)
    },
  }
}
