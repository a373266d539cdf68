import { getSpeedMps, type GuidanceState } from './GuidanceState'

const SIGNAL_TIMEOUT_MS = 10_000
/** Enough for 9 km, Georgia's longest road tunnel, at 55 km/h. */
const TUNNEL_TIMEOUT_MS = 600_000
/** The signal fades this far before a portal, and needs this much open road to return. */
const PORTAL_MARGIN_M = 300

/** The end of the tunnels that follow `fromM` with too little open road between them for a fix. */
const getCoveredEndM = ({ route }: GuidanceState, fromM: number): number | null => {
  let coveredEndM: number | null = null
  for (const { startM, endM } of route.tunnels) {
    if (endM > fromM && startM <= (coveredEndM ?? fromM) + PORTAL_MARGIN_M) {
      coveredEndM = endM
    }
  }
  return coveredEndM
}

/** Where the car is if it has kept its last speed along the route, or null once that is no longer credible. */
export const estimateDistanceM = (state: GuidanceState): number | null => {
  const ageMs = state.timeMs - state.fixTimeMs
  if (!state.deviation.isNearRoute) {
    return ageMs <= SIGNAL_TIMEOUT_MS ? state.distanceM : null
  }
  const fromM = state.lastMatch.distanceM
  const distanceM = Math.min(fromM + (getSpeedMps(state) * ageMs) / 1000, state.route.distanceM)
  const coveredEndM = getCoveredEndM(state, fromM)
  const isInTunnel = coveredEndM !== null && distanceM <= coveredEndM + PORTAL_MARGIN_M
  return ageMs <= (isInTunnel ? TUNNEL_TIMEOUT_MS : SIGNAL_TIMEOUT_MS) ? distanceM : null
}
