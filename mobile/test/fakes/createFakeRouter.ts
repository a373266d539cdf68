import { getDistanceM } from '../../domain/geo/distance'
import type { LatLon } from '../../domain/geo/LatLon'
import type { DrivingRoute, Maneuver } from '../../domain/routing/DrivingRoute'
import { getPointAtDistance } from '../../domain/routing/routeGeometry'
import type { RouteRequest, RouteResult } from '../../domain/routing/Router'

const SPEED_KMH = 60

type ManeuverFields = Pick<Maneuver, 'type' | 'distanceM'> & Partial<Maneuver>
type RouteFields = Partial<Omit<DrivingRoute, 'maneuvers'>> & { maneuvers?: ManeuverFields[] }

/** A route along `points` at 60 km/h. `maneuvers` are those between `depart` and `arrive`. */
export const createFakeRoute = (points: LatLon[], { maneuvers = [], ...fields }: RouteFields = {}): DrivingRoute => {
  const distancesM = [0]
  for (let index = 1; index < points.length; index++) {
    distancesM[index] = distancesM[index - 1] + getDistanceM(points[index - 1], points[index])
  }
  const geometry = {
    lats: points.map(({ lat }) => lat),
    lons: points.map(({ lon }) => lon),
    distancesM,
    durationsS: distancesM.map((distanceM) => (distanceM * 3.6) / SPEED_KMH),
  }
  const distanceM = distancesM[points.length - 1]
  const allManeuvers: ManeuverFields[] = [{ type: 'depart', distanceM: 0 }, ...maneuvers, { type: 'arrive', distanceM }]

  return {
    distanceM,
    durationS: geometry.durationsS[points.length - 1],
    geometry,
    maneuvers: allManeuvers.map((maneuver) => ({
      direction: 'straight',
      turnAngleDeg: 0,
      location: getPointAtDistance(geometry, maneuver.distanceM),
      roundaboutExit: null,
      lanes: [],
      streetName: null,
      roadNumber: null,
      ...maneuver,
    })),
    speedLimits: [{ startM: 0, endM: distanceM, limitKmh: SPEED_KMH, isDefault: false }],
    hazards: [],
    bridges: [],
    tunnels: [],
    averageSpeedSections: [],
    elevationProfile: [],
    warnings: [],
    ...fields,
  }
}

/** Answers with the queued results in order, and then with a straight line. */
export const createFakeRouter = () => {
  const requests: RouteRequest[] = []
  const queuedResults: RouteResult[] = []

  return {
    requests,
    queueResult: (result: RouteResult) => {
      queuedResults.push(result)
    },
    findRoute: (request: RouteRequest): RouteResult => {
      requests.push(request)
      return queuedResults.shift() ?? { status: 'found', route: createFakeRoute([request.origin, request.destination]) }
    },
  }
}
