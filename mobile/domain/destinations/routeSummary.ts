import { getDistanceM } from '../geo/distance'
import type { LatLon } from '../geo/LatLon'
import type { DrivingRoute, ElevationSample, RouteWarning } from '../routing/DrivingRoute'
import { getPointAtDistance } from '../routing/routeGeometry'

const WARNING_ORDER: RouteWarning['type'][] = ['nearOccupationLine', 'seasonal', 'fourWheelDrive', 'unpaved']
const MIN_DESTINATION_GAP_M = 300
const MIN_MOUNTAIN_RANGE_M = 500
const MIN_MOUNTAIN_ELEVATION_M = 1500
const MIN_SHOWN_ALTITUDE_M = 1000

export interface ElevationSummary {
  lowest: ElevationSample
  highest: ElevationSample
}

/** Returns null unless the route climbs, descends or runs high enough to be a mountain route. */
export const summarizeMountainRoute = (profile: ElevationSample[]): ElevationSummary | null => {
  if (profile.length < 2) {
    return null
  }
  const lowest = profile.reduce((minimum, sample) => (sample.elevationM < minimum.elevationM ? sample : minimum))
  const highest = profile.reduce((maximum, sample) => (sample.elevationM > maximum.elevationM ? sample : maximum))
  const isMountainRoute =
    highest.elevationM - lowest.elevationM >= MIN_MOUNTAIN_RANGE_M || highest.elevationM >= MIN_MOUNTAIN_ELEVATION_M
  return isMountainRoute ? { lowest, highest } : null
}

/** Interpolates `profile`, which must have two or more samples, at `distanceM`. */
export const getElevationSample = (profile: ElevationSample[], distanceM: number): ElevationSample => {
  const nextIndex = profile.findIndex((sample, index) => index > 0 && sample.distanceM > distanceM)
  if (nextIndex === -1) {
    return profile[profile.length - 1]
  }
  const [previous, next] = [profile[nextIndex - 1], profile[nextIndex]]
  const fraction = (distanceM - previous.distanceM) / (next.distanceM - previous.distanceM)
  return { distanceM, elevationM: previous.elevationM + fraction * (next.elevationM - previous.elevationM) }
}

/** Returns null in the lowlands, and for a map without elevation. */
export const findMountainAltitudeM = (profile: ElevationSample[], distanceM: number): number | null => {
  const altitudeM = profile.length < 2 ? 0 : getElevationSample(profile, distanceM).elevationM
  return altitudeM >= MIN_SHOWN_ALTITUDE_M ? altitudeM : null
}

/** Returns the distance from the route's end to `destination`, or null when the route reaches it. */
export const getDestinationGapM = ({ geometry, distanceM }: DrivingRoute, destination: LatLon): number | null => {
  const gapM = getDistanceM(getPointAtDistance(geometry, distanceM), destination)
  return gapM >= MIN_DESTINATION_GAP_M ? gapM : null
}

/** Puts the most serious warning first. */
export const sortWarnings = (warnings: RouteWarning[]): RouteWarning[] =>
  [...warnings].sort((left, right) => WARNING_ORDER.indexOf(left.type) - WARNING_ORDER.indexOf(right.type))
