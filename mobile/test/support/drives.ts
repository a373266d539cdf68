import { movePoint } from '../../domain/geo/bearing'
import { advanceGuidance, createGuidance } from '../../domain/guidance/guidanceMachine'
import { getChordBearingDeg } from '../../domain/guidance/routeLookup'
import { getPointAtDistance } from '../../domain/routing/routeGeometry'
import { composeSentence } from '../../domain/voice/Prompt'
import { createFakeRoute } from '../fakes/createFakeRouter'

export const getGridPoint = (eastM, northM) => movePoint(movePoint({ lat: 41.7, lon: 44.8 }, 0, northM), 90, eastM)

/** `points` are pairs of metres east and north. */
export const createGridRoute = (points, fields?) =>
  createFakeRoute(
    points.map(([eastM, northM]) => getGridPoint(eastM, northM)),
    fields,
  )

/** 5 km due north. */
export const createStraightRoute = (fields?) =>
  createGridRoute(
    [
      [0, 0],
      [0, 5000],
    ],
    fields,
  )

/** 2.5 km north, a right turn, and 1 km east. */
export const createCornerRoute = (maneuverFields?, fields?) =>
  createGridRoute(
    [
      [0, 0],
      [0, 2500],
      [1000, 2500],
    ],
    {
      maneuvers: [{ type: 'turn', direction: 'right', distanceM: 2500, ...maneuverFields }],
      ...fields,
    },
  )

/** A hazard on a route that runs due north. */
export const createHazard = (type, distanceM, limitKmh = null) => ({
  type,
  distanceM,
  location: getGridPoint(0, distanceM),
  limitKmh,
  elevationM: null,
})

/** The fields of one exact fix a second, from `startM` to `endM` along `road`. */
export const listMotions = ({ geometry }, startM, endM, speedMps = 15) =>
  Array.from({ length: Math.floor((endM - startM) / speedMps) + 1 }, (_, second) => {
    const distanceM = startM + second * speedMps
    const courseDeg = getChordBearingDeg(geometry, distanceM - 1, distanceM + 1)
    return { location: getPointAtDistance(geometry, distanceM), speedMps, courseDeg }
  })

/** Runs the state machine, one event a second, and records what it asks for. */
export const startDrive = (route) => {
  const drive = {
    state: createGuidance(route, 0),
    timeMs: 0,
    sentences: [],
    rerouteRequests: [],

    applyStep: ({ state, prompts, rerouteFrom }) => {
      drive.state = state
      drive.sentences.push(...prompts.map((prompt) => composeSentence(prompt, state.odometerM)))
      drive.rerouteRequests.push(...(rerouteFrom ? [rerouteFrom] : []))
      return drive
    },

    sendFix: (fields) => {
      drive.timeMs += 1000
      const fix = { accuracyM: 5, speedMps: 15, courseDeg: 0, timestampMs: drive.timeMs, ...fields }
      return drive.applyStep(advanceGuidance(drive.state, { type: 'location', fix, timeMs: drive.timeMs }))
    },

    sendTicks: (tickCount) => {
      for (let tick = 0; tick < tickCount; tick++) {
        drive.timeMs += 1000
        drive.applyStep(advanceGuidance(drive.state, { type: 'clockTick', timeMs: drive.timeMs }))
      }
      return drive
    },

    followRoad: (road, startM, endM, speedMps?) => {
      listMotions(road, startM, endM, speedMps).forEach(drive.sendFix)
      return drive
    },

    followRoute: (startM, endM, speedMps?) => drive.followRoad(drive.state.route, startM, endM, speedMps),

    listSentencesWith: (clipId) => drive.sentences.filter((sentence) => sentence.includes(clipId)),
  }
  return drive
}
