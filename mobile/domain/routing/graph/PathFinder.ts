import { getPoint } from '../routeGeometry'
import type { EdgeProfiles } from './EdgeProfiles'
import { getRoadEdges } from './edges'
import type { EdgePosition } from './findEdgePositions'
import { type EdgeSequence, type Hierarchy, INCOMING, OUTGOING } from './Hierarchy'
import { findCheapestItem, findPairsOnOneEdge, getOffsetCost } from './pathCosts'
import type { RoadGeometry } from './RoadGeometry'
import { UNREACHED, UpwardSearch, type VertexCost } from './UpwardSearch'

const JUNCTION_RADIUS_M = 1

export interface Path extends EdgeSequence {
  /** From the start of the first edge. */
  startOffsetM: number
  /** From the start of the last edge. */
  endOffsetM: number
  cost: number
}

/** A vertex at which a search starts, and the endpoint that it stands for. */
interface Seed extends VertexCost {
  position: EdgePosition
}

/** Finds the cheapest path between positions in the middle of edges. */
export class PathFinder {
  private readonly forwardSearch: UpwardSearch
  private readonly backwardSearch: UpwardSearch

  constructor(
    private readonly hierarchy: Hierarchy,
    private readonly geometry: RoadGeometry,
    private readonly profiles: EdgeProfiles,
  ) {
    this.forwardSearch = new UpwardSearch(hierarchy, OUTGOING)
    this.backwardSearch = new UpwardSearch(hierarchy, INCOMING)
  }

  findPath(origins: EdgePosition[], destinations: EdgePosition[]): Path | null {
    const singleEdgePaths = findPairsOnOneEdge(origins, destinations).map(({ origin, destination }) =>
      this.createPath(origin, [], destination, this.getPositionCost(destination) - this.getPositionCost(origin)),
    )
    return findCheapestItem(singleEdgePaths.concat(this.searchHierarchy(origins, destinations) ?? []))
  }

  private getPositionCost(position: EdgePosition): number {
    return getOffsetCost(position, this.profiles.getProfile(position.edge).costPerM)
  }

  /** Returns the cheapest path that leaves its first edge. */
  private searchHierarchy(origins: EdgePosition[], destinations: EdgePosition[]): Path | null {
    const { forwardSearch, backwardSearch } = this
    const sources = origins.flatMap((origin) => this.getSourceSeeds(origin))
    const targets = destinations.flatMap((destination) => this.getTargetSeeds(destination))
    forwardSearch.restartSearch(sources)
    backwardSearch.restartSearch(targets)
    const meeting = this.findMeetingVertex()
    if (meeting.cost === UNREACHED) {
      return null
    }

    const vertices = [
      ...forwardSearch.traceToSeed(meeting.vertex).reverse(),
      ...backwardSearch.traceToSeed(meeting.vertex).slice(1),
    ]
    const source = findCheapestItem(sources.filter(({ vertex }) => vertex === vertices[0]))
    const target = findCheapestItem(targets.filter(({ vertex }) => vertex === vertices[vertices.length - 1]))
    return source && target && this.createPath(source.position, vertices, target.position, meeting.cost)
  }

  /** Alternates the two searches until neither can improve on the cheapest vertex that both have reached. */
  private findMeetingVertex(): VertexCost {
    const meeting = { vertex: 0, cost: UNREACHED }
    let isSearching = true
    while (isSearching) {
      const hasForwardAdvanced = this.advanceSearch(this.forwardSearch, meeting)
      const hasBackwardAdvanced = this.advanceSearch(this.backwardSearch, meeting)
      isSearching = hasForwardAdvanced || hasBackwardAdvanced
    }
    return meeting
  }

  /** Settles one vertex, and moves `meeting` there when that is cheaper. Returns false when `search` has ended. */
  private advanceSearch(search: UpwardSearch, meeting: VertexCost): boolean {
    const vertex = search.settleNextVertex(meeting.cost)
    if (vertex === null) {
      return false
    }
    const cost = this.forwardSearch.costs[vertex] + this.backwardSearch.costs[vertex]
    if (cost < meeting.cost) {
      meeting.vertex = vertex
      meeting.cost = cost
    }
    return true
  }

  /**
   * The search starts on the edges that follow the origin's, so that it can loop back to a point behind the origin.
   * A turn onto an edge of lower rank is stored at that edge, so the candidates come from the spatial index.
   */
  private getSourceSeeds(position: EdgePosition): Seed[] {
    const { geometry, hierarchy } = this
    const line = geometry.traceEdges([position.edge])
    const candidateRoads = geometry.findCandidateRoads(getPoint(line, line.lats.length - 1), JUNCTION_RADIUS_M)
    const seeds: Seed[] = []
    for (const edge of candidateRoads.flatMap(getRoadEdges)) {
      for (const vertex of hierarchy.getVertices(edge)) {
        const arcCost = hierarchy.findArcCost(position.edge, vertex)
        if (arcCost !== null) {
          seeds.push({ vertex, cost: arcCost - this.getPositionCost(position), position })
        }
      }
    }
    return seeds
  }

  private getTargetSeeds(position: EdgePosition): Seed[] {
    const cost = this.getPositionCost(position)
    return this.hierarchy.getVertices(position.edge).map((vertex) => ({ vertex, cost, position }))
  }

  private createPath(origin: EdgePosition, nextVertices: number[], destination: EdgePosition, cost: number): Path {
    const { edges, turnCodes } = this.hierarchy.unpackPath([origin.edge, ...nextVertices])
    return { edges, turnCodes, startOffsetM: origin.offsetM, endOffsetM: destination.offsetM, cost }
  }
}
