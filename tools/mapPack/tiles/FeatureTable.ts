import type { Position } from 'geojson'
import { COORDINATE_SCALE } from '../../../mobile/domain/geo/LatLon'
import { GrowableArray } from '../GrowableArray'
import { Interner } from '../Interner'
import type { TileFeature } from './TileFeature'

type Geometry = TileFeature['geometry']

interface Attributes extends Pick<TileFeature, 'layer' | 'minZoom' | 'priority' | 'properties'> {
  type: Geometry['type']
}

/** Nests a point or a line as deeply as a multipolygon, so that one layout holds every geometry. */
const toPolygons = (geometry: Geometry): Position[][][] => {
  switch (geometry.type) {
    case 'Point':
      return [[[geometry.coordinates]]]
    case 'LineString':
      return [[geometry.coordinates]]
    case 'MultiPolygon':
      return geometry.coordinates
  }
}

const fromPolygons = (type: Geometry['type'], polygons: Position[][][]): Geometry => {
  switch (type) {
    case 'Point':
      return { type, coordinates: polygons[0][0][0] }
    case 'LineString':
      return { type, coordinates: polygons[0][0] }
    case 'MultiPolygon':
      return { type, coordinates: polygons }
  }
}

/** Row `rowIndex` spans the indexes from the end of the previous row up to `endIndexes[rowIndex]`. */
const readRow = <Item>(
  endIndexes: GrowableArray<Uint32Array>,
  rowIndex: number,
  readItem: (index: number) => Item,
): Item[] => {
  const items: Item[] = []
  for (let index = rowIndex === 0 ? 0 : endIndexes.get(rowIndex - 1); index < endIndexes.get(rowIndex); index++) {
    items.push(readItem(index))
  }
  return items
}

/** Holds features in typed arrays, because millions of them do not fit the JavaScript heap as objects. */
export class FeatureTable {
  private readonly attributes = new Interner<Attributes>(JSON.stringify)
  private readonly attributeIndexes = new GrowableArray(Uint32Array)
  private readonly areasM2 = new GrowableArray(Float64Array)
  /** By feature, polygon and ring: the end of its polygons, rings and positions. */
  private readonly polygonEnds = new GrowableArray(Uint32Array)
  private readonly ringEnds = new GrowableArray(Uint32Array)
  private readonly positionEnds = new GrowableArray(Uint32Array)
  private readonly lons = new GrowableArray(Int32Array)
  private readonly lats = new GrowableArray(Int32Array)

  /** Returns the feature's index. */
  addFeature({ layer, minZoom, priority, properties, geometry, areaM2 = 0 }: TileFeature): number {
    const index = this.attributeIndexes.length
    this.attributeIndexes.push(this.attributes.intern({ layer, minZoom, priority, properties, type: geometry.type }))
    this.areasM2.push(areaM2)
    for (const rings of toPolygons(geometry)) {
      for (const ring of rings) {
        for (const [lon, lat] of ring) {
          this.lons.push(Math.round(lon * COORDINATE_SCALE))
          this.lats.push(Math.round(lat * COORDINATE_SCALE))
        }
        this.positionEnds.push(this.lons.length)
      }
      this.ringEnds.push(this.positionEnds.length)
    }
    this.polygonEnds.push(this.ringEnds.length)
    return index
  }

  getAttributes(index: number): Attributes {
    return this.attributes.values[this.attributeIndexes.get(index)]
  }

  getFeature(index: number): TileFeature {
    const { layer, minZoom, priority, properties, type } = this.getAttributes(index)
    const geometry = fromPolygons(type, readRow(this.polygonEnds, index, this.readPolygon))
    return { layer, minZoom, priority, properties, geometry, areaM2: this.areasM2.get(index) }
  }

  private readonly readPosition = (index: number): Position => [
    this.lons.get(index) / COORDINATE_SCALE,
    this.lats.get(index) / COORDINATE_SCALE,
  ]
  private readonly readRing = (index: number): Position[] => readRow(this.positionEnds, index, this.readPosition)
  private readonly readPolygon = (index: number): Position[][] => readRow(this.ringEnds, index, this.readRing)
}
