import type { MapSource } from './buildMapPacks'
import { readOsmPbf } from './osm/readOsmPbf'
import { readElevationModel } from './readElevationModel'

const MAP_NAME = 'Georgia'
const OSM_CREDIT = '© OpenStreetMap contributors (ODbL)'
const ELEVATION_CREDIT = 'Elevation: NASA SRTM'

export interface SourcePaths {
  extractPath: string
  elevationPath?: string
}

export const readMapSource = async ({ extractPath, elevationPath }: SourcePaths): Promise<MapSource> => {
  const getElevationM = elevationPath ? await readElevationModel(elevationPath) : null
  const { osm, dataDate } = await readOsmPbf(extractPath)
  const credits = elevationPath ? [OSM_CREDIT, ELEVATION_CREDIT] : [OSM_CREDIT]
  return { name: MAP_NAME, dataDate, credits, osm, getElevationM }
}
