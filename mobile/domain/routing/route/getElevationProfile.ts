import type { ElevationSample } from '../DrivingRoute'
import type { EdgeAnnotations } from '../graph/EdgeAnnotations'
import { getOppositeEdge } from '../graph/edges'
import { NO_ELEVATION } from '../routingFormat'
import type { TracedPath } from './tracePath'

const MIN_SAMPLE_SPACING_M = 100
const MAX_INTERVAL_COUNT = 256

/** The junctions that have an elevation, from the one before the route's start to the one after its end. */
const listJunctions = (startElevationsM: Int16Array, { edges, edgeStartsM }: TracedPath): ElevationSample[] => {
  const edgesFromJunctions = edges.concat(getOppositeEdge(edges[edges.length - 1]))
  const junctions: ElevationSample[] = []
  for (let index = 0; index < edgesFromJunctions.length; index++) {
    const elevationM = startElevationsM[edgesFromJunctions[index]]
    if (elevationM !== NO_ELEVATION) {
      junctions.push({ distanceM: edgeStartsM[index], elevationM })
    }
  }
  return junctions
}

/** Level beyond `next`. */
const interpolateElevationM = (previous: ElevationSample, next: ElevationSample, distanceM: number): number => {
  const lengthM = next.distanceM - previous.distanceM
  const fraction = lengthM > 0 ? Math.min(1, (distanceM - previous.distanceM) / lengthM) : 0
  return Math.round(previous.elevationM + (next.elevationM - previous.elevationM) * fraction)
}

export const getElevationProfile = ({ startElevationsM }: EdgeAnnotations, path: TracedPath): ElevationSample[] => {
  const junctions = startElevationsM.length > 0 ? listJunctions(startElevationsM, path) : []
  if (junctions.length === 0) {
    return []
  }

  const intervalCount = Math.max(1, Math.min(MAX_INTERVAL_COUNT, Math.floor(path.distanceM / MIN_SAMPLE_SPACING_M)))
  const samples: ElevationSample[] = []
  let nextIndex = 0
  for (let sampleIndex = 0; sampleIndex <= intervalCount; sampleIndex++) {
    const distanceM = path.distanceM * (sampleIndex / intervalCount)
    while (nextIndex < junctions.length - 1 && junctions[nextIndex].distanceM < distanceM) {
      nextIndex++
    }
    const previous = junctions[Math.max(0, nextIndex - 1)]
    samples.push({ distanceM, elevationM: interpolateElevationM(previous, junctions[nextIndex], distanceM) })
  }
  return samples
}
