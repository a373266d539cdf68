import type { LocalizedName } from '../../../../mobile/domain/mapPack/LocalizedName'
import type { MappedLane } from '../../../../mobile/domain/routing/graph/laneMasks'
import { isStreet, ROAD_CLASSES, type RoadClass } from '../../../../mobile/domain/routing/roadClass'
import { localizeName } from '../../localizeName'
import type { OsmTags } from '../../osm/OsmElement'
import { type Access, getWayAccess, isRoundabout, type WayDirection } from './access'
import { parseLanes } from './parseLanes'
import { isRough, isSeasonal, isUnpaved, needsFourWheelDrive } from './roadCondition'
import { parseSpeedLimitKmh } from './speedLimit'

export interface DirectionAttributes {
  access: Access
  limitKmh: number | null
  lanes: MappedLane[]
}

export interface WayAttributes extends Record<WayDirection, DirectionAttributes> {
  roadClass: RoadClass
  isLink: boolean
  /** At least one direction is closed. */
  isOneWay: boolean
  isRoundabout: boolean
  /** A driveway, parking aisle or drive-through. */
  isPropertyAccess: boolean
  isBridge: boolean
  isTunnel: boolean
  /** Both directions share one lane. */
  isSingleLane: boolean
  /** Cobbled or potholed. */
  isRough: boolean
  isUnpaved: boolean
  isFourWheelDrive: boolean
  isSeasonal: boolean
  streetName: LocalizedName | null
  roadNumber: LocalizedName | null
}

const OTHER_HIGHWAY_VALUES = new Map<string, RoadClass>([
  ['living_street', 'livingStreet'],
  ['road', 'unclassified'],
])

const PROPERTY_ACCESS_SERVICES = ['driveway', 'parking_aisle', 'drive-through']

const parseRoadClass = (highway: string): RoadClass | undefined =>
  OTHER_HIGHWAY_VALUES.get(highway) ?? ROAD_CLASSES.find((name) => highway === name || highway === `${name}_link`)

const isRoadway = (tags: OsmTags): boolean =>
  tags.area !== 'yes' &&
  tags.smoothness !== 'impassable' &&
  tags.impassable !== 'yes' &&
  tags.service !== 'emergency_access'

/** `ს 1` becomes `ს1`, `S1` and `С1`. Of several numbers, the first counts. */
const parseRoadNumber = (ref: string | undefined): LocalizedName | null =>
  localizeName({ name: ref?.split(';')[0].replace(/[\s-]/g, '') })

/**
 * Returns null for a way that is no road for cars. A street that is closed in both directions is kept, because a
 * driver needs an instruction where it looks like the way ahead.
 */
export const parseWayAttributes = (tags: OsmTags): WayAttributes | null => {
  const { highway = '', bridge = 'no', tunnel = 'no' } = tags
  const roadClass = parseRoadClass(highway)
  if (!roadClass || !isRoadway(tags)) {
    return null
  }
  const access = { forward: getWayAccess(tags, 'forward'), backward: getWayAccess(tags, 'backward') }
  if (access.forward === 'closed' && access.backward === 'closed' && !isStreet(roadClass)) {
    return null
  }

  const isOneWay = access.forward === 'closed' || access.backward === 'closed'
  const parseDirection = (direction: WayDirection): DirectionAttributes => ({
    access: access[direction],
    limitKmh: parseSpeedLimitKmh(tags[`maxspeed:${direction}`] ?? tags.maxspeed ?? tags['maxspeed:type']),
    lanes: access[direction] === 'closed' ? [] : parseLanes(tags, direction, isOneWay),
  })
  return {
    roadClass,
    isLink: highway.endsWith('_link'),
    isOneWay,
    isRoundabout: isRoundabout(tags),
    isPropertyAccess: PROPERTY_ACCESS_SERVICES.includes(tags.service ?? ''),
    isBridge: bridge !== 'no',
    isTunnel: tunnel === 'yes' || tunnel === 'avalanche_protector',
    isSingleLane: !isOneWay && (tags.lanes === '1' || tags.narrow === 'yes'),
    isRough: isRough(tags),
    isUnpaved: isUnpaved(tags),
    isFourWheelDrive: needsFourWheelDrive(tags),
    isSeasonal: isSeasonal(tags),
    streetName: localizeName(tags),
    roadNumber: parseRoadNumber(tags.ref),
    forward: parseDirection('forward'),
    backward: parseDirection('backward'),
  }
}
