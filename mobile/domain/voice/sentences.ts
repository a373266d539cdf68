import { getInstruction } from '../guidance/instruction'
import type { Lane, Maneuver } from '../routing/DrivingRoute'
import { isClipId, type ClipId } from './phrases'

const SPOKEN_DISTANCES_M = [30, 50, 70, 100, 150, 200, 300, 400, 500, 600, 700, 800, 900, 1000, 1500, 2000] as const
const SPOKEN_ROAD_LENGTHS_KM = [200, 150, 100, 70, 50, 30, 20, 10, 5, 3] as const

/** The nearest distance that has a clip. */
export const roundToSpokenDistanceM = (distanceM: number): (typeof SPOKEN_DISTANCES_M)[number] =>
  SPOKEN_DISTANCES_M.reduce((nearestM, candidateM) =>
    Math.abs(candidateM - distanceM) < Math.abs(nearestM - distanceM) ? candidateM : nearestM,
  )

export const getDistanceClip = (distanceM: number): ClipId => `in${roundToSpokenDistanceM(distanceM)}`

export const getManeuverClip = (maneuver: Maneuver): ClipId => {
  const exitClip = maneuver.roundaboutExit && `exit${maneuver.roundaboutExit.exitNumber}`
  return exitClip && isClipId(exitClip) ? exitClip : getInstruction(maneuver)
}

/** Empty when every lane or no lane leads along the route. */
export const listLaneClips = (lanes: Lane[]): ClipId[] => {
  const areActive = lanes.map(({ activeDirection }) => activeDirection !== null)
  if (!areActive.includes(true) || !areActive.includes(false)) {
    return []
  }
  if (areActive[areActive.length - 1]) {
    return ['useRightLane']
  }
  return [areActive[0] ? 'useLeftLane' : 'useMiddleLane']
}

/** Empty for a limit that has no clip: a rounded limit would be a wrong one. */
export const listSpeedLimitClips = (limitKmh: number | null): ClipId[] => {
  const limitClip = `limit${limitKmh}`
  return isClipId(limitClip) ? ['speedLimit', limitClip] : []
}

/** "Follow this road for more than 20 km". Empty for a road that is too short to mention. */
export const listFollowRoadClips = (lengthM: number): ClipId[] => {
  const lengthKm = SPOKEN_ROAD_LENGTHS_KM.find((candidateKm) => candidateKm * 1000 < lengthM)
  return lengthKm ? ['followRoad', `over${lengthKm}Km`] : []
}
