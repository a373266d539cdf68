import type { LatLon } from '../../../../mobile/domain/geo/LatLon'
import type { HazardType } from '../../../../mobile/domain/routing/DrivingRoute'
import type { EdgeHazard } from '../../../../mobile/domain/routing/graph/EdgeAnnotations'
import type { OsmData } from '../../osm/OsmData'
import type { OsmTags } from '../../osm/OsmElement'
import { measureRoad } from '../network/measureRoad'
import { findCameras } from './findCameras'
import type { RoadMatcher } from './RoadMatcher'

const SPEED_BUMP_VALUES = ['yes', 'bump', 'mini_bumps', 'hump', 'table', 'cushion']
const PASS_RADIUS_M = 150
const MAX_PASS_ELEVATION_M = 5000

const getHazardType = (tags: OsmTags): HazardType | null => {
  if (tags.railway === 'level_crossing') {
    return 'levelCrossing'
  }
  if (tags.mountain_pass === 'yes') {
    return 'mountainPass'
  }
  return SPEED_BUMP_VALUES.includes(tags.traffic_calming ?? '') ? 'speedBump' : null
}

const parseElevationM = (value = ''): number | null => {
  const elevationM = Math.round(Number.parseFloat(value))
  return elevationM > 0 && elevationM <= MAX_PASS_ELEVATION_M ? elevationM : null
}

const matchHazard = (matcher: RoadMatcher, point: LatLon, tags: OsmTags): EdgeHazard[] => {
  const type = getHazardType(tags)
  if (!type) {
    return []
  }
  const isPass = type === 'mountainPass'
  const elevationM = isPass ? parseElevationM(tags.ele) : null
  return matcher
    .matchPoint(point, isPass ? PASS_RADIUS_M : undefined)
    .map(({ edge, offsetM }) => ({ type, edge, offsetM, limitKmh: null, elevationM }))
}

export const findHazards = (osm: OsmData, matcher: RoadMatcher): EdgeHazard[] => [
  ...findCameras(osm, matcher),
  ...[...osm.getNodes(['railway', 'mountain_pass', 'traffic_calming'])].flatMap((node) =>
    matchHazard(matcher, node, node.tags),
  ),
  ...[...osm.getWays(['traffic_calming'])].flatMap(({ nodeIndexes, tags }) =>
    matchHazard(matcher, measureRoad(osm.getPoints(nodeIndexes)).midpoint, tags),
  ),
]
