import FlatQueue from 'flatqueue'
import type { EdgePosition } from '../../../../mobile/domain/routing/graph/findEdgePositions'
import { type Groups, groupIndexes } from '../groupIndexes'
import { getCostPerM } from '../profiles/costs'
import type { TurnGraph } from './buildTurnGraph'

export interface DijkstraPath {
  origin: EdgePosition
  destination: EdgePosition
  edges: number[]
  cost: number
}

interface Label {
  vertex: number
  /** From the origin to the start of the vertex's edge. */
  cost: number
  origin: EdgePosition
  parent: Label | null
}

/** Plain Dijkstra on the turn graph. The builder uses it for short paths, and it is the reference for the hierarchy. */
export class DijkstraSearch {
  private readonly arcsBySource: Groups

  constructor(private readonly graph: TurnGraph) {
    this.arcsBySource = groupIndexes(graph.arcs.sources, graph.arcs.vertexCount)
  }

  findPath(origins: EdgePosition[], destinations: EdgePosition[]): DijkstraPath | null {
    const { arcs, vertexEdges } = this.graph
    const { offsets, indexes } = this.arcsBySource
    const costs = new Float64Array(arcs.vertexCount).fill(Infinity)
    const queue = new FlatQueue<Label>()
    // An origin's label is not entered in `costs`, so that a path can loop back to the start of its edge.
    for (const origin of origins) {
      const cost = -this.getOffsetCost(origin)
      queue.push({ vertex: origin.edge, cost, origin, parent: null }, cost)
    }

    let bestPath: DijkstraPath | null = null
    for (let label = queue.pop(); label && label.cost < (bestPath?.cost ?? Infinity); label = queue.pop()) {
      const { vertex, origin, parent } = label
      for (const destination of destinations) {
        if (destination.edge === vertexEdges[vertex] && (parent || destination.offsetM >= origin.offsetM)) {
          const cost = label.cost + this.getOffsetCost(destination)
          if (cost < (bestPath?.cost ?? Infinity)) {
            bestPath = { origin, destination, edges: this.traceEdges(label), cost }
          }
        }
      }
      for (let offset = offsets[vertex]; offset < offsets[vertex + 1]; offset++) {
        const target = arcs.targets[indexes[offset]]
        const cost = label.cost + arcs.costs[indexes[offset]]
        if (cost < costs[target]) {
          costs[target] = cost
          queue.push({ vertex: target, cost, origin, parent: label }, cost)
        }
      }
    }
    return bestPath
  }

  private getOffsetCost({ edge, offsetM }: EdgePosition): number {
    return Math.floor(offsetM * getCostPerM(this.graph.edgeTraits[edge]))
  }

  private traceEdges(lastLabel: Label): number[] {
    const edges: number[] = []
    for (let label: Label | null = lastLabel; label; label = label.parent) {
      edges.push(this.graph.vertexEdges[label.vertex])
    }
    return edges.reverse()
  }
}
