import type { LineString, MultiPolygon, Point } from 'geojson'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { toPosition } from '../../../mobile/domain/geo/mercator'
import { Polygon, type Ring } from '../../../mobile/domain/geo/Polygon'
import type { TileLayerName } from '../../../mobile/domain/mapStyle/tileSchema'
import type { AreaRings } from '../osm/assembleRings'
import { getRingAreaM2 } from './measureRing'

export type TileProperties = Record<string, string | number | boolean>

export interface TileFeature {
  layer: TileLayerName
  /** A value above the last zoom of the archive counts as that zoom. */
  minZoom: number
  geometry: Point | LineString | MultiPolygon
  properties: TileProperties
  /** Larger areas are drawn first, so that they do not cover smaller ones. */
  areaM2?: number
  /** An integer from 0 that makes an area optional: `DetailBudget` leaves out the lowest priorities of a full layer. */
  priority?: number
}

export const toPoint = (point: LatLon): Point => ({ type: 'Point', coordinates: toPosition(point) })

export const toLineString = (points: LatLon[]): LineString => ({
  type: 'LineString',
  coordinates: points.map(toPosition),
})

/** A hole may touch its outer ring, so most of its points decide. */
const containsHole = (outline: Polygon, hole: Ring): boolean =>
  hole.filter((point) => outline.containsPoint(point)).length > hole.length / 2

/** Gives each hole to the smallest outer ring that contains it: an island in a lake can have a pond of its own. */
const nestRings = ({ outerRings, innerRings }: AreaRings): Ring[][] => {
  if (outerRings.length === 1 || innerRings.length === 0) {
    return outerRings.map((outerRing) => [outerRing, ...innerRings])
  }
  const polygons = outerRings
    .map((ring) => ({ rings: [ring], outline: Polygon.fromRings([ring]), areaM2: getRingAreaM2(ring) }))
    .sort((left, right) => left.areaM2 - right.areaM2)
  for (const hole of innerRings) {
    polygons.find(({ outline }) => containsHole(outline, hole))?.rings.push(hole)
  }
  return polygons.map(({ rings }) => rings)
}

export const toMultiPolygon = (area: AreaRings): MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates: nestRings(area).map((rings) => rings.map((ring) => ring.map(toPosition))),
})

export const countPositions = ({ coordinates }: MultiPolygon): number =>
  coordinates.reduce((total, rings) => total + rings.reduce((sum, ring) => sum + ring.length, 0), 0)
