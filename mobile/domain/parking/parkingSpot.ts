import { getBearingDeg, normalizeBearingDeg } from '../geo/bearing'
import { getDistanceM } from '../geo/distance'
import type { LatLon } from '../geo/LatLon'

export interface Position {
  location: LatLon
  accuracyM: number
}

export interface ParkingSpot {
  /** Null when there was no signal, as in an underground car park. The note is then all that is known. */
  position: Position | null
  note: string
  /** ISO 8601 instant. */
  savedAt: string
}

const RELATIVE_DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const
const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const

export interface ReturnPath {
  distanceM: number
  /** The errors of both positions combined. */
  accuracyM: number
  /** True when the car is closer than `accuracyM`, so that no direction can be trusted. */
  isNearby: boolean
  /** Clockwise from the top of the phone or, without a compass, from north. */
  arrowDeg: number
  direction: (typeof RELATIVE_DIRECTIONS | typeof COMPASS_DIRECTIONS)[number]
}

export const MAX_PARKING_NOTE_LENGTH = 200

const POOR_ACCURACY_M = 30
const DIRECTION_SECTOR_DEG = 45

export const isPoorPosition = ({ accuracyM }: Position): boolean => accuracyM > POOR_ACCURACY_M

/** `headingDeg` is the compass heading, or null without a compass. */
export const getReturnPath = (current: Position, parked: Position, headingDeg: number | null): ReturnPath => {
  const distanceM = getDistanceM(current.location, parked.location)
  const accuracyM = Math.hypot(current.accuracyM, parked.accuracyM)
  const arrowDeg = normalizeBearingDeg(getBearingDeg(current.location, parked.location) - (headingDeg ?? 0))
  const directions = headingDeg === null ? COMPASS_DIRECTIONS : RELATIVE_DIRECTIONS
  const direction = directions[Math.round(arrowDeg / DIRECTION_SECTOR_DEG) % directions.length]
  return { distanceM, accuracyM, isNearby: distanceM <= accuracyM, arrowDeg, direction }
}

/** A link that opens in any browser, and that this app accepts as a shared map link. */
export const getLocationLink = ({ lat, lon }: LatLon): string =>
  `https://www.openstreetmap.org/?mlat=${lat.toFixed(6)}&mlon=${lon.toFixed(6)}&zoom=18`
