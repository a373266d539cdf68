import { getDistanceM } from '../../../../mobile/domain/geo/distance'
import type { AverageSpeedPart } from '../../../../mobile/domain/routing/graph/EdgeAnnotations'
import { findMemberNodes } from '../../osm/members'
import type { OsmData } from '../../osm/OsmData'
import { parseSpeedLimitKmh } from '../tags/speedLimit'
import type { TurnGraph } from '../turns/buildTurnGraph'
import { type DijkstraPath, DijkstraSearch } from '../turns/DijkstraSearch'
import { CAMERA_RADIUS_M } from './findCameras'
import type { RoadMatcher } from './RoadMatcher'

/** A longer path between a section's ends means that they are not on one carriageway. */
const MAX_DETOUR_RATIO = 2

type EdgeRange = Pick<AverageSpeedPart, 'edge' | 'startOffsetM' | 'endOffsetM'>

const getEdgeRanges = ({ network }: TurnGraph, { origin, destination, edges }: DijkstraPath): EdgeRange[] =>
  edges.map((edge, index) => ({
    edge,
    startOffsetM: index === 0 ? origin.offsetM : 0,
    endOffsetM: index === edges.length - 1 ? destination.offsetM : network.getRoad(edge).lengthM,
  }))

const sumLengthsM = (ranges: EdgeRange[]): number =>
  ranges.reduce((sumM, { startOffsetM, endOffsetM }) => sumM + endOffsetM - startOffsetM, 0)

/** The limit that applies to the greatest length of `ranges`. */
const getPrevailingLimitKmh = ({ edgeTraits }: TurnGraph, ranges: EdgeRange[]): number => {
  const getLengthM = (limitKmh: number): number =>
    sumLengthsM(ranges.filter(({ edge }) => edgeTraits[edge].limitKmh === limitKmh))
  const limitsKmh = new Set(ranges.map(({ edge }) => edgeTraits[edge].limitKmh))
  return [...limitsKmh].sort((left, right) => getLengthM(right) - getLengthM(left))[0]
}

/** A section is the cheapest path from the `from` node of an enforcement relation to its `to` node. */
export const findAverageSpeedParts = (osm: OsmData, graph: TurnGraph, matcher: RoadMatcher): AverageSpeedPart[] => {
  const search = new DijkstraSearch(graph)
  const relations = osm.getRelations(['enforcement']).filter(({ tags }) => tags.enforcement === 'average_speed')

  return relations.flatMap((relation, sectionId) => {
    const [fromNode] = findMemberNodes(osm, relation, 'from')
    const [toNode] = findMemberNodes(osm, relation, 'to')
    if (!fromNode || !toNode) {
      return []
    }
    const path = search.findPath(
      matcher.matchPoint(fromNode, CAMERA_RADIUS_M),
      matcher.matchPoint(toNode, CAMERA_RADIUS_M),
    )
    const ranges = path ? getEdgeRanges(graph, path) : []
    if (!path || sumLengthsM(ranges) > getDistanceM(fromNode, toNode) * MAX_DETOUR_RATIO) {
      return []
    }
    const limitKmh = parseSpeedLimitKmh(relation.tags.maxspeed) ?? getPrevailingLimitKmh(graph, ranges)
    return ranges.map((range) => ({ ...range, sectionId, limitKmh }))
  })
}
