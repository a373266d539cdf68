import FlatQueue from 'flatqueue'
import type { EdgePosition } from '../../../../mobile/domain/routing/graph/findEdgePositions'
import { findCheapest, findPairsOnOneEdge } from '../../../../mobile/domain/routing/graph/PathFinder'
import { type Groups, groupIndexes } from '../groupIndexes'
import { getCostPerM } from '../profiles/costs'
import type { TurnGraph } from './buildTurnGraph'

export interface DijkstraPath {
  origin: EdgePosition
  destination: EdgePosition
  edges: number[]
  cost: number
}

/** Plain Dijkstra on the turn graph. The builder uses it for short paths, and it is the reference for the hierarchy. */
export class DijkstraSearch {
  private readonly arcsBySource: Groups
  /** From the origin to the start of each vertex's edge. */
  private readonly costs: Float64Array
  /** The previous vertex or, after the first turn, -1 minus the index of the origin. */
  private readonly parents: Int32Array
  private readonly queue = new FlatQueue<number>()

  constructor(private readonly graph: TurnGraph) {
    const { sources, vertexCount } = graph.arcs
    this.arcsBySource = groupIndexes(sources, vertexCount)
    this.costs = new Float64Array(vertexCount)
    this.parents = new Int32Array(vertexCount)
  }

  findPath(origins: EdgePosition[], destinations: EdgePosition[]): DijkstraPath | null {
    const { costs, queue } = this
    costs.fill(Infinity)
    queue.clear()
    origins.forEach((origin, index) => this.relaxArcs(origin.edge, -this.getOffsetCost(origin), -1 - index))

    const destinationEdges = destinations.map(({ edge }) => edge)
    let bestPath = findCheapest(this.listSingleEdgePaths(origins, destinations))
    for (
      let cost = queue.peekValue();
      cost !== undefined && cost < (bestPath?.cost ?? Infinity);
      cost = queue.peekValue()
    ) {
      const vertex = queue.pop() as number
      if (cost === costs[vertex]) {
        if (destinationEdges.includes(this.graph.vertexEdges[vertex])) {
          bestPath = findCheapest(this.tracePaths(vertex, origins, destinations).concat(bestPath ?? []))
        }
        this.relaxArcs(vertex, cost, vertex)
      }
    }
    return bestPath
  }

  private relaxArcs(vertex: number, vertexCost: number, parent: number): void {
    const { arcs } = this.graph
    const { offsets, indexes } = this.arcsBySource
    for (let offset = offsets[vertex]; offset < offsets[vertex + 1]; offset++) {
      const target = arcs.targets[indexes[offset]]
      const cost = vertexCost + arcs.costs[indexes[offset]]
      if (cost < this.costs[target]) {
        this.costs[target] = cost
        this.parents[target] = parent
        this.queue.push(target, cost)
      }
    }
  }

  private getOffsetCost({ edge, offsetM }: EdgePosition): number {
    return Math.floor(offsetM * getCostPerM(this.graph.edgeTraits[edge]))
  }

  private listSingleEdgePaths(origins: EdgePosition[], destinations: EdgePosition[]): DijkstraPath[] {
    return findPairsOnOneEdge(origins, destinations).map(([origin, destination]) => {
      const cost = this.getOffsetCost(destination) - this.getOffsetCost(origin)
      return { origin, destination, edges: [origin.edge], cost }
    })
  }

  /** The path to each of `destinations` that lies on the edge of `lastVertex`. */
  private tracePaths(lastVertex: number, origins: EdgePosition[], destinations: EdgePosition[]): DijkstraPath[] {
    const reversedEdges: number[] = []
    let vertex = lastVertex
    for (; vertex >= 0; vertex = this.parents[vertex]) {
      reversedEdges.push(this.graph.vertexEdges[vertex])
    }
    const origin = origins[-1 - vertex]
    const edges = [origin.edge, ...reversedEdges.toReversed()]
    return destinations
      .filter(({ edge }) => edge === reversedEdges[0])
      .map((destination) => ({
        origin,
        destination,
        edges,
        cost: this.costs[lastVertex] + this.getOffsetCost(destination),
      }))
  }
}
