import type { Position } from 'geojson'
import polygonClipping, { type MultiPolygon, type Ring } from 'polygon-clipping'
import type { Bounds } from '../../../mobile/domain/geo/bounds'
import { joinLines } from './joinLines'
import { SURROUNDINGS_BOUNDS } from './worldAtlas'

/** Wider than the gap between the extract's coast and the coarse one that it replaces. */
const COAST_MARGIN_DEG = 0.3

export const toBoundsRing = ({ west, south, east, north }: Bounds): Ring => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
]

/**
 * OpenStreetMap draws a coastline with the land on its left, so Georgia's runs south.
 * Returns the southward pieces in order, which bridges any gap in the data. Islands are left out.
 */
const assembleCoast = (coastlines: Position[][]): Position[] =>
  joinLines(coastlines, true)
    .filter((line) => line[0][1] > line[line.length - 1][1])
    .sort((left, right) => right[0][1] - left[0][1])
    .flat()

/** The seas around Georgia. Their shore follows `coastlines` as far as those reach, and the coarse `land` elsewhere. */
export const createSea = (coastlines: Position[][], land: MultiPolygon): MultiPolygon => {
  const coarseSea = polygonClipping.difference([toBoundsRing(SURROUNDINGS_BOUNDS)], land)
  const coast = assembleCoast(coastlines) as Ring
  if (coast.length === 0) {
    return coarseSea
  }

  const north = coast[0][1]
  const south = coast[coast.length - 1][1]
  const west = coast.reduce((minimum, [lon]) => Math.min(minimum, lon), Infinity) - COAST_MARGIN_DEG
  const east = coast.reduce((maximum, [lon]) => Math.max(maximum, lon), -Infinity) + COAST_MARGIN_DEG
  const coastalSea: Ring = [...coast, [west, south], [west, north]]
  return polygonClipping.union(polygonClipping.difference(coarseSea, [toBoundsRing({ west, south, east, north })]), [
    coastalSea,
  ])
}
