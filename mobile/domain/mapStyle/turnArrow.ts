// The arrow on the route that shows the way through the next junction. All its sizes are on the ground.
import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec'
import type { Feature, FeatureCollection } from 'geojson'
import { movePoint } from '../geo/bearing'
import { toPosition } from '../geo/mercator'
import type { DrivingRoute, Maneuver } from '../routing/DrivingRoute'
import { getLineBearingDeg, getPointAtDistance, type MeasuredLine } from '../routing/routeGeometry'
import { interpolateByZoom } from './expressions'
import { collectFeatures, createLine } from './overlayFeatures'

const LEAD_LENGTH_M = 25
const SHAFT_WIDTH_M = 5.5
const HEAD_LENGTH_M = 15
const HEAD_HALF_WIDTH_M = 8
const OUTLINE_WIDTH_M = 1
const FILL_COLOR = '#FFFFFF'
const OUTLINE_COLOR = '#5C2304'

const MIN_ZOOM = 15.5
/** At Georgia's latitude. */
const METERS_PER_POINT_AT_ZOOM_0 = 58_000

const createHead = (line: MeasuredLine, baseM: number): Feature => {
  const base = getPointAtDistance(line, baseM)
  const bearingDeg = getLineBearingDeg(line, baseM, baseM + HEAD_LENGTH_M)
  const tip = movePoint(base, bearingDeg, HEAD_LENGTH_M)
  const ring = [
    tip,
    movePoint(base, bearingDeg - 90, HEAD_HALF_WIDTH_M),
    movePoint(base, bearingDeg + 90, HEAD_HALF_WIDTH_M),
    tip,
  ]
  return {
    type: 'Feature',
    properties: { isHead: true },
    geometry: { type: 'Polygon', coordinates: [ring.map(toPosition)] },
  }
}

/** Empty for a manoeuvre too close to either end of the route for the arrow to fit. */
export const createTurnArrowFeatures = (route?: DrivingRoute | null, maneuver?: Maneuver): FeatureCollection => {
  if (!route || !maneuver) {
    return collectFeatures([])
  }
  const startM = maneuver.distanceM - LEAD_LENGTH_M
  const endM = (maneuver.roundaboutExit ?? maneuver).distanceM + LEAD_LENGTH_M
  if (startM < 0 || endM + HEAD_LENGTH_M > route.distanceM) {
    return collectFeatures([])
  }
  return collectFeatures([...createLine(route.geometry, startM, endM, false), createHead(route.geometry, endM)])
}

const toLineWidth = (widthM: number): ExpressionSpecification =>
  interpolateByZoom(
    [15, 20].map((zoom) => [zoom, (widthM * 2 ** zoom) / METERS_PER_POINT_AT_ZOOM_0]),
    2,
  )

export const createTurnArrowLayers = (source: string): (LineLayerSpecification | FillLayerSpecification)[] => {
  const isHead: ExpressionSpecification = ['has', 'isHead']
  const createLineLayer = (
    name: string,
    filter: ExpressionSpecification,
    color: string,
    widthM: number,
  ): LineLayerSpecification => ({
    id: `${source}-${name}`,
    type: 'line',
    source,
    minzoom: MIN_ZOOM,
    filter,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': toLineWidth(widthM) },
  })
  return [
    createLineLayer('shaft-outline', ['!', isHead], OUTLINE_COLOR, SHAFT_WIDTH_M + 2 * OUTLINE_WIDTH_M),
    createLineLayer('head-outline', isHead, OUTLINE_COLOR, 2 * OUTLINE_WIDTH_M),
    createLineLayer('shaft', ['!', isHead], FILL_COLOR, SHAFT_WIDTH_M),
    {
      id: `${source}-head`,
      type: 'fill',
      source,
      minzoom: MIN_ZOOM,
      filter: isHead,
      paint: { 'fill-color': FILL_COLOR },
    },
  ]
}
