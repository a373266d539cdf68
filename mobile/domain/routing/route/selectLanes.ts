import type { Lane, TurnDirection } from '../DrivingRoute'
import type { MappedLane } from '../graph/laneMasks'

/** The arrows that can stand for a manoeuvre's direction, best first. */
const MATCHING_ARROWS: Record<TurnDirection, TurnDirection[]> = {
  uTurn: ['uTurn', 'sharpLeft', 'left', 'slightLeft'],
  sharpLeft: ['sharpLeft', 'left', 'uTurn'],
  left: ['left', 'sharpLeft', 'slightLeft'],
  slightLeft: ['slightLeft', 'left', 'straight'],
  straight: ['straight'],
  slightRight: ['slightRight', 'right', 'straight'],
  right: ['right', 'sharpRight', 'slightRight'],
  sharpRight: ['sharpRight', 'right'],
}

/** Marks the lanes that lead in `direction`. Returns none when no arrow fits, since they describe another junction. */
export const selectLanes = (lanes: MappedLane[], direction: TurnDirection): Lane[] => {
  const hasArrow = (lane: MappedLane, arrow: TurnDirection): boolean => lane.isOpen && lane.directions.includes(arrow)
  const activeArrow = MATCHING_ARROWS[direction].find((arrow) => lanes.some((lane) => hasArrow(lane, arrow)))
  if (!activeArrow) {
    return []
  }
  return lanes.map((lane) => ({
    directions: lane.directions,
    activeDirection: hasArrow(lane, activeArrow) ? activeArrow : null,
  }))
}
