import type { Destination } from '../destinations/destination'
import type { LatLon } from '../geo/LatLon'

export interface Trip {
  id: string
  /** An ISO 8601 instant. */
  startedAt: string
  destination: Destination
}

export interface Arrival {
  destination: Destination
  /** Where the route ended. */
  location: LatLon
  distanceM: number
  durationS: number
}
