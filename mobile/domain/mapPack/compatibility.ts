import { MapPackError } from './MapPackError'

/** Increment on any change to the manifest or to a file's layout that a released app cannot read. */
export const MAP_PACK_FORMAT_VERSION = 1

export const assertFormatVersion = (formatVersion: number): void => {
  if (formatVersion !== MAP_PACK_FORMAT_VERSION) {
    throw new MapPackError(
      'unsupportedVersion',
      `Unsupported map pack formatVersion ${formatVersion}; expected ${MAP_PACK_FORMAT_VERSION}`,
    )
  }
}

/** Files refer to each other's records by index, so only those of one build can be combined. */
export const assertSameBuild = (baseBuildId: string, otherBuildId: string): void => {
  if (otherBuildId !== baseBuildId) {
    throw new MapPackError('buildMismatch', `buildId ${otherBuildId} differs from the base pack's ${baseBuildId}`)
  }
}
