import type { ElevationSample } from '../DrivingRoute'
import type { EdgeAnnotations } from '../graph/EdgeAnnotations'
import { getOppositeEdge } from '../graph/edges'
import { NO_ELEVATION } from '../routingFormat'
import type { TracedPath } from './tracePath'

const MIN_SAMPLE_SPACING_M = 100
const MAX_INTERVAL_COUNT = 256

/** Interpolates between the route's junctions, skipping those that have no elevation. */
export const getElevationProfile = ({ startElevationsM }: EdgeAnnotations, path: TracedPath): ElevationSample[] => {
  const { edges, edgeStartsM } = path
  const junctionEdges = edges.concat(getOppositeEdge(edges[edges.length - 1]))
  let previousIndex = junctionEdges.findIndex((edge) => startElevationsM[edge] !== NO_ELEVATION)
  if (startElevationsM.length === 0 || previousIndex === -1) {
    return []
  }

  const intervalCount = Math.max(1, Math.min(MAX_INTERVAL_COUNT, Math.floor(path.distanceM / MIN_SAMPLE_SPACING_M)))
  const samples: ElevationSample[] = []
  let nextIndex = previousIndex
  let scanIndex = previousIndex + 1
  for (let sampleIndex = 0; sampleIndex <= intervalCount; sampleIndex++) {
    const distanceM = path.distanceM * (sampleIndex / intervalCount)
    for (; scanIndex < junctionEdges.length && edgeStartsM[nextIndex] < distanceM; scanIndex++) {
      if (startElevationsM[junctionEdges[scanIndex]] !== NO_ELEVATION) {
        previousIndex = nextIndex
        nextIndex = scanIndex
      }
    }
    const previousElevationM = startElevationsM[junctionEdges[previousIndex]]
    const riseM = startElevationsM[junctionEdges[nextIndex]] - previousElevationM
    const lengthM = edgeStartsM[nextIndex] - edgeStartsM[previousIndex]
    const fraction = lengthM > 0 ? Math.min(1, (distanceM - edgeStartsM[previousIndex]) / lengthM) : 0
    samples.push({ distanceM, elevationM: Math.round(previousElevationM + riseM * fraction) })
  }
  return samples
}
