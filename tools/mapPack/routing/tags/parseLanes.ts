import type { TurnDirection } from '../../../../mobile/domain/routing/DrivingRoute'
import type { MappedLane } from '../../../../mobile/domain/routing/graph/laneMasks'
import type { OsmTags } from '../../osm/OsmElement'
import { CAR_ACCESS_KEYS, parseAccessValue, type WayDirection } from './access'

/** Any other marking, such as `through`, `none` or `merge_to_left`, continues straight on. */
const ARROWS = new Map<string, TurnDirection>([
  ['reverse', 'uTurn'],
  ['sharp_left', 'sharpLeft'],
  ['left', 'left'],
  ['slight_left', 'slightLeft'],
  ['slight_right', 'slightRight'],
  ['right', 'right'],
  ['sharp_right', 'sharpRight'],
])

const BUS_KEYS = ['bus', 'psv']

/** The turn lanes in `direction`, from left to right. A tag without a direction applies only to a one-way road. */
export const parseLanes = (tags: OsmTags, direction: WayDirection, isOneWay: boolean): MappedLane[] => {
  const getLaneValues = (key: string): string[] =>
    (tags[`${key}:lanes:${direction}`] ?? (isOneWay ? tags[`${key}:lanes`] : undefined))?.split('|') ?? []

  const isOpenToCars = (laneIndex: number): boolean => {
    const access = CAR_ACCESS_KEYS.map((key) => parseAccessValue(getLaneValues(key)[laneIndex])).find(Boolean)
    return access ? access !== 'closed' : !BUS_KEYS.some((key) => getLaneValues(key)[laneIndex] === 'designated')
  }

  return getLaneValues('turn').map((markings, laneIndex) => ({
    directions: markings.split(';').map((marking) => ARROWS.get(marking.trim()) ?? 'straight'),
    isOpen: isOpenToCars(laneIndex),
  }))
}
