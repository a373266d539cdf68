import { fromFile } from 'geotiff'
import type { ElevationModel } from './BuildStep'

const GEOGRAPHIC_MODEL_TYPE = 2
const PIXEL_IS_POINT_RASTER_TYPE = 2

export interface ElevationGrid {
  values: ArrayLike<number>
  width: number
  height: number
  noDataValue: number | null
}

/** Bilinear interpolation over those of the four surrounding cells that have a value. */
export const interpolateGrid = (
  { values, width, height, noDataValue }: ElevationGrid,
  x: number,
  y: number,
): number | null => {
  let weightedSum = 0
  let weightSum = 0
  for (let row = Math.max(0, Math.floor(y)); row <= Math.min(height - 1, Math.floor(y) + 1); row++) {
    for (let column = Math.max(0, Math.floor(x)); column <= Math.min(width - 1, Math.floor(x) + 1); column++) {
      const value = values[row * width + column]
      if (value !== noDataValue && !Number.isNaN(value)) {
        const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row))
        weightedSum += value * weight
        weightSum += weight
      }
    }
  }
  return weightSum > 0 ? weightedSum / weightSum : null
}

/** Reads the first band of a GeoTIFF in geographic coordinates, such as a mosaic of SRTM tiles. */
export const readElevationModel = async (elevationPath: string): Promise<ElevationModel> => {
  const tiff = await fromFile(elevationPath)
  try {
    const image = await tiff.getImage()
    const geoKeys = image.getGeoKeys()
    if (geoKeys?.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL_TYPE) {
      throw new Error(`${elevationPath} must be in geographic coordinates (EPSG:4326)`)
    }
    const [originLon, originLat] = image.getOrigin()
    const [lonStep, latStep] = image.getResolution()
    const centerOffset = geoKeys.GTRasterTypeGeoKey === PIXEL_IS_POINT_RASTER_TYPE ? 0 : 0.5
    const [values] = await image.readRasters({ samples: [0] })
    const grid = { values, width: image.getWidth(), height: image.getHeight(), noDataValue: image.getGDALNoData() }
    return ({ lat, lon }) =>
      interpolateGrid(grid, (lon - originLon) / lonStep - centerOffset, (lat - originLat) / latStep - centerOffset)
  } finally {
    await tiff.close()
  }
}
