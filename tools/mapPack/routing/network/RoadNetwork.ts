import { getTurnAngleDeg } from '../../../../mobile/domain/geo/bearing'
import { getEdgeRoad, getOppositeEdge, isForwardEdge } from '../../../../mobile/domain/routing/graph/edges'
import type { Territory } from '../../../../mobile/domain/routing/territory'
import type { OsmData } from '../../osm/OsmData'
import { type Groups, groupIndexes } from '../groupIndexes'
import { type Access, getBarrierAccess } from '../tags/access'
import type { DirectionAttributes } from '../tags/parseWayAttributes'
import { extractRoads, type Road, type RoadWay } from './extractRoads'
import { sortRoads } from './sortRoads'

const MIN_BEARING_LENGTH_M = 3

/** The roads of an extract, numbered as in the pack, and how they meet. Nodes are `OsmData` node indexes. */
export class RoadNetwork {
  readonly roads: Road[]
  readonly edgeCount: number
  private readonly barriers = new Map<number, Access>()
  private readonly edgesByStartNode: Groups

  constructor(osm: OsmData, territory: Territory) {
    for (const { nodeIndex, tags } of osm.getNodes(['barrier'])) {
      const access = getBarrierAccess(tags)
      if (access !== 'open') {
        this.barriers.set(nodeIndex, access)
      }
    }
    this.roads = sortRoads(extractRoads(osm, territory, this.barriers.keys()))
    if (this.roads.length === 0) {
      throw new Error('The extract has no drivable road in accessible territory')
    }
    this.edgeCount = this.roads.length * 2
    const startNodes = new Uint32Array(this.edgeCount).map((_, edge) => this.getStartNode(edge))
    this.edgesByStartNode = groupIndexes(startNodes, osm.nodeCount)
  }

  getRoad(edge: number): Road {
    return this.roads[getEdgeRoad(edge)]
  }

  getWay(edge: number): RoadWay {
    return this.getRoad(edge).way
  }

  getDirectionAttributes(edge: number): DirectionAttributes {
    return isForwardEdge(edge) ? this.getWay(edge).forward : this.getWay(edge).backward
  }

  isDrivable(edge: number): boolean {
    return this.getDirectionAttributes(edge).access !== 'closed'
  }

  getStartNode(edge: number): number {
    const { nodeIndexes } = this.getRoad(edge)
    return nodeIndexes[isForwardEdge(edge) ? 0 : nodeIndexes.length - 1]
  }

  getEndNode(edge: number): number {
    return this.getStartNode(getOppositeEdge(edge))
  }

  getNodeAccess(node: number): Access {
    return this.barriers.get(node) ?? 'open'
  }

  /** The edges that start at `node`, drivable or not. */
  getEdgesFrom(node: number): number[] {
    const { offsets, indexes } = this.edgesByStartNode
    const edges: number[] = []
    for (let offset = offsets[node]; offset < offsets[node + 1]; offset++) {
      edges.push(indexes[offset])
    }
    return edges
  }

  /** The edges that start where `edge` ends, drivable or not, without its opposite. */
  getNextEdges(edge: number): number[] {
    return this.getEdgesFrom(this.getEndNode(edge)).filter((nextEdge) => nextEdge !== getOppositeEdge(edge))
  }

  /** Positive to the right. */
  getTurnAngleDeg(fromEdge: number, toEdge: number): number {
    return getTurnAngleDeg(this.getStartBearingDeg(getOppositeEdge(fromEdge)) + 180, this.getStartBearingDeg(toEdge))
  }

  /** A road that is too short to have a reliable bearing takes that of its only continuation. */
  private getStartBearingDeg(edge: number): number {
    const nextEdges = this.getRoad(edge).lengthM < MIN_BEARING_LENGTH_M ? this.getNextEdges(edge) : []
    const measuredEdge = nextEdges.length === 1 ? nextEdges[0] : edge
    const road = this.getRoad(measuredEdge)
    return isForwardEdge(measuredEdge) ? road.forwardBearingDeg : road.backwardBearingDeg
  }
}
