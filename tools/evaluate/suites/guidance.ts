import { z } from 'zod'
import { findWrongTurn } from '../../../mobile/dev/simulation/findWrongTurn'
import { createNoisyReceiver, createRandom } from '../../../mobile/dev/simulation/gpsNoise'
import { simulateDrive } from '../../../mobile/dev/simulation/simulateDrive'
import { movePoint } from '../../../mobile/domain/geo/bearing'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import type { DrivingRoute } from '../../../mobile/domain/routing/DrivingRoute'
import type { Router } from '../../../mobile/domain/routing/Router'
import { getPercentile } from '../../bench/timing'
import { getPackDirectory } from '../../mapPack/packDirectory'
import { openPackRouter } from '../../mapPack/routing/openPackRouter'
import { type CaseResult, type EvaluationSuite, printCaseResults } from '../evaluation'
import { CLEARANCE_M, type DriveResult, measureRerouteDelay, type RerouteDelay, runDrive } from '../guidance/runDrives'
import { readJsonCases } from '../readJsonCases'

const TOWN_RADIUS_M = 3000
const MIN_ROUTE_LENGTH_M = 1000
const MAX_ROUTE_ATTEMPT_COUNT = 100
const REROUTE_TARGET_S = 5

const casesSchema = z.object({
  firstSeed: z.int().positive().default(1),
  driveCount: z.int().positive(),
  noise: z.object({ jitterM: z.number().positive(), driftM: z.number().nonnegative() }),
  towns: z.array(z.object({ lat: z.number(), lon: z.number() })).min(1),
})

/** Odd seeds drive within one town, and even seeds between two. */
const createSeededRoute = (router: Router, towns: LatLon[], seed: number): DrivingRoute => {
  const getRandom = createRandom(seed)
  const pickTown = (): LatLon => towns[Math.floor(getRandom() * towns.length)]
  const pickPoint = (town: LatLon): LatLon => movePoint(town, 360 * getRandom(), TOWN_RADIUS_M * getRandom())

  for (let attempt = 0; attempt < MAX_ROUTE_ATTEMPT_COUNT; attempt++) {
    const town = pickTown()
    const destination = pickPoint(seed % 2 === 1 ? town : pickTown())
    const result = router.findRoute({ origin: pickPoint(town), destination, departureTimeMs: 0 })
    if (result.status === 'found' && result.route.distanceM >= MIN_ROUTE_LENGTH_M) {
      return result.route
    }
  }
  throw new Error(`No route for seed ${seed} in ${MAX_ROUTE_ATTEMPT_COUNT} attempts; check the cases file's towns`)
}

const toCaseResult = (seed: number, { hasArrived, hasRerouted, lateManeuvers }: DriveResult): CaseResult => {
  const faults = [
    !hasArrived && 'did not arrive',
    hasRerouted && 'rerouted falsely',
    ...lateManeuvers.map(({ type, distanceM }) => `${type} at ${Math.round(distanceM)} m was not announced in time`),
  ].filter(Boolean)
  return { outcome: faults.length > 0 ? 'mismatch' : 'match', description: `seed ${seed}: ${faults.join(', ')}` }
}

const printRerouteDelays = (startEvent: string, delaysS: number[]): void => {
  const timelyCount = delaysS.filter((delayS) => delayS <= REROUTE_TARGET_S).length
  const [medianS, maxS] = [50, 100].map((percentile) => getPercentile(delaysS, percentile).toFixed(1))
  console.log(`Wrong turns, timed from ${startEvent}: median ${medianS} s, max ${maxS} s`)
  console.log(`  ${timelyCount} of ${delaysS.length} rerouted within ${REROUTE_TARGET_S} s`)
}

const evaluateGuidance: EvaluationSuite = (casesPath) => {
  const { firstSeed, driveCount, noise, towns } = readJsonCases(casesPath, casesSchema)
  const router = openPackRouter(getPackDirectory())
  const results: CaseResult[] = []
  const rerouteDelays: RerouteDelay[] = []
  let totalKm = 0
  let maneuverCount = 0

  for (let seed = firstSeed; seed < firstSeed + driveCount; seed++) {
    const route = createSeededRoute(router, towns, seed)
    const cars = [...simulateDrive(route)]
    results.push(toCaseResult(seed, runDrive(route, cars, createNoisyReceiver(noise, seed))))
    totalKm += route.distanceM / 1000
    maneuverCount += route.maneuvers.length - 2

    const approach = cars.slice(0, cars.length / 2)
    const wrongTurn = findWrongTurn(router, route, approach[approach.length - 1])
    if (wrongTurn) {
      rerouteDelays.push(measureRerouteDelay(route, approach, wrongTurn, createNoisyReceiver(noise, seed)))
    }
  }

  console.log(`${Math.round(totalKm)} km, ${maneuverCount} manoeuvres`)
  if (rerouteDelays.length > 0) {
    printRerouteDelays(
      'the junction',
      rerouteDelays.map(({ fromJunctionS }) => fromJunctionS),
    )
    printRerouteDelays(
      `${CLEARANCE_M} m off the route`,
      rerouteDelays.map(({ fromClearanceS }) => fromClearanceS),
    )
  }
  printCaseResults(results)
}

export default evaluateGuidance
