import type { LatLon } from '../geo/LatLon'
import { KMH_PER_MPS } from '../geo/speed'
import type { Lane, SpeedLimitSpan } from '../routing/DrivingRoute'
import { getPointAtDistance } from '../routing/routeGeometry'
import { getAverageSpeedKmh } from './averageSpeed'
import { getSpeedMps, type GuidanceState } from './GuidanceState'
import { getReliableCourseDeg } from './LocationFix'
import { isDanger, listWarningsAhead, type WarningType } from './roadAlerts'
import {
  findSpan,
  findUpcomingManeuvers,
  getChordBearingDeg,
  getRemainingDurationS,
  type UpcomingManeuvers,
} from './routeLookup'

const MAX_LANE_DISTANCE_M = 800
const HEADING_HALF_CHORD_M = 10

/** What the phone screen and the car screen show. */
export interface TripProgress extends UpcomingManeuvers {
  /** On the route while the car is near it. */
  location: LatLon
  headingDeg: number
  /** Inside a roundabout, to its exit. */
  maneuverDistanceM: number
  /** Empty until the manoeuvre is close. */
  lanes: Lane[]
  remainingDistanceM: number
  remainingDurationS: number
  /** Null without a signal. */
  speedKmh: number | null
  speedLimit: SpeedLimitSpan | null
  /** The nearest danger, or else the nearest bridge, tunnel or pass. */
  warning: { type: WarningType; remainingM: number } | null
  section: { averageKmh: number; limitKmh: number; remainingM: number } | null
}

const getPose = ({
  route,
  distanceM,
  deviation,
  track,
}: GuidanceState): Pick<TripProgress, 'location' | 'headingDeg'> => {
  const headingDeg = getChordBearingDeg(
    route.geometry,
    distanceM - HEADING_HALF_CHORD_M,
    distanceM + HEADING_HALF_CHORD_M,
  )
  return track && !deviation.isNearRoute
    ? { location: track.fix.location, headingDeg: getReliableCourseDeg(track.fix) ?? headingDeg }
    : { location: getPointAtDistance(route.geometry, distanceM), headingDeg }
}

export const getTripProgress = (state: GuidanceState): TripProgress => {
  const { route, distanceM, sectionEntry } = state
  const speedMps = getSpeedMps(state)
  const { maneuver, chainedManeuver } = findUpcomingManeuvers(route, distanceM, speedMps)
  const maneuverPointM =
    maneuver.distanceM > distanceM ? maneuver.distanceM : (maneuver.roundaboutExit?.distanceM ?? distanceM)
  const maneuverDistanceM = maneuverPointM - distanceM
  const warnings = listWarningsAhead(state.alerts, distanceM, speedMps)
  const warning = warnings.find(({ type }) => isDanger(type)) ?? warnings.at(0)

  return {
    ...getPose(state),
    maneuver,
    chainedManeuver,
    maneuverDistanceM,
    lanes: maneuver.distanceM > distanceM && maneuverDistanceM <= MAX_LANE_DISTANCE_M ? maneuver.lanes : [],
    remainingDistanceM: Math.max(0, route.distanceM - distanceM),
    remainingDurationS: getRemainingDurationS(route, distanceM),
    speedKmh: state.signal === 'good' ? speedMps * KMH_PER_MPS : null,
    speedLimit: state.deviation.isNearRoute ? findSpan(route.speedLimits, distanceM) : null,
    warning: warning ? { type: warning.type, remainingM: warning.distanceM - distanceM } : null,
    section: sectionEntry && {
      averageKmh: getAverageSpeedKmh(state, sectionEntry),
      limitKmh: sectionEntry.section.limitKmh,
      remainingM: sectionEntry.section.endM - distanceM,
    },
  }
}
