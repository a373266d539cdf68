import type { LatLon } from '../geo/LatLon'
import type { DrivingRoute } from './DrivingRoute'

export interface RouteRequest {
  origin: LatLon
  destination: LatLon
  /** Unix time, which selects the typical traffic. */
  departureTimeMs: number
  /** The course of a moving car, clockwise from north. Omit it for a car that stands still. */
  headingDeg?: number
}

export type RouteEndpoint = 'origin' | 'destination'

export type NoRouteReason = 'occupiedTerritory' | 'outsideGeorgia' | 'noRoadNearby' | 'notConnected'

export interface NoRoute {
  status: 'noRoute'
  reason: NoRouteReason
  /** The point that was refused. It is `destination` for `notConnected`. */
  endpoint: RouteEndpoint
}

export type RouteResult = { status: 'found'; route: DrivingRoute } | NoRoute

export interface Router {
  /** Takes a few milliseconds. Throws `MapPackError` when the pack's files can no longer be read in full. */
  findRoute: (request: RouteRequest) => RouteResult
}
