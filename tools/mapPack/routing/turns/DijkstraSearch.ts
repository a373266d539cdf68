import FlatQueue from 'flatqueue'
import type { EdgePosition } from '../../../../mobile/domain/routing/graph/findEdgePositions'
import { findCheapestItem, findPairsOnOneEdge, getOffsetCost } from '../../../../mobile/domain/routing/graph/pathCosts'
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
  private readonly parents: Uint32Array
  /** The origin of each vertex whose cheapest path so far is one turn. */
  private readonly originsByFirstVertex = new Map<number, EdgePosition>()
  private readonly queue = new FlatQueue<number>()

  constructor(private readonly graph: TurnGraph) {
    const { sources, vertexCount } = graph.arcs
    this.arcsBySource = groupIndexes(sources, vertexCount)
    this.costs = new Float64Array(vertexCount)
    this.parents = new Uint32Array(vertexCount)
  }

  findPath(origins: EdgePosition[], destinations: EdgePosition[]): DijkstraPath | null {
    const { costs, queue } = this
    costs.fill(Infinity)
    queue.clear()
    this.originsByFirstVertex.clear()
    origins.forEach((origin) => this.relaxArcs(origin.edge, -this.getPositionCost(origin), origin))

    let bestPath = findCheapestItem(this.listSingleEdgePaths(origins, destinations))
    for (let cost = queue.peekValue(); cost !== undefined; cost = queue.peekValue()) {
      if (bestPath && bestPath.cost <= cost) {
        break
      }
      const vertex = queue.pop() as number
      if (cost > costs[vertex]) {
        continue
      }
      for (const destination of destinations) {
        if (destination.edge === this.graph.vertexEdges[vertex]) {
          const path = this.tracePath(vertex, destination)
          bestPath = bestPath && bestPath.cost <= path.cost ? bestPath : path
        }
      }
      this.relaxArcs(vertex, cost, null)
    }
    return bestPath
  }

  /** `origin` is null unless the arcs are the first turns of their paths. */
  private relaxArcs(vertex: number, vertexCost: number, origin: EdgePosition | null): void {
    const { arcs } = this.graph
    const { offsets, indexes } = this.arcsBySource
    for (let offset = offsets[vertex]; offset < offsets[vertex + 1]; offset++) {
      const target = arcs.targets[indexes[offset]]
      const cost = vertexCost + arcs.costs[indexes[offset]]
      if (cost < this.costs[target]) {
        this.costs[target] = cost
        this.parents[target] = vertex
        this.queue.push(target, cost)
        if (origin) {
          this.originsByFirstVertex.set(target, origin)
        } else {
          this.originsByFirstVertex.delete(target)
        }
      }
    }
  }

  private getPositionCost(position: EdgePosition): number {
    return getOffsetCost(position, getCostPerM(this.graph.edgeTraits[position.edge]))
  }

  private listSingleEdgePaths(origins: EdgePosition[], destinations: EdgePosition[]): DijkstraPath[] {
    return findPairsOnOneEdge(origins, destinations).map(({ origin, destination }) => {
      const cost = this.getPositionCost(destination) - this.getPositionCost(origin)
      return { origin, destination, edges: [origin.edge], cost }
    })
  }

  private tracePath(lastVertex: number, destination: EdgePosition): DijkstraPath {
    const { vertexEdges } = this.graph
    const reversedEdges: number[] = []
    let origin: EdgePosition | undefined
    for (let vertex = lastVertex; !origin; vertex = this.parents[vertex]) {
      reversedEdges.push(vertexEdges[vertex])
      origin = this.originsByFirstVertex.get(vertex)
    }
    const cost = this.costs[lastVertex] + this.getPositionCost(destination)
    return { origin, destination, edges: [origin.edge, ...reversedEdges.toReversed()], cost }
  }
}
