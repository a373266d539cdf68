import { KMH_PER_MPS } from '../../geo/speed'
import { getTrafficFactor } from '../typicalTraffic'
import type { ProfileSpan } from './profileSpans'

/** The traffic factor is looked up again after this much driving. */
const TRAFFIC_INTERVAL_S = 300

/** The cumulative duration at each of `distancesM`, in the traffic of the time at which the car gets there. */
export const getDurationsS = (distancesM: number[], spans: ProfileSpan[], departureTimeMs: number): number[] => {
  const pointCount = distancesM.length
  const durationsS = new Array<number>(pointCount).fill(0)
  let pointIndex = 0
  let startM = 0
  let startS = 0
  for (const span of spans) {
    const { trafficZone, roadClass, speedKmh } = span.profile
    while (startM < span.endM) {
      const trafficFactor = getTrafficFactor(trafficZone, roadClass, departureTimeMs + startS * 1000)
      const secondsPerM = (KMH_PER_MPS / speedKmh) * trafficFactor
      const endM = Math.min(span.endM, startM + TRAFFIC_INTERVAL_S / secondsPerM)
      for (; pointIndex < pointCount && distancesM[pointIndex] <= endM; pointIndex++) {
        durationsS[pointIndex] = startS + (distancesM[pointIndex] - startM) * secondsPerM
      }
      startS += (endM - startM) * secondsPerM
      startM = endM
    }
  }
  return durationsS
}
