// A pack directory holds manifest.json, and the files of each build in a directory named by its buildId.
import { existsSync, fstatSync, openSync, readFileSync, readSync } from 'node:fs'
import { rename, writeFile } from 'node:fs/promises'
import path from 'node:path'
import type { ByteRangeReader } from '../../mobile/domain/mapPack/ByteRangeReader'
import { MANIFEST_FILE_NAME, type MapPackManifest, parseManifest } from '../../mobile/domain/mapPack/manifest'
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
