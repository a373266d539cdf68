// The car takes arrows only as image files. `npm run assets:build` renders the phone's arrows under these names.
import { getInstruction } from '@/domain/guidance/instruction'
import type { Lane, Maneuver, TurnDirection } from '@/domain/routing/DrivingRoute'

export const getManeuverImageName = (maneuver: Maneuver): string =>
  maneuver.type === 'roundabout' ? `roundabout_${maneuver.direction}` : getInstruction(maneuver)

/** The one arrow that stands for a lane. */
export const getMainDirection = ({ directions, activeDirection }: Lane): TurnDirection =>
  activeDirection ?? (directions.length === 0 || directions.includes('straight') ? 'straight' : directions[0])

export const getLaneImageName = (lane: Lane): string =>
  `${lane.activeDirection ? 'activeLane' : 'inactiveLane'}_${getMainDirection(lane)}`
