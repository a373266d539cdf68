import { getPoint } from '../routeGeometry'
import type { EdgeProfiles } from './EdgeProfiles'
import { getForwardEdge, getOppositeEdge } from './edges'
import type { EdgePosition } from './findEdgePositions'
import { type EdgeSequence, type Hierarchy, INCOMING_LIST, OUTGOING_LIST } from './Hierarchy'
import type { RoadGeometry } from './RoadGeometry'
import { type SearchSeed, UNREACHED, UpwardSearch } from './UpwardSearch'

const JUNCTION_RADIUS_M = 1

export interface Path extends EdgeSequence {
  /** From the start of the first edge. */
  startOffsetM: number
  /** From the start of the last edge. */
  endOffsetM: number
  cost: number
}

interface PositionSeed extends SearchSeed {
  position: EdgePosition
}

export const findCheapest = <Item extends { cost: number }>(items: Item[]): Item | null =>
  items.reduce<Item | null>((cheapest, item) => (cheapest && cheapest.cost <= item.cost ? cheapest : item), null)

/** The pairs whose destination lies ahead of the origin on the same edge. */
export const findPairsOnOneEdge = (origins: EdgePosition[], destinations: EdgePosition[]): EdgePosition[][] =>
  origins.flatMap((origin) =>
    destinations
      .filter(({ edge, offsetM }) => edge === origin.edge && offsetM >= origin.offsetM)
      .map((destination) => [origin, destination]),
  )

/** Finds the cheapest path between positions in the middle of edges. */
export class PathFinder {
  private readonly forwardSearch: UpwardSearch
  private readonly backwardSearch: UpwardSearch

  constructor(
    private readonly hierarchy: Hierarchy,
    private readonly geometry: RoadGeometry,
    private readonly profiles: EdgeProfiles,
  ) {
    this.forwardSearch = new UpwardSearch(hierarchy, OUTGOING_LIST)
    this.backwardSearch = new UpwardSearch(hierarchy, INCOMING_LIST)
  }

  findPath(origins: EdgePosition[], destinations: EdgePosition[]): Path | null {
    const singleEdgePaths = findPairsOnOneEdge(origins, destinations).map(([origin, destination]) =>
      this.createPath(origin, [], destination, this.getOffsetCost(destination) - this.getOffsetCost(origin)),
    )
    return findCheapest(singleEdgePaths.concat(this.searchHierarchy(origins, destinations) ?? []))
  }

  /** The cost from the start of the position's edge to the position. */
  private getOffsetCost({ edge, offsetM }: EdgePosition): number {
    return Math.floor(offsetM * this.profiles.getProfile(edge).costPerM)
  }

  /** Returns the cheapest path that leaves its first edge. */
  private searchHierarchy(origins: EdgePosition[], destinations: EdgePosition[]): Path | null {
    const { forwardSearch, backwardSearch } = this
    const sources = origins.flatMap((origin) => this.getSourceSeeds(origin))
    const targets = destinations.flatMap((destination) => this.getTargetSeeds(destination))
    forwardSearch.restart(sources)
    backwardSearch.restart(targets)
    const meeting = this.findMeetingVertex()
    if (meeting.cost === UNREACHED) {
      return null
    }

    const vertices = [
      ...forwardSearch.traceToSeed(meeting.vertex).reverse(),
      ...backwardSearch.traceToSeed(meeting.vertex).slice(1),
    ]
    const source = findCheapest(sources.filter(({ vertex }) => vertex === vertices[0]))
    const target = findCheapest(targets.filter(({ vertex }) => vertex === vertices[vertices.length - 1]))
    return source && target && this.createPath(source.position, vertices, target.position, meeting.cost)
  }

  /** Alternates the two searches until neither can improve on the cheapest vertex that both have reached. */
  private findMeetingVertex(): SearchSeed {
    const { forwardSearch, backwardSearch } = this
    const meeting = { vertex: 0, cost: UNREACHED }
    const advanceSearch = (search: UpwardSearch): boolean => {
      const vertex = search.settleNextVertex(meeting.cost)
      if (vertex === null) {
        return false
      }
      const cost = forwardSearch.costs[vertex] + backwardSearch.costs[vertex]
      if (cost < meeting.cost) {
        meeting.vertex = vertex
        meeting.cost = cost
      }
      return true
    }

    let isSearching = true
    while (isSearching) {
      const hasForwardAdvanced = advanceSearch(forwardSearch)
      isSearching = advanceSearch(backwardSearch) || hasForwardAdvanced
    }
    return meeting
  }

  /**
   * The search starts on the edges that follow the origin's, so that it can loop back to a point behind the origin.
   * A turn onto an edge of lower rank is stored at that edge, so the candidates come from the spatial index.
   */
  private getSourceSeeds(position: EdgePosition): PositionSeed[] {
    const { geometry, hierarchy } = this
    const line = geometry.traceEdges([position.edge])
    const offsetCost = this.getOffsetCost(position)
    const seeds: PositionSeed[] = []
    const addSeed = (vertex: number): void => {
      const arcCost = hierarchy.findArcCost(position.edge, vertex)
      if (arcCost !== null) {
        seeds.push({ vertex, cost: arcCost - offsetCost, position })
      }
    }

    for (const road of geometry.findCandidateRoads(getPoint(line, line.lats.length - 1), JUNCTION_RADIUS_M)) {
      const edge = getForwardEdge(road)
      hierarchy.getVertices(edge).forEach(addSeed)
      hierarchy.getVertices(getOppositeEdge(edge)).forEach(addSeed)
    }
    return seeds
  }

  private getTargetSeeds(position: EdgePosition): PositionSeed[] {
    const cost = this.getOffsetCost(position)
    return this.hierarchy.getVertices(position.edge).map((vertex) => ({ vertex, cost, position }))
  }

  private createPath(origin: EdgePosition, nextVertices: number[], destination: EdgePosition, cost: number): Path {
    const { edges, turnCodes } = this.hierarchy.unpackPath([origin.edge, ...nextVertices])
    return { edges, turnCodes, startOffsetM: origin.offsetM, endOffsetM: destination.offsetM, cost }
  }
}
