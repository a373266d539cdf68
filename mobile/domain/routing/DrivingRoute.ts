// A route is plain JSON data.
// Every `distanceM`, `startM` and `endM` is measured along the route from its start. Lists are in route order.
import type { LatLon } from '../geo/LatLon'
import type { LocalizedName } from '../mapPack/LocalizedName'

/** Parallel arrays with one element a point, and at least two points. */
export interface RouteGeometry {
  lats: number[]
  lons: number[]
  /** Cumulative and non-decreasing. */
  distancesM: number[]
  /** Cumulative, in typical traffic. */
  durationsS: number[]
}

export const TURN_DIRECTIONS = [
  'uTurn',
  'sharpLeft',
  'left',
  'slightLeft',
  'straight',
  'slightRight',
  'right',
  'sharpRight',
] as const
export type TurnDirection = (typeof TURN_DIRECTIONS)[number]

export interface Lane {
  /** The arrows that are painted on the lane, from left to right. */
  directions: TurnDirection[]
  /** The arrow that the route follows, or null when the lane does not lead along the route. */
  activeDirection: TurnDirection | null
}

/**
 * `fork` means "keep left" (`slightLeft`), "keep right" (`slightRight`) or "keep to the middle" (`straight`).
 * `onRamp` leads to a motorway or trunk road and `offRamp` leaves one; neither is ever `straight`.
 */
export type ManeuverType = 'depart' | 'turn' | 'fork' | 'onRamp' | 'offRamp' | 'uTurn' | 'roundabout' | 'arrive'

export interface RoundaboutExit {
  /** From 1. Counts each road that a car can leave by, service roads included. */
  exitNumber: number
  distanceM: number
  location: LatLon
}

export interface Maneuver {
  type: ManeuverType
  /** For `roundabout`, the exit as seen from the entry. For `arrive`, the destination's side, or `straight`. */
  direction: TurnDirection
  /** From -180 to 180, positive to the right. For `roundabout`, from the entry's bearing to the exit's. */
  turnAngleDeg: number
  /** For `roundabout`, the entry. */
  location: LatLon
  distanceM: number
  /** Null unless `type` is `roundabout`. */
  roundaboutExit: RoundaboutExit | null
  /** The lanes of the approach from left to right. Empty when they are not mapped. */
  lanes: Lane[]
  /** The road after the manoeuvre. Null when it has no name or the street-names pack is absent. */
  streetName: LocalizedName | null
  /** The number of that road, such as "ს 1" or "S1". It is part of the base pack. */
  roadNumber: LocalizedName | null
}

export interface RouteSpan {
  startM: number
  endM: number
}

export interface SpeedLimitSpan extends RouteSpan {
  limitKmh: number
  /** True when the limit is the legal default for the kind of road, because the map has no value. */
  isDefault: boolean
}

export interface AverageSpeedSection extends RouteSpan {
  limitKmh: number
}

export const HAZARD_TYPES = ['speedCamera', 'speedBump', 'levelCrossing', 'mountainPass'] as const
export type HazardType = (typeof HAZARD_TYPES)[number]

/** Listed once for each time that the route passes it. A camera aimed only at the other direction is left out. */
export interface Hazard {
  type: HazardType
  distanceM: number
  location: LatLon
  /** The enforced limit of a `speedCamera`; otherwise null. */
  limitKmh: number | null
  /** The height of a `mountainPass`, where known; otherwise null. */
  elevationM: number | null
}

export interface ElevationSample {
  distanceM: number
  elevationM: number
}

export type RoadWarningType = 'unpaved' | 'fourWheelDrive' | 'seasonal'

export type RouteWarning =
  /** `lengthM` is the total length of such roads on the route. */
  | { type: RoadWarningType; lengthM: number }
  /** The destination is within 1 km of the occupation line. */
  | { type: 'nearOccupationLine' }

export interface DrivingRoute {
  distanceM: number
  /** In typical traffic for the request's departure time. */
  durationS: number
  /** Starts and ends on a road, at the points nearest to the requested ones. */
  geometry: RouteGeometry
  /** Starts with `depart` and ends with `arrive`. */
  maneuvers: Maneuver[]
  /** Covers the whole route without gaps. */
  speedLimits: SpeedLimitSpan[]
  hazards: Hazard[]
  bridges: RouteSpan[]
  tunnels: RouteSpan[]
  averageSpeedSections: AverageSpeedSection[]
  /** Evenly spaced from start to end. Empty when the pack was built without elevation. */
  elevationProfile: ElevationSample[]
  warnings: RouteWarning[]
}
