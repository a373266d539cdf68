import type { ElevationSample } from '../DrivingRoute'
import type { EdgeAnnotations } from '../graph/EdgeAnnotations'
import { getOppositeEdge } from '../graph/edges'
import { NO_ELEVATION } from '../routingFormat'
import type { TracedPath } from './tracePath'

const MIN_SAMPLE_SPACING_M = 100
const MAX_INTERVAL_COUNT = 256

/** With a junction on one side only, the road counts as level. */
const interpolateElevationM = (
  previous: ElevationSample | null,
  next: ElevationSample | null,
  distanceM: number,
): number | null => {
  if (!previous || !next || previous.distanceM === next.distanceM) {
    return (previous ?? next)?.elevationM ?? null
  }
  const fraction = (distanceM - previous.distanceM) / (next.distanceM - previous.distanceM)
  return Math.round(previous.elevationM + (next.elevationM - previous.elevationM) * fraction)
}

/** Interpolates between the route's junctions. Junction `index` is where edge `index` starts, or the last one ends. */
export const getElevationProfile = ({ startElevationsM }: EdgeAnnotations, path: TracedPath): ElevationSample[] => {
  if (startElevationsM.length === 0) {
    return []
  }
  const { edges, edgeStartsM } = path
  const junctionEdges = edges.concat(getOppositeEdge(edges[edges.length - 1]))

  /** The nearest junction with an elevation, from `startIndex` on in the direction of `step`. */
  const findJunction = (startIndex: number, step: 1 | -1): ElevationSample | null => {
    for (let index = startIndex; index >= 0 && index < junctionEdges.length; index += step) {
      const elevationM = startElevationsM[junctionEdges[index]]
      if (elevationM !== NO_ELEVATION) {
        return { distanceM: edgeStartsM[index], elevationM }
      }
    }
    return null
  }

  const intervalCount = Math.max(1, Math.min(MAX_INTERVAL_COUNT, Math.floor(path.distanceM / MIN_SAMPLE_SPACING_M)))
  const samples: ElevationSample[] = []
  let nextIndex = 1
  for (let sampleIndex = 0; sampleIndex <= intervalCount; sampleIndex++) {
    const distanceM = path.distanceM * (sampleIndex / intervalCount)
    while (nextIndex < edges.length && edgeStartsM[nextIndex] < distanceM) {
      nextIndex++
    }
    const elevationM = interpolateElevationM(findJunction(nextIndex - 1, -1), findJunction(nextIndex, 1), distanceM)
    if (elevationM === null) {
      return []
    }
    samples.push({ distanceM, elevationM })
  }
  return samples
}
