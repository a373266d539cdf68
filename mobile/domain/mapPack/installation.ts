import { z } from 'zod'
import { manifestSchema, type MapPackManifest, type PackFile, type PackId } from './manifest'

/** One build's base pack, with or without its street names. Packs of two builds can therefore never be combined. */
export const installationSchema = z.object({ manifest: manifestSchema, hasStreetNames: z.boolean() })

export type MapInstallation = z.infer<typeof installationSchema>

export interface InstallationFile extends PackFile {
  /** The file's name on the phone. */
  storedName: string
}

/**
 * The prefix changes with the pack's content, even within one build, to which the operator can add spoken street names.
 * So a download never writes to a file of the installation that it will replace.
 */
export const getStoredNamePrefix = ({ buildId, packs }: MapPackManifest, packId: PackId): string => {
  const checksumTotal = packs[packId].files
    .flatMap(({ chunkSha256 }) => chunkSha256)
    .reduce((sum, checksum) => sum + parseInt(checksum.slice(0, 8), 16), 0)
  return `${buildId}-${checksumTotal.toString(16)}-`
}

export const listInstallationFiles = (installation: MapInstallation | null): InstallationFile[] => {
  if (!installation) {
    return []
  }
  const { manifest, hasStreetNames } = installation
  const packIds: PackId[] = hasStreetNames ? ['base', 'streetNames'] : ['base']
  return packIds.flatMap((packId) => {
    const prefix = getStoredNamePrefix(manifest, packId)
    return manifest.packs[packId].files.map((file) => ({ ...file, storedName: prefix + file.name }))
  })
}

/** The files of `target` that `current` does not have. */
export const listAddedFiles = (target: MapInstallation, current: MapInstallation | null): InstallationFile[] => {
  const currentNames = new Set(listInstallationFiles(current).map(({ storedName }) => storedName))
  return listInstallationFiles(target).filter(({ storedName }) => !currentNames.has(storedName))
}

export const sumSizeBytes = (files: readonly PackFile[]): number => files.reduce((sum, file) => sum + file.sizeBytes, 0)

export const isUpdateAvailable = (installed: MapInstallation, published: MapPackManifest): boolean =>
  listAddedFiles({ ...installed, manifest: published }, installed).length > 0
