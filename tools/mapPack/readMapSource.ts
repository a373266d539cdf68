import type { MapSource } from './buildMapPacks'
import { readOsmPbf } from './osm/readOsmPbf'
import { readElevationModel } from './readElevationModel'

const OSM_CREDIT = '© OpenStreetMap contributors (ODbL)'
const ELEVATION_CREDIT = 'Elevation: NASA SRTM'

export const readMapSource = async (name: string, extractPath: string, elevationPath?: string): Promise<MapSource> => ({
  name,
  getElevationM: elevationPath ? await readElevationModel(elevationPath) : null,
  ...(await readOsmPbf(extractPath)),
  credits: elevationPath ? [OSM_CREDIT, ELEVATION_CREDIT] : [OSM_CREDIT],
})
