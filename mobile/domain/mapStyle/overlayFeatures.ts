import type { Feature, FeatureCollection } from 'geojson'
import type { LatLon } from '../geo/LatLon'
import { toPosition } from '../geo/mercator'
import { findSegmentIndex, getPointAtDistance, type MeasuredLine } from '../routing/routeGeometry'
import type { MarkerKind } from './tileSchema'

export interface MapMarker {
  kind: MarkerKind
  coordinate: LatLon
}

export interface MapPosition {
  coordinate: LatLon
  /** With a heading the position is an arrow, and otherwise a dot. */
  headingDeg?: number | null
  isEstimated?: boolean
}

/**
 * The route is drawn from two sources, so that a GPS fix does not send the whole line to the map: the section
 * of this length that contains the car changes with every fix, and the rest only when the car enters the next section.
 */
const SECTION_LENGTH_M = 2000

export const collectFeatures = (features: Feature[]): FeatureCollection => ({ type: 'FeatureCollection', features })

export const createLine = (
  line: MeasuredLine | undefined,
  startM: number,
  endM: number,
  isDriven: boolean,
): Feature[] => {
  if (!line || startM >= Math.min(endM, line.distancesM[line.distancesM.length - 1])) {
    return []
  }
  const coordinates = [toPosition(getPointAtDistance(line, startM))]
  const lastIndex = findSegmentIndex(line, endM)
  for (let index = findSegmentIndex(line, startM) + 1; index <= lastIndex; index++) {
    coordinates.push([line.lons[index], line.lats[index]])
  }
  coordinates.push(toPosition(getPointAtDistance(line, endM)))
  return [{ type: 'Feature', properties: { isDriven }, geometry: { type: 'LineString', coordinates } }]
}

export const getSectionStartM = (drivenDistanceM: number): number =>
  Math.floor(drivenDistanceM / SECTION_LENGTH_M) * SECTION_LENGTH_M

export const createCurrentSectionFeatures = (
  line: MeasuredLine | undefined,
  drivenDistanceM: number,
): FeatureCollection => {
  const startM = getSectionStartM(drivenDistanceM)
  return collectFeatures([
    ...createLine(line, startM, drivenDistanceM, true),
    ...createLine(line, drivenDistanceM, startM + SECTION_LENGTH_M, false),
  ])
}

export const createOtherSectionFeatures = (line: MeasuredLine | undefined, sectionStartM: number): FeatureCollection =>
  collectFeatures([
    ...createLine(line, 0, sectionStartM, true),
    ...createLine(line, sectionStartM + SECTION_LENGTH_M, Infinity, false),
  ])

const createPoint = (coordinate: LatLon, properties: Feature['properties']): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: toPosition(coordinate) },
})

export const createMarkerFeatures = (markers: readonly MapMarker[] = []): FeatureCollection =>
  collectFeatures(
    markers.map(({ kind, coordinate }, markerIndex) =>
      createPoint(coordinate, { image: `marker-${kind}`, markerIndex }),
    ),
  )

export const createPositionFeatures = (position?: MapPosition | null): FeatureCollection => {
  if (!position) {
    return collectFeatures([])
  }
  const { coordinate, headingDeg = null, isEstimated = false } = position
  const image = headingDeg === null ? 'position-dot' : 'position-arrow'
  return collectFeatures([createPoint(coordinate, { image, headingDeg: headingDeg ?? 0, isEstimated })])
}
