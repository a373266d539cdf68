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

/** Drives `approach` and then the detour. Returns the time from the junction to the request for a new route. */
export const measureRerouteDelayS = (
  route: DrivingRoute,
  approach: SimulatedCar[],
  { detour, departureM }: WrongTurn,
  receiveFix: Receiver,
): number => {
  const start = { ...approach[approach.length - 1], distanceM: 0 }
  const detourCars = [start, ...simulateDrive(detour, start)]
  const index = detourCars.findIndex(({ distanceM }) => distanceM > departureM)
  const [before, after] = detourCars.slice(index - 1)
  const departureS =
    approach.length + index - 2 + (departureM - before.distanceM) / (after.distanceM - before.distanceM)

  for (const { rerouteFrom, second } of replayCars(route, [...approach, ...detourCars.slice(1)], receiveFix)) {
    if (rerouteFrom && second > departureS) {
      return second - departureS
    }
  }
  return Infinity
}
