import type { EdgeSequence } from '../graph/Hierarchy'
import type { Path } from '../graph/PathFinder'
import type { RoadGeometry } from '../graph/RoadGeometry'
import { findSegmentIndex, getPointAtDistance, type MeasuredLine } from '../routeGeometry'

/** A route that starts or ends this close to a junction makes no turn there, and does not drive the edge beyond. */
export const ENDPOINT_TOLERANCE_M = 1

export interface TracedPath extends EdgeSequence {
  line: MeasuredLine
  distanceM: number
  /** Where each edge starts and where the last ends. The first is at most 0, and the last at least `distanceM`. */
  edgeStartsM: number[]
}

/** Cuts `line` to the distances from 0 to `endM`. */
const trimLine = (line: MeasuredLine, endM: number): MeasuredLine => {
  const start = getPointAtDistance(line, 0)
  const end = getPointAtDistance(line, endM)
  const startIndex = findSegmentIndex(line, 0)
  const endSegmentIndex = findSegmentIndex(line, endM)
  const isEndOnPoint = endSegmentIndex > startIndex && line.distancesM[endSegmentIndex] === endM
  const endIndex = isEndOnPoint ? endSegmentIndex : endSegmentIndex + 1

  const trimValues = (values: number[], firstValue: number, lastValue: number): number[] => {
    const trimmedValues = values.slice(startIndex, endIndex + 1)
    trimmedValues[0] = firstValue
    trimmedValues[trimmedValues.length - 1] = lastValue
    return trimmedValues
  }
  return {
    lats: trimValues(line.lats, start.lat, end.lat),
    lons: trimValues(line.lons, start.lon, end.lon),
    distancesM: trimValues(line.distancesM, 0, endM),
  }
}

export const tracePath = (geometry: RoadGeometry, { edges, turnCodes, startOffsetM, endOffsetM }: Path): TracedPath => {
  const tracedEdges = geometry.traceEdges(edges, -startOffsetM)
  const { edgeStartsM } = tracedEdges
  const distanceM = Math.max(0, edgeStartsM[edges.length - 1] + endOffsetM)
  return { edges, turnCodes, line: trimLine(tracedEdges, distanceM), distanceM, edgeStartsM }
}
