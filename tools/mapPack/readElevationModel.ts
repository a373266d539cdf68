import { fromFile, type GeoTIFF } from 'geotiff'
import type { ElevationModel } from './BuildStep'
import { interpolateGrid } from './interpolateGrid'

const GEOGRAPHIC_MODEL_TYPE = 2
const PIXEL_IS_POINT_RASTER_TYPE = 2

const readFirstBand = async (tiff: GeoTIFF): Promise<ElevationModel> => {
  const image = await tiff.getImage()
  const geoKeys = image.getGeoKeys()
  if (geoKeys?.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL_TYPE) {
    throw new Error('it must be in geographic coordinates (EPSG:4326)')
  }
  const [originLon, originLat] = image.getOrigin()
  const [lonStep, latStep] = image.getResolution()
  const centerOffset = geoKeys.GTRasterTypeGeoKey === PIXEL_IS_POINT_RASTER_TYPE ? 0 : 0.5
  const [values] = await image.readRasters({ samples: [0] })
  const grid = { values, width: image.getWidth(), height: image.getHeight(), noDataValue: image.getGDALNoData() }
  return ({ lat, lon }) =>
    interpolateGrid(grid, (lon - originLon) / lonStep - centerOffset, (lat - originLat) / latStep - centerOffset)
}

/** Reads the first band of a GeoTIFF in geographic coordinates, such as a mosaic of SRTM tiles. */
export const readElevationModel = async (elevationPath: string): Promise<ElevationModel> => {
  let tiff: GeoTIFF | undefined
  try {
    tiff = await fromFile(elevationPath)
    return await readFirstBand(tiff)
  } catch (error) {
    throw new Error(`Cannot read ${elevationPath} as a GeoTIFF: ${(error as Error).message}`)
  } finally {
    await tiff?.close()
  }
}
