import Flatbush from 'flatbush'
import { getBoundsAround } from '../../geo/bounds'
import { getMetersPerLonDegree, METERS_PER_LAT_DEGREE } from '../../geo/distance'
import type { LatLon } from '../../geo/LatLon'
import type { SectionFile } from '../../mapPack/openSectionFile'
import type { MeasuredLine } from '../routeGeometry'
import { ROAD_COORDINATE_SCALE, type ROAD_GEOMETRY_LAYOUT, ROADS_PER_INDEX_ITEM } from '../routingFormat'
import { getEdgeRoad, isForwardEdge } from './edges'

const DELTAS_PER_POINT = 2
const ROADS_PER_PAGE = 256
const MAX_CACHED_PAGES = 256

export interface TracedEdges extends MeasuredLine {
  /** The distance at which each edge starts, followed by that at which the last one ends. */
  edgeStartsM: number[]
}

/** The shapes of the roads. Their points stay in the file and are read a page at a time. */
export class RoadGeometry {
  readonly roadCount: number
  private readonly startLats: Int32Array
  private readonly startLons: Int32Array
  private readonly deltaOffsets: Uint32Array
  private readonly index: Flatbush
  private readonly pages = new Map<number, Int16Array>()

  constructor(private readonly file: SectionFile<typeof ROAD_GEOMETRY_LAYOUT>) {
    this.startLats = file.readSection('roadStartLats')
    this.startLons = file.readSection('roadStartLons')
    this.deltaOffsets = file.readSection('roadDeltaOffsets')
    this.roadCount = this.startLats.length
    const indexBytes = file.readSection('roadIndex')
    this.index = Flatbush.from(indexBytes.buffer, indexBytes.byteOffset)
  }

  /** Returns every road within `radiusM` of `center`, and some that are further away. */
  findCandidateRoads(center: LatLon, radiusM: number): number[] {
    const { west, south, east, north } = getBoundsAround(center, radiusM)
    const scale = ROAD_COORDINATE_SCALE
    const roads: number[] = []
    for (const item of this.index.search(west * scale, south * scale, east * scale, north * scale)) {
      const endRoad = Math.min((item + 1) * ROADS_PER_INDEX_ITEM, this.roadCount)
      for (let road = item * ROADS_PER_INDEX_ITEM; road < endRoad; road++) {
        roads.push(road)
      }
    }
    return roads
  }

  /** Joins consecutive `edges` into one line, whose first point has the distance `startM`. */
  traceEdges(edges: number[], startM = 0): TracedEdges {
    // Without a JIT this is the costliest part of a long route, so it is one loop over local variables.
    const { deltaOffsets, pages, startLats } = this
    const { sqrt } = Math
    const scale = ROAD_COORDINATE_SCALE
    const metersPerLatUnit = METERS_PER_LAT_DEGREE / scale
    let { lat, lon } = this.getScaledStart(edges[0])
    let distanceM = startM
    let pointCount = 1
    const lats = [lat / scale]
    const lons = [lon / scale]
    const distancesM = [distanceM]
    const edgeStartsM = [distanceM]

    for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
      const road = getEdgeRoad(edges[edgeIndex])
      const isForward = isForwardEdge(edges[edgeIndex])
      const metersPerLonUnit = getMetersPerLonDegree(startLats[road] / scale) / scale
      const pageStartRoad = road - (road % ROADS_PER_PAGE)
      const deltas = pages.get(pageStartRoad) ?? this.loadPage(pageStartRoad)
      const firstOffset = deltaOffsets[road] - deltaOffsets[pageStartRoad]
      const lastOffset = deltaOffsets[road + 1] - deltaOffsets[pageStartRoad] - DELTAS_PER_POINT
      const offsetStep = isForward ? DELTAS_PER_POINT : -DELTAS_PER_POINT
      const stopOffset = (isForward ? lastOffset : firstOffset) + offsetStep

      for (let offset = isForward ? firstOffset : lastOffset; offset !== stopOffset; offset += offsetStep) {
        const latDelta = deltas[offset]
        const lonDelta = deltas[offset + 1]
        const northM = latDelta * metersPerLatUnit
        const eastM = lonDelta * metersPerLonUnit
        lat = isForward ? lat + latDelta : lat - latDelta
        lon = isForward ? lon + lonDelta : lon - lonDelta
        distanceM += sqrt(northM * northM + eastM * eastM)
        lats[pointCount] = lat / scale
        lons[pointCount] = lon / scale
        distancesM[pointCount] = distanceM
        pointCount++
      }
      edgeStartsM[edgeIndex + 1] = distanceM
    }
    return { lats, lons, distancesM, edgeStartsM }
  }

  /** The first point of `edge`, in the pack's integer units. */
  private getScaledStart(edge: number): LatLon {
    const road = getEdgeRoad(edge)
    const start = { lat: this.startLats[road], lon: this.startLons[road] }
    if (!isForwardEdge(edge)) {
      const deltas = this.readDeltas(road, road + 1)
      for (let offset = 0; offset < deltas.length; offset += DELTAS_PER_POINT) {
        start.lat += deltas[offset]
        start.lon += deltas[offset + 1]
      }
    }
    return start
  }

  private loadPage(startRoad: number): Int16Array {
    if (this.pages.size === MAX_CACHED_PAGES) {
      this.pages.clear()
    }
    const deltas = this.readDeltas(startRoad, Math.min(startRoad + ROADS_PER_PAGE, this.roadCount))
    this.pages.set(startRoad, deltas)
    return deltas
  }

  private readDeltas(startRoad: number, endRoad: number): Int16Array {
    return this.file.readRange('pointDeltas', this.deltaOffsets[startRoad], this.deltaOffsets[endRoad])
  }
}
