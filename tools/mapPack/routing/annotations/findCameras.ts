import { getBearingDeg, getBearingDifferenceDeg } from '../../../../mobile/domain/geo/bearing'
import type { EdgeHazard } from '../../../../mobile/domain/routing/graph/EdgeAnnotations'
import { isForwardEdge } from '../../../../mobile/domain/routing/graph/edges'
import type { EdgePosition } from '../../../../mobile/domain/routing/graph/findEdgePositions'
import { findMemberNodes } from '../../osm/members'
import type { OsmData, OsmNode } from '../../osm/OsmData'
import { parseSpeedLimitKmh } from '../tags/speedLimit'
import type { RoadMatcher } from './RoadMatcher'

export const CAMERA_RADIUS_M = 40
const MAX_AIM_ERROR_DEG = 70
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ')

interface Camera {
  node: OsmNode
  limitKmh: number | null
  /** The directions of travel that its enforcement relations name. */
  relationBearingsDeg: number[]
}

const listCameras = (osm: OsmData): Camera[] => {
  const cameras = new Map<number, Camera>()
  const addCamera = (node: OsmNode): Camera => {
    const limitKmh = parseSpeedLimitKmh(node.tags.maxspeed)
    const camera = cameras.get(node.id) ?? { node, limitKmh, relationBearingsDeg: [] }
    cameras.set(node.id, camera)
    return camera
  }

  for (const node of osm.getNodes(['highway'])) {
    if (node.tags.highway === 'speed_camera') {
      addCamera(node)
    }
  }
  for (const relation of osm.getRelations(['enforcement']).filter(({ tags }) => tags.enforcement === 'maxspeed')) {
    const [toNode] = findMemberNodes(osm, relation, 'to')
    for (const camera of findMemberNodes(osm, relation, 'device').map(addCamera)) {
      camera.limitKmh ??= parseSpeedLimitKmh(relation.tags.maxspeed)
      for (const fromNode of findMemberNodes(osm, relation, 'from')) {
        camera.relationBearingsDeg.push(getBearingDeg(fromNode, toNode ?? camera.node))
      }
    }
  }
  return [...cameras.values()]
}

/** Accepts degrees and compass points, separated by semicolons. */
const parseBearingsDeg = (direction: string): number[] =>
  direction
    .split(';')
    .map((value) => {
      const pointIndex = COMPASS_POINTS.indexOf(value.trim().toUpperCase())
      return pointIndex === -1 ? Number.parseFloat(value) : (pointIndex * 360) / COMPASS_POINTS.length
    })
    .filter(Number.isFinite)

const isEnforced = ({ node, relationBearingsDeg }: Camera, { edge, bearingDeg }: EdgePosition): boolean => {
  const { direction = '' } = node.tags
  if (relationBearingsDeg.length === 0 && (direction === 'forward' || direction === 'backward')) {
    return isForwardEdge(edge) === (direction === 'forward')
  }
  // A bearing in `direction` is where the camera looks, which is towards the oncoming traffic that it measures.
  const oncomingBearingsDeg = parseBearingsDeg(direction).map((lensBearingDeg) => lensBearingDeg + 180)
  const bearingsDeg = relationBearingsDeg.length > 0 ? relationBearingsDeg : oncomingBearingsDeg
  return bearingsDeg.some((enforcedDeg) => getBearingDifferenceDeg(enforcedDeg, bearingDeg) <= MAX_AIM_ERROR_DEG)
}

/** A camera whose direction is unknown, or fits no direction of its road, applies to all of them. */
export const findCameras = (osm: OsmData, matcher: RoadMatcher): EdgeHazard[] =>
  listCameras(osm).flatMap((camera) => {
    const positions = matcher.matchPoint(camera.node, CAMERA_RADIUS_M)
    const enforcedPositions = positions.filter((position) => isEnforced(camera, position))
    return (enforcedPositions.length > 0 ? enforcedPositions : positions).map(({ edge, offsetM }) => ({
      type: 'speedCamera',
      edge,
      offsetM,
      limitKmh: camera.limitKmh,
      elevationM: null,
    }))
  })
