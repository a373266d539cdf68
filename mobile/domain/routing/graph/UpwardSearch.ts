// One half of a bidirectional search of the hierarchy: Dijkstra's algorithm over the arcs that lead to a higher rank,
// with stall-on-demand. Labels are arrays by vertex, which are reused by resetting only the reached entries.
import FlatQueue from 'flatqueue'
import { type ArcDirection, type Hierarchy, INCOMING, OUTGOING } from './Hierarchy'

/** Above any cost, and small enough that the sum of two stays a 32-bit integer. */
export const UNREACHED = 0x3fffffff

const NO_PARENT = -1

export interface VertexCost {
  vertex: number
  cost: number
}

export class UpwardSearch {
  readonly costs: Int32Array
  private readonly parents: Int32Array
  private readonly queue = new FlatQueue<number>()
  private readonly reachedVertices: number[] = []
  private readonly oppositeDirection: ArcDirection

  /** `direction` is `OUTGOING` for the search from the origin, and `INCOMING` for that from the destination. */
  constructor(
    private readonly hierarchy: Hierarchy,
    private readonly direction: ArcDirection,
  ) {
    this.costs = new Int32Array(hierarchy.vertexCount).fill(UNREACHED)
    this.parents = new Int32Array(hierarchy.vertexCount)
    this.oppositeDirection = direction === OUTGOING ? INCOMING : OUTGOING
  }

  restartSearch(seeds: VertexCost[]): void {
    const { costs, reachedVertices } = this
    for (let index = 0; index < reachedVertices.length; index++) {
      costs[reachedVertices[index]] = UNREACHED
    }
    reachedVertices.length = 0
    this.queue.clear()
    for (const { vertex, cost } of seeds) {
      if (cost < costs[vertex]) {
        this.reachVertex(vertex, cost, NO_PARENT)
      }
    }
  }

  /** Settles and returns the cheapest queued vertex. Returns null when none costs less than `maxCost`. */
  settleNextVertex(maxCost: number): number | null {
    const { costs, queue } = this
    for (let cost = queue.peekValue(); cost !== undefined && cost < maxCost; cost = queue.peekValue()) {
      const vertex = queue.pop() as number
      if (cost === costs[vertex] && !this.isStalled(vertex, cost)) {
        this.relaxArcs(vertex, cost)
        return vertex
      }
    }
    return null
  }

  /** The vertices from `vertex` back to a seed. */
  traceToSeed(vertex: number): number[] {
    const vertices: number[] = []
    for (let current = vertex; current !== NO_PARENT; current = this.parents[current]) {
      vertices.push(current)
    }
    return vertices
  }

  /** A vertex that is reached more cheaply from above lies on no shortest upward path. */
  private isStalled(vertex: number, cost: number): boolean {
    const { costs } = this
    const { arcWords, listOffsets, encoding } = this.hierarchy
    const { wordsPerArc, vertexMask, costMask } = encoding
    const listIndex = 2 * vertex + this.oppositeDirection
    const endOffset = listOffsets[listIndex + 1]
    for (let offset = listOffsets[listIndex]; offset < endOffset; offset += wordsPerArc) {
      const neighborCost = costs[arcWords[offset] & vertexMask]
      if (neighborCost < cost && neighborCost + (arcWords[offset + 1] & costMask) < cost) {
        return true
      }
    }
    return false
  }

  private relaxArcs(vertex: number, cost: number): void {
    const { costs } = this
    const { arcWords, listOffsets, encoding } = this.hierarchy
    const { wordsPerArc, vertexMask, costMask } = encoding
    const listIndex = 2 * vertex + this.direction
    const endOffset = listOffsets[listIndex + 1]
    for (let offset = listOffsets[listIndex]; offset < endOffset; offset += wordsPerArc) {
      const neighbor = arcWords[offset] & vertexMask
      const neighborCost = cost + (arcWords[offset + 1] & costMask)
      if (neighborCost < costs[neighbor]) {
        this.reachVertex(neighbor, neighborCost, vertex)
      }
    }
  }

  private reachVertex(vertex: number, cost: number, parent: number): void {
    this.costs[vertex] = cost
    this.parents[vertex] = parent
    this.reachedVertices.push(vertex)
    this.queue.push(vertex, cost)
  }
}
