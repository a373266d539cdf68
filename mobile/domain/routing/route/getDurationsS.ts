import { getTrafficFactor } from '../typicalTraffic'
import type { ProfileSpan } from './profileSpans'

const KMH_PER_MPS = 3.6

/** The cumulative duration at each of `distancesM`. A span has the traffic of the time at which the car reaches it. */
export const getDurationsS = (distancesM: number[], spans: ProfileSpan[], departureTimeMs: number): number[] => {
  const pointCount = distancesM.length
  const durationsS = distancesM.slice()
  let pointIndex = 0
  let spanStartS = 0
  for (const { startM, endM, profile } of spans) {
    const trafficFactor = getTrafficFactor(profile.trafficZone, profile.roadClass, departureTimeMs + spanStartS * 1000)
    const secondsPerM = (KMH_PER_MPS / profile.speedKmh) * trafficFactor
    for (; pointIndex < pointCount && distancesM[pointIndex] <= endM; pointIndex++) {
      durationsS[pointIndex] = spanStartS + (distancesM[pointIndex] - startM) * secondsPerM
    }
    spanStartS += (endM - startM) * secondsPerM
  }
  return durationsS
}
