import Flatbush from 'flatbush'
import { getBounds } from '../../../mobile/domain/geo/bounds'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import type { Sections } from '../../../mobile/domain/mapPack/sectionFormat'
import {
  ROAD_COORDINATE_SCALE,
  type ROAD_GEOMETRY_LAYOUT,
  ROADS_PER_INDEX_ITEM,
} from '../../../mobile/domain/routing/routingFormat'
import { GrowableArray } from '../GrowableArray'
import type { OsmData } from '../osm/OsmData'
import type { Road } from './network/extractRoads'

const MAX_DELTA = 32_000

const getScaledPoints = (osm: OsmData, { nodeIndexes }: Road): LatLon[] =>
  osm.getPoints(nodeIndexes).map(({ lat, lon }) => ({
    lat: Math.round(lat * ROAD_COORDINATE_SCALE),
    lon: Math.round(lon * ROAD_COORDINATE_SCALE),
  }))

/** Divides `delta` into `stepCount` integers that add up to it. */
const getStepDelta = (delta: number, step: number, stepCount: number): number =>
  Math.round((delta * (step + 1)) / stepCount) - Math.round((delta * step) / stepCount)

/** A segment that exceeds 16 bits becomes several steps, and one of zero length becomes none. */
const appendSegment = (deltas: GrowableArray<Int16Array>, start: LatLon, end: LatLon): void => {
  const latDelta = end.lat - start.lat
  const lonDelta = end.lon - start.lon
  const stepCount = Math.ceil(Math.max(Math.abs(latDelta), Math.abs(lonDelta)) / MAX_DELTA)
  for (let step = 0; step < stepCount; step++) {
    deltas.push(getStepDelta(latDelta, step, stepCount))
    deltas.push(getStepDelta(lonDelta, step, stepCount))
  }
}

const buildRoadIndex = (osm: OsmData, roads: Road[]): Uint8Array => {
  const index = new Flatbush(Math.ceil(roads.length / ROADS_PER_INDEX_ITEM), undefined, Int32Array)
  for (let startRoad = 0; startRoad < roads.length; startRoad += ROADS_PER_INDEX_ITEM) {
    const itemRoads = roads.slice(startRoad, startRoad + ROADS_PER_INDEX_ITEM)
    const { west, south, east, north } = getBounds(itemRoads.flatMap((road) => getScaledPoints(osm, road)))
    index.add(west, south, east, north)
  }
  index.finish()
  return new Uint8Array(index.data)
}

export const encodeRoadGeometry = (osm: OsmData, roads: Road[]): Sections<typeof ROAD_GEOMETRY_LAYOUT> => {
  const roadStartLats = new Int32Array(roads.length)
  const roadStartLons = new Int32Array(roads.length)
  const roadDeltaOffsets = new Uint32Array(roads.length + 1)
  const deltas = new GrowableArray(Int16Array)
  roads.forEach((road, index) => {
    const points = getScaledPoints(osm, road)
    roadStartLats[index] = points[0].lat
    roadStartLons[index] = points[0].lon
    points.slice(1).forEach((end, startIndex) => appendSegment(deltas, points[startIndex], end))
    roadDeltaOffsets[index + 1] = deltas.length
  })
  const roadIndex = buildRoadIndex(osm, roads)
  return { roadStartLats, roadStartLons, roadDeltaOffsets, pointDeltas: deltas.getView(), roadIndex }
}
