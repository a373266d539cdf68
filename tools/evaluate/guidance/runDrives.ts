import type { WrongTurn } from '../../../mobile/dev/simulation/findWrongTurn'
import type { Receiver } from '../../../mobile/dev/simulation/gpsNoise'
import { simulateDrive, type SimulatedCar } from '../../../mobile/dev/simulation/simulateDrive'
import { advanceGuidance, createGuidance } from '../../../mobile/domain/guidance/guidanceMachine'
import type { GuidanceStep } from '../../../mobile/domain/guidance/GuidanceState'
import type { DrivingRoute, Maneuver } from '../../../mobile/domain/routing/DrivingRoute'
import { createStatusPrompt, type SentencePart } from '../../../mobile/domain/voice/Prompt'
import { getManeuverClip } from '../../../mobile/domain/voice/sentences'
import { createSimulatedSpeaker } from './createSimulatedSpeaker'

/** The car stands for this long before it sets off, and again at the destination. */
const STANDSTILL_S = 6
/** A clip counts for a manoeuvre only if it ends within this distance before it. */
const MAX_ANNOUNCEMENT_LEAD_M = 800

export interface DriveResult {
  hasArrived: boolean
  hasRerouted: boolean
  lateManeuvers: Maneuver[]
}

/** Twice the GPS noise. A slip road can stay closer to the route than this for many seconds. */
export const CLEARANCE_M = 20

export interface RerouteDelay {
  fromJunctionS: number
  /** From the moment when the car is `CLEARANCE_M` from the route. */
  fromClearanceS: number
}

function* replayCars(
  route: DrivingRoute,
  cars: SimulatedCar[],
  receiveFix: Receiver,
): Generator<GuidanceStep & { second: number }> {
  let state = createGuidance(route, 0)
  for (const [second, car] of cars.entries()) {
    const timeMs = second * 1000
    const step = advanceGuidance(state, { type: 'location', fix: receiveFix(car, timeMs), timeMs })
    state = step.state
    yield { ...step, second }
  }
}

const standStill = (car: SimulatedCar): SimulatedCar[] => Array(STANDSTILL_S).fill({ ...car, speedMps: 0 })

/** Each manoeuvre needs a clip of its own, in route order, that ended before the car truly reached it. */
const listLateManeuvers = (route: DrivingRoute, spoken: { part: SentencePart; carM: number }[]): Maneuver[] => {
  let usedIndex = -1
  return route.maneuvers.slice(1, -1).filter((maneuver) => {
    const clipIndex = spoken.findIndex(({ part, carM }, index) => {
      const leadM = maneuver.distanceM - carM
      return index > usedIndex && part === getManeuverClip(maneuver) && leadM >= 0 && leadM <= MAX_ANNOUNCEMENT_LEAD_M
    })
    usedIndex = Math.max(usedIndex, clipIndex)
    return clipIndex < 0
  })
}

export const runDrive = (route: DrivingRoute, cars: SimulatedCar[], receiveFix: Receiver): DriveResult => {
  const allCars = [...standStill({ ...cars[0], distanceM: 0 }), ...cars, ...standStill(cars[cars.length - 1])]
  const speakPrompts = createSimulatedSpeaker()
  const spoken: { part: SentencePart; carM: number }[] = []
  let hasArrived = false
  let hasRerouted = false

  speakPrompts([createStatusPrompt('depart', 0)], 0, 0)
  for (const { state, prompts, rerouteFrom, second } of replayCars(route, allCars, receiveFix)) {
    const carM = allCars[second].distanceM
    spoken.push(...speakPrompts(prompts, state.odometerM, second * 1000).map((part) => ({ part, carM })))
    hasArrived = state.status === 'arrived'
    hasRerouted ||= rerouteFrom !== undefined
  }
  return { hasArrived, hasRerouted, lateManeuvers: listLateManeuvers(route, spoken) }
}

/** The time at which `values`, one a second, first exceed `threshold`. */
const findCrossingS = (values: number[], threshold: number): number => {
  const index = values.findIndex((value) => value > threshold)
  return index - (values[index] - threshold) / (values[index] - values[index - 1])
}

/** Drives `approach` and then the detour, and measures how long guidance takes to ask for a new route. */
export const measureRerouteDelay = (
  route: DrivingRoute,
  approach: SimulatedCar[],
  { detour, departureM, getOffsetM }: WrongTurn,
  receiveFix: Receiver,
): RerouteDelay => {
  const startS = approach.length - 1
  const start = { ...approach[startS], distanceM: 0 }
  const detourCars = [start, ...simulateDrive(detour, start)]
  const junctionS =
    startS +
    findCrossingS(
      detourCars.map(({ distanceM }) => distanceM),
      departureM,
    )
  const clearanceS =
    startS +
    findCrossingS(
      detourCars.map(({ location }) => getOffsetM(location)),
      CLEARANCE_M,
    )

  const steps = [...replayCars(route, [...approach, ...detourCars.slice(1)], receiveFix)]
  const rerouteS = steps.find(({ rerouteFrom, second }) => rerouteFrom && second > junctionS)?.second ?? Infinity
  return { fromJunctionS: rerouteS - junctionS, fromClearanceS: rerouteS - clearanceS }
}
