import type { LatLon } from '../../mobile/domain/geo/LatLon'
import type { PackId } from '../../mobile/domain/mapPack/manifest'
import type { Boundaries } from './boundaries'
import type { OsmData } from './osm/OsmData'

/** Returns metres above sea level, or null where the model has no value. */
export type ElevationModel = (point: LatLon) => number | null

export interface BuildContext {
  buildId: string
  osm: OsmData
  boundaries: Boundaries
  getElevationM: ElevationModel | null
  /** An existing directory, which is published only when every step has succeeded. */
  outputDirectory: string
  reportProgress: (message: string) => void
}

export type PackFileNames = Record<PackId, string[]>

/** Writes files into `outputDirectory` and returns their names by the pack that they belong to. */
export type BuildStep = (context: BuildContext) => Promise<PackFileNames>
