import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { writeArrayBuffer } from 'geotiff'
import { readElevationModel } from '../../mapPack/readElevationModel'

/** Four cells of one degree, from 44° E and 42° N. */
const GRID = { width: 2, height: 2, ModelPixelScale: [1, 1, 0], ModelTiepoint: [0, 0, 0, 44, 42, 0] }
const GEOGRAPHIC = { GTModelTypeGeoKey: 2, GeographicTypeGeoKey: 4326 }

const directory = mkdtempSync(path.join(tmpdir(), 'elevation-'))
afterAll(() => rmSync(directory, { recursive: true }))

const readModel = (content) => {
  const filePath = path.join(directory, 'elevation.tif')
  writeFileSync(filePath, content)
  return readElevationModel(filePath)
}

const encodeGeoTiff = (values, metadata) => Buffer.from(writeArrayBuffer(values, { ...GRID, ...metadata }))

describe('readElevationModel', () => {
  it.each([
    ['at the centre of a cell', 41.5, 44.5, 100],
    ['between two cells', 41.5, 45, 150],
    ['beside a cell without data', 40.5, 45, 50],
    ['outside the grid', 41.5, 50, null],
  ])('reads the elevation %s', async (_, lat, lon, expected) => {
    const getElevationM = await readModel(encodeGeoTiff([100, 200, 50, 255], { ...GEOGRAPHIC, GDAL_NODATA: '255\0' }))

    expect(getElevationM({ lat, lon })).toBe(expected)
  })

  it('skips an SRTM void in a file that declares no no-data value', async () => {
    const getElevationM = await readModel(encodeGeoTiff(Float32Array.of(100, 200, 50, -32768), GEOGRAPHIC))

    expect(getElevationM({ lat: 40.5, lon: 45 })).toBe(50)
  })

  it('rejects a projected raster', async () => {
    const content = encodeGeoTiff([1, 2, 3, 4], { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: 32638 })

    await expect(readModel(content)).rejects.toThrow('EPSG:4326')
  })

  it('names a file that is no GeoTIFF', async () => {
    await expect(readModel('<html></html>')).rejects.toThrow('elevation.tif as a GeoTIFF')
  })
})
