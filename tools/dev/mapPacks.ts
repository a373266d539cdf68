import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'
import { MANIFEST_FILE_NAME } from '../../mobile/domain/mapPack/manifest'
import { getPackDirectory } from '../mapPack/packDirectory'
import { ROOT_DIRECTORY } from '../utils/paths'

export const SAMPLE_PACK_DIRECTORY = path.join(ROOT_DIRECTORY, 'map-packs-sample')

/** Runs in its own process, so that a failure is printed and leaves the rest of the app usable. */
export const buildSamplePacks = (): void => {
  spawnSync(process.execPath, ['--import', 'tsx', path.join(__dirname, 'sampleMap/index.ts')], { stdio: 'inherit' })
}

/** Returns the directory to serve: the real packs when they have been built, and otherwise the sample map's. */
export const prepareMapPacks = (): string => {
  const packDirectory = getPackDirectory()
  if (existsSync(path.join(packDirectory, MANIFEST_FILE_NAME))) {
    return packDirectory
  }
  buildSamplePacks()
  return SAMPLE_PACK_DIRECTORY
}
