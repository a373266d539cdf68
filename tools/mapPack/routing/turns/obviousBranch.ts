import { isStreet, ROAD_TIERS, type RoadClass } from '../../../../mobile/domain/routing/roadClass'
import type { WayAttributes } from '../tags/parseWayAttributes'
import type { Branch } from './Branch'

/** How large a road looks. Drivers tell roads apart by a difference of 2, or of 1 while they stay on their own. */
const PROMINENCE: Record<RoadClass, number> = {
  motorway: 8,
  trunk: 7,
  primary: 6,
  secondary: 5,
  tertiary: 4,
  unclassified: 2,
  residential: 2,
  livingStreet: 1,
  service: 0,
  track: 0,
}

const MIN_SIDE_STREET_PROMINENCE_DROP = 2
const MAX_AHEAD_DEG = 25
const MAX_BEND_DEG = 50
/** Rather than go straight into a side street, a driver follows a main road round a corner this sharp. */
const MAX_MAIN_ROAD_CORNER_DEG = 100
/** How much straighter than each alternative a branch must be for a driver to follow it unprompted. */
const STRAIGHTNESS_MARGIN_DEG = 30
const SAME_ROAD_STRAIGHTNESS_MARGIN_DEG = 15

const getProminence = (way: WayAttributes): number => PROMINENCE[way.roadClass]

/** A label is a street name or a road number. */
const hasSameLabel = (left: WayAttributes, right: WayAttributes): boolean =>
  (left.streetName !== null && left.streetName.ka === right.streetName?.ka) ||
  (left.roadNumber !== null && left.roadNumber.ka === right.roadNumber?.ka)

const hasSameClass = (left: WayAttributes, right: WayAttributes): boolean =>
  left.roadClass === right.roadClass && left.isLink === right.isLink

/** The branches, drivable or not, that look as important as the path from `from` to `chosen`. */
const findComparableBranches = (from: WayAttributes, chosen: Branch, others: Branch[]): Branch[] => {
  const staysOnRoad = hasSameClass(from, chosen.way) || hasSameLabel(from, chosen.way)
  const pathProminence = Math.min(getProminence(from), getProminence(chosen.way))
  const isOnMainLine = !from.isLink && !chosen.way.isLink
  return others.filter(({ way, angleDeg }) => {
    const isStraighter = Math.abs(angleDeg) < Math.abs(chosen.angleDeg)
    const isSideLink = isOnMainLine && way.isLink && (staysOnRoad || !isStraighter)
    const isMainRoadAhead = isStraighter && ROAD_TIERS[way.roadClass] !== 'local'
    const minProminence = staysOnRoad && !isMainRoadAhead ? pathProminence : pathProminence - 1
    return getProminence(way) >= minProminence && !isSideLink
  })
}

/** The branches that a driver could take for the way ahead. */
export const findAlternatives = (from: WayAttributes, chosen: Branch, others: Branch[]): Branch[] =>
  findComparableBranches(from, chosen, others).filter(({ isDrivable }) => isDrivable)

/** A sharp change of direction is a mere bend when only lesser roads join, and no street goes straight on. */
const isBendOfRoad = (from: WayAttributes, chosen: Branch, others: Branch[]): boolean =>
  findComparableBranches(from, chosen, others).length === 0 &&
  !others.some(
    ({ way, isDrivable, angleDeg }) => isDrivable && isStreet(way.roadClass) && Math.abs(angleDeg) <= MAX_AHEAD_DEG,
  )

/** True when `alternative` carries on the road that the car is on, and `chosen` is a lesser road or a link. */
const leavesMainRoad = (from: WayAttributes, chosen: Branch, alternative: Branch): boolean => {
  const prominenceDrop = getProminence(from) - getProminence(chosen.way)
  const isLesserRoad = prominenceDrop > 0 || (chosen.way.isLink && !from.isLink)
  const maxBendDeg = prominenceDrop >= MIN_SIDE_STREET_PROMINENCE_DROP ? MAX_MAIN_ROAD_CORNER_DEG : MAX_BEND_DEG
  return isLesserRoad && hasSameClass(from, alternative.way) && Math.abs(alternative.angleDeg) <= maxBendDeg
}

const isMoreObvious = (from: WayAttributes, chosen: Branch, alternative: Branch): boolean => {
  const marginDeg = Math.abs(alternative.angleDeg) - Math.abs(chosen.angleDeg)
  if (hasSameLabel(from, chosen.way) && !hasSameLabel(from, alternative.way)) {
    return marginDeg >= SAME_ROAD_STRAIGHTNESS_MARGIN_DEG
  }
  return marginDeg >= STRAIGHTNESS_MARGIN_DEG && !leavesMainRoad(from, chosen, alternative)
}

/** True when a driver who is told nothing takes `chosen`. */
export const isObviousBranch = (from: WayAttributes, chosen: Branch, others: Branch[]): boolean =>
  Math.abs(chosen.angleDeg) > MAX_BEND_DEG
    ? isBendOfRoad(from, chosen, others)
    : findAlternatives(from, chosen, others).every((alternative) => isMoreObvious(from, chosen, alternative))
