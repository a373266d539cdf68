export type MapPackErrorCode = 'truncated' | 'corrupt' | 'unsupportedVersion' | 'buildMismatch'

/** A pack that cannot be used. Downloading the packs again resolves every code but `unsupportedVersion`. */
export class MapPackError extends Error {
  constructor(
    readonly code: MapPackErrorCode,
    message: string,
  ) {
    super(message)
    this.name = 'MapPackError'
  }
}
