import { matchToRoute } from '@/domain/guidance/matchToRoute'
import { findSpan, findUpcomingManeuvers } from '@/domain/guidance/routeLookup'
import type { DrivingRoute, Maneuver } from '@/domain/routing/DrivingRoute'
import type { Runtime } from '@/runtime/createRuntime'
import { findWrongTurn } from '../simulation/findWrongTurn'
import { simulateDrive, type SimulatedCar } from '../simulation/simulateDrive'
import { advanceSimulatedSecond, getStandstill, locationControls } from './simulatedLocation'

const FRAME_INTERVAL_MS = 100
const FIX_INTERVAL_MS = 1000
const FAST_FORWARD_FACTOR = 1000
const MAX_ROUTE_OFFSET_M = 200

/** The route of the trip, and the road that the car follows, which is another one after a wrong turn. */
let plannedRoute: DrivingRoute | null = null
let drive: { road: DrivingRoute; cars: Iterator<SimulatedCar, void> } | null = null
let car: SimulatedCar | null = null
let fastForwardUntilM = 0

const followRoad = (road: DrivingRoute, distanceM: number): void => {
  drive = { road, cars: simulateDrive(road, { distanceM, speedMps: car?.speedMps ?? 0 }) }
}

/** A car that is far from the route waits, until guidance reroutes to it. */
const followPlannedRoute = (route: DrivingRoute | null): void => {
  plannedRoute = route
  drive = null
  fastForwardUntilM = 0
  if (route) {
    const window = { startM: 0, endM: route.distanceM, expectedM: 0 }
    const { distanceM, offsetM } = matchToRoute(route.geometry, locationControls.getState().position, null, window)
    if (offsetM <= MAX_ROUTE_OFFSET_M) {
      followRoad(route, distanceM)
    }
  }
  car = null
}

const simulateSecond = (): void => {
  car = (locationControls.getState().speedFactor > 0 && drive?.cars.next().value) || null
  const isInTunnel = car && drive && findSpan(drive.road.tunnels, car.distanceM)
  advanceSimulatedSecond(isInTunnel ? null : (car ?? getStandstill()))
}

/** Simulated seconds in each real second. */
export const getTimeFactor = (): number => {
  const { speedFactor, pauseAtM } = locationControls.getState()
  const carM = car?.distanceM ?? 0
  if (carM >= (pauseAtM ?? Infinity)) {
    return 0
  }
  return carM < fastForwardUntilM ? FAST_FORWARD_FACTOR : Math.max(speedFactor, 1)
}

/** Runs the simulated time, and drives the simulated car along the route of each trip. */
export const startDriveSimulator = ({ stores }: Runtime): void => {
  let dueTimeMs = 0
  let lastPosition = locationControls.getState().position
  let shownManeuver: Maneuver | null = null
  // Speech, rerouting and rendering are asynchronous, so a frame ends as soon as one of them is due.
  stores.trip.subscribe(({ guidance, prompts, rerouteFrom }) => {
    const maneuver = guidance && findUpcomingManeuvers(guidance.route, guidance.distanceM, 0).maneuver
    if (prompts.length > 0 || rerouteFrom || maneuver !== shownManeuver) {
      dueTimeMs = 0
    }
    shownManeuver = maneuver
  })

  setInterval(() => {
    const { isSimulated, position } = locationControls.getState()
    if (!isSimulated) {
      return
    }
    const route = stores.trip.getState().guidance?.route ?? null
    if (route !== plannedRoute || position !== lastPosition) {
      followPlannedRoute(route)
    }
    const timeFactor = getTimeFactor()
    dueTimeMs += FRAME_INTERVAL_MS * timeFactor
    while (dueTimeMs >= FIX_INTERVAL_MS && getTimeFactor() === timeFactor) {
      dueTimeMs -= FIX_INTERVAL_MS
      simulateSecond()
    }
    dueTimeMs %= FIX_INTERVAL_MS
    if (car && position !== car.location) {
      locationControls.setState({ position: car.location })
    }
    lastPosition = locationControls.getState().position
  }, FRAME_INTERVAL_MS)
}

/** Drives at full speed until the car is `leadM` before the first of `distancesM` that is further away than that. */
export const fastForwardTo = (distancesM: number[], leadM: number): void => {
  const carM = car?.distanceM ?? 0
  fastForwardUntilM = distancesM.map((distanceM) => distanceM - leadM).find((distanceM) => distanceM > carM) ?? 0
}

/** Leaves the route at the next junction that allows it. */
export const takeWrongTurn = async ({ stores }: Runtime): Promise<void> => {
  const router = await stores.mapPack.getState().getRouter()
  const wrongTurn = plannedRoute && car && findWrongTurn(router, plannedRoute, car)
  if (wrongTurn) {
    followRoad(wrongTurn.detour, 0)
  }
}
