import type { LatLon } from '../geo/LatLon'
import type { DrivingRoute } from '../routing/DrivingRoute'
import type { RouteRequest } from '../routing/Router'
import type { Prompt } from '../voice/Prompt'
import type { SectionEntry } from './averageSpeed'
import type { Deviation } from './deviation'
import type { LocationFix } from './LocationFix'
import type { RoadAlerts } from './roadAlerts'
import type { Track } from './track'

/** `timeMs` is the phone's time when the event arrives. */
export type GuidanceEvent =
  { type: 'location'; fix: LocationFix; timeMs: number } | { type: 'clockTick'; timeMs: number }

/** `searching`: no usable fix yet. `estimated`: the position advances along the route at the last speed. */
export type SignalStatus = 'searching' | 'good' | 'estimated' | 'lost'

export interface TripPosition {
  /** Along the current route. */
  distanceM: number
  /** Driven since the trip started, over all of its routes. */
  odometerM: number
}

export interface GuidanceState extends TripPosition {
  route: DrivingRoute
  alerts: RoadAlerts
  /** `offRoute`: the car has left the route, and no other route was found. */
  status: 'driving' | 'offRoute' | 'arrived'
  signal: SignalStatus
  /** The time of the latest event. */
  timeMs: number
  /** When the latest usable fix arrived, or else when guidance started. */
  fixTimeMs: number
  track: Track | null
  /** Where and when a fix was last near the route. `timeMs` is null before the first one. */
  lastMatch: { distanceM: number; timeMs: number | null }
  deviation: Deviation
  lastRouteRequest: { origin: LatLon; timeMs: number } | null
  sectionEntry: SectionEntry | null
  /** What has been said about the road just ahead and just behind. `wasEstimated`: it was said without a fix. */
  announced: { id: string; untilOdometerM: number; wasEstimated: boolean }[]
}

/** The next state, and the effects that the caller must carry out. */
export interface GuidanceStep {
  state: GuidanceState
  prompts: Prompt[]
  /** Asks for a route from here. The caller answers through `applyReroute`. */
  rerouteFrom?: Pick<RouteRequest, 'origin' | 'headingDeg'>
}

export const getSpeedMps = ({ track }: GuidanceState): number => track?.fix.speedMps ?? 0

/** Converts a distance along the current route to the odometer's reading there. */
export const toOdometerM = (position: TripPosition, distanceM: number): number =>
  position.odometerM + distanceM - position.distanceM
