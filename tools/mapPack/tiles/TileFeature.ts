import type { LineString, MultiPolygon, Point } from 'geojson'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { toPosition } from '../../../mobile/domain/geo/mercator'
import { Polygon } from '../../../mobile/domain/geo/Polygon'
import type { TileLayerName } from '../../../mobile/domain/mapStyle/tileSchema'
import type { AreaRings } from '../osm/assembleRings'

export type TileProperties = Record<string, string | number | boolean>

export interface TileFeature {
  layer: TileLayerName
  /** A value above the last zoom of the archive counts as that zoom. */
  minZoom: number
  geometry: Point | LineString | MultiPolygon
  properties: TileProperties
  /** Larger areas are drawn first, so that they do not cover smaller ones. */
  areaM2?: number
}

export const toPoint = (point: LatLon): Point => ({ type: 'Point', coordinates: toPosition(point) })

export const toLineString = (points: LatLon[]): LineString => ({
  type: 'LineString',
  coordinates: points.map(toPosition),
})

/** Gives each hole to the first outer ring that contains most of its points, since a hole may touch its outer ring. */
export const toMultiPolygon = ({ outerRings, innerRings }: AreaRings): MultiPolygon => {
  const coordinates = outerRings.map((ring) => [ring.map(toPosition)])
  const outlines =
    outerRings.length > 1 && innerRings.length > 0 ? outerRings.map((ring) => Polygon.fromRings([ring])) : null
  for (const hole of innerRings) {
    const outerIndex = outlines?.findIndex(
      (outline) => hole.filter((point) => outline.containsPoint(point)).length > hole.length / 2,
    )
    coordinates[outerIndex ?? 0]?.push(hole.map(toPosition))
  }
  return { type: 'MultiPolygon', coordinates }
}
