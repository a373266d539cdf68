import { randomBytes } from 'node:crypto'
import { mkdir, readdir, rm } from 'node:fs/promises'
import path from 'node:path'
import { getBounds } from '../../mobile/domain/geo/bounds'
import { MAP_PACK_FORMAT_VERSION } from '../../mobile/domain/mapPack/compatibility'
import type { MapPackManifest } from '../../mobile/domain/mapPack/manifest'
import { readBoundaries } from './boundaries'
import type { BuildContext, BuildStep, ElevationModel, PackFileNames } from './BuildStep'
import type { OsmData } from './osm/OsmData'
import { describePack, readManifest, writeManifest } from './packDirectory'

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

const runSteps = async (steps: BuildStep[], context: BuildContext): Promise<MapPackManifest['packs']> => {
  const fileNames: PackFileNames = { base: [], streetNames: [] }
  for (const step of steps) {
    const { base, streetNames } = await step(context)
    fileNames.base.push(...base)
    fileNames.streetNames.push(...streetNames)
  }
  return {
    base: await describePack(context.outputDirectory, fileNames.base),
    streetNames: await describePack(context.outputDirectory, fileNames.streetNames),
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
  const bounds = getBounds(boundaries.georgia.outerRings.flat())
  const previousBuildId = findPublishedBuildId(packDirectory)
  const buildId = createBuildId(dataDate)
  const outputDirectory = path.join(packDirectory, buildId)
  await mkdir(outputDirectory, { recursive: true })

  let manifest: MapPackManifest
  try {
    const packs = await runSteps(steps, { buildId, osm, boundaries, getElevationM, outputDirectory, reportProgress })
    manifest = { formatVersion: MAP_PACK_FORMAT_VERSION, buildId, name, dataDate, bounds, credits, packs }
    await writeManifest(packDirectory, manifest)
  } catch (error) {
    await rm(outputDirectory, { recursive: true })
    throw error
  }
  await removeOtherBuilds(packDirectory, [buildId, previousBuildId])
  return manifest
}
