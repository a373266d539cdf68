import type { OsmTags } from '../../osm/OsmElement'

/** From most to least permissive. `destination` roads may start or end a route, but carry no through traffic. */
const ACCESS_LEVELS = ['open', 'destination', 'closed'] as const

export type Access = (typeof ACCESS_LEVELS)[number]

export type WayDirection = 'forward' | 'backward'

/** From most to least specific. */
export const CAR_ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access']

const ACCESS_VALUES: Record<Access, string[]> = {
  open: ['yes', 'permissive', 'designated', 'official'],
  destination: ['destination', 'customers', 'delivery', 'permit', 'residents', 'discouraged'],
  closed: ['no', 'private', 'military', 'agricultural', 'forestry', 'emergency', 'psv', 'bus'],
}

const GATES = ['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'border_control', 'checkpoint', 'yes']
const PASSABLE_BARRIERS = ['no', 'entrance', 'cattle_grid', 'toll_booth', 'height_restrictor', 'arch', 'kerb']

/** The most permissive of the values in a list such as `agricultural;destination`. Undefined for an unknown value. */
export const parseAccessValue = (value: string | undefined): Access | undefined => {
  if (value === undefined) {
    return undefined
  }
  const values = value.split(';').map((item) => item.trim())
  return ACCESS_LEVELS.find((access) => values.some((item) => ACCESS_VALUES[access].includes(item)))
}

const findTaggedAccess = (tags: OsmTags, direction?: WayDirection): Access | undefined => {
  for (const key of CAR_ACCESS_KEYS) {
    const access = parseAccessValue(direction && tags[`${key}:${direction}`]) ?? parseAccessValue(tags[key])
    if (access) {
      return access
    }
  }
  return undefined
}

export const isRoundabout = (tags: OsmTags): boolean => tags.junction === 'roundabout' || tags.junction === 'circular'

const isAllowedByOneWay = (tags: OsmTags, direction: WayDirection): boolean => {
  const impliedValue = isRoundabout(tags) || tags.highway === 'motorway' ? 'yes' : 'no'
  switch (tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway ?? impliedValue) {
    case 'yes':
    case 'true':
    case '1':
      return direction === 'forward'
    case '-1':
    case 'reverse':
      return direction === 'backward'
    case 'reversible':
      return false
    default:
      return true
  }
}

export const getWayAccess = (tags: OsmTags, direction: WayDirection): Access =>
  isAllowedByOneWay(tags, direction) ? (findTaggedAccess(tags, direction) ?? 'open') : 'closed'

/** A gate without access tags may be shut, so it gives `destination`. An unknown kind of barrier is `closed`. */
export const getBarrierAccess = (tags: OsmTags): Access => {
  const { barrier = 'no', locked, bollard } = tags
  if (locked === 'yes') {
    return 'closed'
  }
  const taggedAccess = findTaggedAccess(tags)
  if (taggedAccess) {
    return taggedAccess
  }
  if (GATES.includes(barrier) || bollard === 'rising') {
    return 'destination'
  }
  return PASSABLE_BARRIERS.includes(barrier) ? 'open' : 'closed'
}
