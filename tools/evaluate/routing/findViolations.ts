// These checks read the extract's ways and relations, not the turn graph that was built from them.
import { getBounds } from '../../../mobile/domain/geo/bounds'
import { getOppositeEdge, isForwardEdge } from '../../../mobile/domain/routing/graph/edges'
import { getPoint, type MeasuredLine } from '../../../mobile/domain/routing/routeGeometry'
import { getTerritoryStatus, type Territory } from '../../../mobile/domain/routing/territory'
import { findMemberNodes, getMemberIds } from '../../mapPack/osm/members'
import type { OsmData, OsmRelation } from '../../mapPack/osm/OsmData'
import type { RoadNetwork } from '../../mapPack/routing/network/RoadNetwork'
import { getWayAccess } from '../../mapPack/routing/tags/access'
import { getRestrictionRelations, parseRestrictionTags } from '../../mapPack/routing/turns/readRestrictions'

/** An uninterrupted drive along one way. */
interface WayVisit {
  wayId: number
  lastEdge: number
}

export const findTerritoryViolations = (territory: Territory, line: MeasuredLine): string[] => {
  const points = line.lats.map((_, index) => getPoint(line, index))
  const crossesBoundary = [territory.country, territory.occupied]
    .filter((polygon) => polygon.mayHaveBoundaryIn(getBounds(points)))
    .some((polygon) => points.slice(1).some((end, index) => polygon.intersectsBoundary(points[index], end)))
  return crossesBoundary || getTerritoryStatus(territory, points[0]) !== 'accessible' ? ['leaves the territory'] : []
}

export const findAccessViolations = (osm: OsmData, network: RoadNetwork, edges: number[]): string[] =>
  edges.flatMap((edge, index) => {
    const wayId = network.getWay(edge).id
    const startNode = network.getStartNode(edge)
    if (getWayAccess(osm.findWay(wayId)?.tags ?? {}, isForwardEdge(edge) ? 'forward' : 'backward') === 'closed') {
      return `drives a closed direction of way ${wayId}`
    }
    if (index > 0 && network.getEndNode(edges[index - 1]) !== startNode) {
      return `jumps to way ${wayId}`
    }
    const isThrough = index > 0 && edges[index - 1] !== getOppositeEdge(edge)
    return isThrough && network.getNodeAccess(startNode) === 'closed' ? `passes a barrier on way ${wayId}` : []
  })

const listWayVisits = (network: RoadNetwork, edges: number[]): WayVisit[] =>
  edges
    .map((edge) => ({ wayId: network.getWay(edge).id, lastEdge: edge }))
    .filter(
      ({ wayId, lastEdge }, index, visits) =>
        visits[index + 1]?.wayId !== wayId || edges[index + 1] === getOppositeEdge(lastEdge),
    )

/** `visits` starts on the relation's from way. */
const breaksRestriction = (osm: OsmData, network: RoadNetwork, relation: OsmRelation, visits: WayVisit[]): boolean => {
  const viaWayIds = getMemberIds(relation, 'way', 'via')
  const toVisit = visits[viaWayIds.length + 1]
  if (!toVisit || !visits.slice(1, viaWayIds.length + 1).every(({ wayId }) => viaWayIds.includes(wayId))) {
    return false
  }
  const turnNode = network.getEndNode(visits[viaWayIds.length].lastEdge)
  if (findMemberNodes(osm, relation, 'via').some(({ nodeIndex }) => nodeIndex !== turnNode)) {
    return false
  }
  const toWayIds = getMemberIds(relation, 'way', 'to')
  const kind = parseRestrictionTags(relation.tags)?.kind
  if (toWayIds.includes(toVisit.wayId)) {
    return kind === 'no'
  }
  const canBeObeyed = network
    .getEdgesFrom(turnNode)
    .some((edge) => network.isDrivable(edge) && toWayIds.includes(network.getWay(edge).id))
  return kind === 'only' && canBeObeyed
}

export const findRestrictionViolations = (osm: OsmData, network: RoadNetwork, edges: number[]): string[] => {
  const visits = listWayVisits(network, edges)
  const visitedWayIds = new Set(visits.map(({ wayId }) => wayId))
  const isBroken = (relation: OsmRelation): boolean => {
    const fromWayIds = getMemberIds(relation, 'way', 'from').filter((wayId) => visitedWayIds.has(wayId))
    return fromWayIds.some((fromWayId) =>
      visits.some(
        ({ wayId }, index) => wayId === fromWayId && breaksRestriction(osm, network, relation, visits.slice(index)),
      ),
    )
  }
  return getRestrictionRelations(osm)
    .filter(isBroken)
    .map(({ id }) => `breaks restriction ${id}`)
}
