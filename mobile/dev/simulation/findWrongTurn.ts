import { movePoint } from '../../domain/geo/bearing'
import type { LatLon } from '../../domain/geo/LatLon'
import { matchToRoute } from '../../domain/guidance/matchToRoute'
import type { DrivingRoute } from '../../domain/routing/DrivingRoute'
import { getPointAtDistance } from '../../domain/routing/routeGeometry'
import type { Router } from '../../domain/routing/Router'
import type { SimulatedCar } from './simulateDrive'

const TARGET_DISTANCES_M = [400, 1500, 5000]
const TARGET_ANGLES_DEG = [60, -60, 0]
const MAX_SEARCH_LENGTH_M = 5000
const SAMPLE_INTERVAL_M = 2
const SAME_ROAD_OFFSET_M = 1
const OTHER_ROAD_OFFSET_M = 100

export interface WrongTurn {
  /** Starts at the car. */
  detour: DrivingRoute
  /** Where `detour` leaves the planned route. */
  departureM: number
  /** The distance from a point to the planned route. */
  getOffsetM: (location: LatLon) => number
}

const findDepartureM = (
  detour: DrivingRoute,
  searchLengthM: number,
  getOffsetM: WrongTurn['getOffsetM'],
): number | null => {
  let departureM = 0
  for (let distanceM = 0; distanceM < Math.min(detour.distanceM, searchLengthM); distanceM += SAMPLE_INTERVAL_M) {
    const offsetM = getOffsetM(getPointAtDistance(detour.geometry, distanceM))
    if (offsetM >= OTHER_ROAD_OFFSET_M) {
      return departureM
    }
    if (offsetM <= SAME_ROAD_OFFSET_M && distanceM - departureM <= SAMPLE_INTERVAL_M) {
      departureM = distanceM
    }
  }
  return null
}

/** Finds real roads that take `car` off `route`, by routing to points beside it. */
export const findWrongTurn = (router: Router, route: DrivingRoute, car: SimulatedCar): WrongTurn | null => {
  const searchLengthM = Math.min(route.distanceM - car.distanceM, MAX_SEARCH_LENGTH_M)
  const window = { startM: car.distanceM, endM: car.distanceM + searchLengthM, expectedM: Infinity }
  const getOffsetM = (location: LatLon): number => matchToRoute(route.geometry, location, null, window).offsetM

  for (const targetDistanceM of TARGET_DISTANCES_M) {
    for (const angleDeg of TARGET_ANGLES_DEG) {
      const destination = movePoint(car.location, car.courseDeg + angleDeg, targetDistanceM)
      const result = router.findRoute({
        origin: car.location,
        headingDeg: car.courseDeg,
        destination,
        departureTimeMs: 0,
      })
      const departureM = result.status === 'found' ? findDepartureM(result.route, searchLengthM, getOffsetM) : null
      if (result.status === 'found' && departureM) {
        return { detour: result.route, departureM, getOffsetM }
      }
    }
  }
  return null
}
