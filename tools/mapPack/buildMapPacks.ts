import { randomBytes } from 'node:crypto'
import { mkdir, readdir, rm } from 'node:fs/promises'
import path from 'node:path'
import { MAP_PACK_FORMAT_VERSION } from '../../mobile/domain/mapPack/compatibility'
import type { MapPackManifest } from '../../mobile/domain/mapPack/manifest'
import { readBoundaries } from './boundaries'
import type { BuildContext, BuildStep, ElevationModel } from './BuildStep'
import type { OsmData } from './osm/OsmData'
import { readManifest, writeManifest } from './packDirectory'
import { describePack, writeGzipChunks } from './packFiles'
import { runSteps } from './runSteps'

export interface MapSource extends Pick<MapPackManifest, 'name' | 'dataDate' | 'credits'> {
  osm: OsmData
  getElevationM: ElevationModel | null
}

export interface BuildOptions {
  packDirectory: string
  steps: BuildStep[]
  reportProgress: (message: string) => void
}

const BUILD_ID_PATTERN = /^\d{8}-[\da-f]{8}$/

const createBuildId = (dataDate: string): string => `${dataDate.replaceAll('-', '')}-${randomBytes(4).toString('hex')}`

/** Null when the directory has no manifest that this version can serve. */
const findPublishedBuildId = (packDirectory: string): string | null => {
  try {
    return readManifest(packDirectory).buildId
  } catch {
    return null
  }
}

const createPacks = async (steps: BuildStep[], context: BuildContext): Promise<MapPackManifest['packs']> => {
  const { outputDirectory, reportProgress } = context
  const { base, streetNames } = await runSteps(steps, context)
  reportProgress('Compressing the files for the download')
  for (const fileName of [...base, ...streetNames]) {
    await writeGzipChunks(path.join(outputDirectory, fileName))
  }
  return {
    base: await describePack(outputDirectory, base),
    streetNames: await describePack(outputDirectory, streetNames),
  }
}

const removeOtherBuilds = async (packDirectory: string, retainedBuildIds: (string | null)[]): Promise<void> => {
  for (const name of await readdir(packDirectory)) {
    if (BUILD_ID_PATTERN.test(name) && !retainedBuildIds.includes(name)) {
      await rm(path.join(packDirectory, name), { recursive: true })
    }
  }
}

/**
 * Builds into a new directory and publishes it by replacing the manifest, so a failure leaves the published packs whole.
 * The previous build's files are retained, so that downloads in progress can finish.
 */
export const buildMapPacks = async (
  { osm, getElevationM, name, dataDate, credits }: MapSource,
  { packDirectory, steps, reportProgress }: BuildOptions,
): Promise<MapPackManifest> => {
  const boundaries = readBoundaries(osm)
  const { bounds } = boundaries
  const previousBuildId = findPublishedBuildId(packDirectory)
  const buildId = createBuildId(dataDate)
  const outputDirectory = path.join(packDirectory, buildId)
  await mkdir(outputDirectory, { recursive: true })

  let manifest: MapPackManifest
  try {
    const packs = await createPacks(steps, { buildId, osm, boundaries, getElevationM, outputDirectory, reportProgress })
    manifest = { formatVersion: MAP_PACK_FORMAT_VERSION, buildId, name, dataDate, bounds, credits, packs }
    await writeManifest(packDirectory, manifest)
  } catch (error) {
    await rm(outputDirectory, { recursive: true })
    throw error
  }
  await removeOtherBuilds(packDirectory, [buildId, previousBuildId])
  return manifest
}
