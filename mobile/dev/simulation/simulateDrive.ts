// Relative imports only: the evaluation and the benchmark in tools/ drive the same simulated car.
import { getTurnAngleDeg } from '../../domain/geo/bearing'
import { RADIANS_PER_DEGREE } from '../../domain/geo/distance'
import type { LatLon } from '../../domain/geo/LatLon'
import { KMH_PER_MPS } from '../../domain/geo/speed'
import { findSpan, getChordBearingDeg } from '../../domain/guidance/routeLookup'
import type { DrivingRoute } from '../../domain/routing/DrivingRoute'
import { findSegmentIndex, getPointAtDistance } from '../../domain/routing/routeGeometry'

const ACCELERATION_MPS2 = 1.5
const BRAKING_MPS2 = 2
const CORNERING_MPS2 = 3
const CORNER_CHORD_M = 15
const LOOKAHEAD_M = 250
const MIN_SPEED_MPS = 3

export interface Motion {
  location: LatLon
  speedMps: number
  courseDeg: number
}

export interface SimulatedCar extends Motion {
  /** Along the route that the car follows. */
  distanceM: number
}

/** The speed at which a driver takes each point of the route. The last is 0. */
const listCornerSpeedsMps = ({ geometry, distanceM }: DrivingRoute): number[] =>
  geometry.distancesM.map((pointM) => {
    const entryDeg = getChordBearingDeg(geometry, pointM - CORNER_CHORD_M, pointM)
    const exitDeg = getChordBearingDeg(geometry, pointM, pointM + CORNER_CHORD_M)
    const radiusM = CORNER_CHORD_M / (Math.abs(getTurnAngleDeg(entryDeg, exitDeg)) * RADIANS_PER_DEGREE)
    return pointM < distanceM ? Math.sqrt(CORNERING_MPS2 * radiusM) : 0
  })

/** Yields the car once a second. It drives at the speed limit and brakes for corners and for the route's end. */
export function* simulateDrive(
  route: DrivingRoute,
  start = { distanceM: 0, speedMps: 0 },
): Generator<SimulatedCar, void> {
  const { geometry } = route
  const cornerSpeedsMps = listCornerSpeedsMps(route)
  let { distanceM, speedMps } = start

  const getTargetSpeedMps = (): number => {
    let targetMps = (findSpan(route.speedLimits, distanceM)?.limitKmh ?? 0) / KMH_PER_MPS
    const firstIndex = findSegmentIndex(geometry, distanceM) + 1
    for (let index = firstIndex; geometry.distancesM[index] <= distanceM + LOOKAHEAD_M; index++) {
      const brakingDistanceM = Math.max(0, geometry.distancesM[index] - distanceM - speedMps)
      targetMps = Math.min(targetMps, Math.sqrt(cornerSpeedsMps[index] ** 2 + 2 * BRAKING_MPS2 * brakingDistanceM))
    }
    return Math.max(targetMps, MIN_SPEED_MPS)
  }

  while (distanceM < route.distanceM) {
    const nextSpeedMps = Math.min(speedMps + ACCELERATION_MPS2, getTargetSpeedMps())
    distanceM = Math.min(distanceM + (speedMps + nextSpeedMps) / 2, route.distanceM)
    speedMps = nextSpeedMps
    const courseDeg = getChordBearingDeg(geometry, distanceM - 2, distanceM + 2)
    yield { location: getPointAtDistance(geometry, distanceM), distanceM, speedMps, courseDeg }
  }
}
