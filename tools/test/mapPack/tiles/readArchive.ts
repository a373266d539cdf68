import { readFileSync } from 'node:fs'
import { VectorTile } from '@mapbox/vector-tile'
import { PbfReader } from 'pbf'
import { PMTiles } from 'pmtiles'
import { getBounds } from '../../../../mobile/domain/geo/bounds'
import { Polygon } from '../../../../mobile/domain/geo/Polygon'
import { listTiles } from '../../../mapPack/tiles/tileGrid'

/** Opens an archive with the format's reference reader. */
export const openArchive = (filePath) => {
  const bytes = new Uint8Array(readFileSync(filePath))
  return new PMTiles({
    getKey: () => filePath,
    getBytes: async (offset, length) => ({ data: bytes.slice(offset, offset + length).buffer }),
  })
}

/** The features of `layerName` in the tile that contains `point`, as GeoJSON. */
export const readFeatures = async (filePath, layerName, point, zoom) => {
  const [{ x, y }] = listTiles(getBounds([point]), zoom)
  const tile = await openArchive(filePath).getZxy(zoom, x, y)
  const layer = tile && new VectorTile(new PbfReader(tile.data)).layers[layerName]
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index).toGeoJSON(x, y, zoom))
}

export const isPointCovered = (features, point) =>
  features.some(({ geometry: { type, coordinates } }) => {
    const rings = type === 'Polygon' ? coordinates : coordinates.flat()
    return Polygon.fromRings(rings.map((ring) => ring.map(([lon, lat]) => ({ lat, lon })))).containsPoint(point)
  })
