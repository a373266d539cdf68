// Shapes on a grid of GRID_SIZE by GRID_SIZE. The car comes from the bottom edge.
import { RADIANS_PER_DEGREE } from '@/domain/geo/distance'
import type { Maneuver, TurnDirection } from '@/domain/routing/DrivingRoute'

export const GRID_SIZE = 48

export interface ArrowShape {
  path: string
  /** The middle of the arrowhead's base, and its direction clockwise from up. */
  head: { x: number; y: number; angleDeg: number }
  /** The roads that the route does not take. */
  otherRoadsPath?: string
  isMirrored?: boolean
  isThin?: boolean
}

const mirrorShape = (shape: ArrowShape): ArrowShape => ({ ...shape, isMirrored: true })

const STRAIGHT = { path: 'M24 45V17', head: { x: 24, y: 17, angleDeg: 0 } }
const SLIGHT_RIGHT = { path: 'M17 45V31Q17 26 20.5 22.5L27 16', head: { x: 27, y: 16, angleDeg: 45 } }
const RIGHT = { path: 'M11 45V26Q11 17 20 17H30', head: { x: 30, y: 17, angleDeg: 90 } }
const SHARP_RIGHT = { path: 'M11 45V14C11 8 16 7 19.5 10.5L31 22', head: { x: 31, y: 22, angleDeg: 135 } }
const RAMP_RIGHT = {
  path: 'M14 45V38Q14 33 17.5 29.5L30 17',
  head: { x: 30, y: 17, angleDeg: 45 },
  otherRoadsPath: 'M14 40V5',
}
const FORK_MIDDLE = { ...STRAIGHT, otherRoadsPath: 'M7 21L24 38L41 21' }
const FORK_RIGHT = {
  path: 'M22 45V33Q22 28 25 24L31 16',
  head: { x: 31, y: 16, angleDeg: 37 },
  otherRoadsPath: 'M22 33Q22 28 19 24L8 9',
}

const TURN_SHAPES: Record<TurnDirection, ArrowShape> = {
  uTurn: { path: 'M36 45V17A10 10 0 0 0 16 17V26', head: { x: 16, y: 26, angleDeg: 180 } },
  sharpLeft: mirrorShape(SHARP_RIGHT),
  left: mirrorShape(RIGHT),
  slightLeft: mirrorShape(SLIGHT_RIGHT),
  straight: STRAIGHT,
  slightRight: SLIGHT_RIGHT,
  right: RIGHT,
  sharpRight: SHARP_RIGHT,
}

const LANE_SLIGHT_RIGHT = {
  path: 'M24 45V32Q24 27 27.5 23.5L36 15',
  head: { x: 36, y: 15, angleDeg: 45 },
  isThin: true,
}
const LANE_RIGHT = { path: 'M24 45V32Q24 23 33 23H37', head: { x: 37, y: 23, angleDeg: 90 }, isThin: true }
const LANE_SHARP_RIGHT = { path: 'M24 45V24Q24 15 30 21L38 29', head: { x: 38, y: 29, angleDeg: 135 }, isThin: true }

/** These share one stem, so that the arrows of a lane can be drawn over each other. */
export const LANE_SHAPES: Record<TurnDirection, ArrowShape> = {
  uTurn: { path: 'M24 45V24A7.5 7.5 0 0 0 9 24V31', head: { x: 9, y: 31, angleDeg: 180 }, isThin: true },
  sharpLeft: mirrorShape(LANE_SHARP_RIGHT),
  left: mirrorShape(LANE_RIGHT),
  slightLeft: mirrorShape(LANE_SLIGHT_RIGHT),
  straight: { path: 'M24 45V12', head: { x: 24, y: 12, angleDeg: 0 }, isThin: true },
  slightRight: LANE_SLIGHT_RIGHT,
  right: LANE_RIGHT,
  sharpRight: LANE_SHARP_RIGHT,
}

const EXIT_ANGLES_DEG: Record<TurnDirection, number> = {
  uTurn: -140,
  sharpLeft: -125,
  left: -90,
  slightLeft: -45,
  straight: 0,
  slightRight: 45,
  right: 90,
  sharpRight: 125,
}

/** Traffic circles anticlockwise, on a ring of radius 10 in the middle of the grid. */
const createRoundaboutShape = (angleDeg: number): ArrowShape => {
  const getExitPoint = (radius: number): { x: number; y: number } => ({
    x: GRID_SIZE / 2 + radius * Math.sin(angleDeg * RADIANS_PER_DEGREE),
    y: GRID_SIZE / 2 - radius * Math.cos(angleDeg * RADIANS_PER_DEGREE),
  })
  const ringPoint = getExitPoint(10)
  const headPoint = getExitPoint(14.5)
  const largeArcFlag = angleDeg < 0 ? 1 : 0
  return {
    path: `M24 47V34A10 10 0 ${largeArcFlag} 0 ${ringPoint.x} ${ringPoint.y}L${headPoint.x} ${headPoint.y}`,
    head: { ...headPoint, angleDeg },
    otherRoadsPath: 'M24 34A10 10 0 0 0 24 14A10 10 0 0 0 24 34',
    isThin: true,
  }
}

export const getManeuverShape = ({ type, direction }: Maneuver): ArrowShape => {
  const { isMirrored } = TURN_SHAPES[direction]
  switch (type) {
    case 'roundabout':
      return createRoundaboutShape(EXIT_ANGLES_DEG[direction])
    case 'fork':
      return direction === 'straight' ? FORK_MIDDLE : { ...FORK_RIGHT, isMirrored }
    case 'onRamp':
    case 'offRamp':
      return { ...RAMP_RIGHT, isMirrored }
    case 'uTurn':
      return TURN_SHAPES.uTurn
    default:
      return TURN_SHAPES[direction]
  }
}
