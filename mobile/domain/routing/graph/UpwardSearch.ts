// One half of a bidirectional search of the hierarchy: Dijkstra's algorithm over the arcs that lead to a higher rank,
// with stall-on-demand. Labels are arrays by vertex, which are reused by resetting only the reached entries.
import FlatQueue from 'flatqueue'
import { COST_MASK, VERTEX_MASK, WORDS_PER_ARC } from './arcEncoding'
import type { Hierarchy } from './Hierarchy'

/** Above any cost, and small enough that the sum of two stays a 32-bit integer. */
export const UNREACHED = 0x3fffffff

const NO_PARENT = -1

export interface SearchSeed {
  vertex: number
  cost: number
}

export class UpwardSearch {
  readonly costs: Int32Array
  private readonly parents: Int32Array
  private readonly queue = new FlatQueue<number>()
  private reachedVertices: number[] = []

  /** `list` is `OUTGOING_LIST` for the search from the origin, and `INCOMING_LIST` for that from the destination. */
  constructor(
    private readonly hierarchy: Hierarchy,
    private readonly list: number,
  ) {
    this.costs = new Int32Array(hierarchy.vertexCount).fill(UNREACHED)
    this.parents = new Int32Array(hierarchy.vertexCount)
  }

  restart(seeds: SearchSeed[]): void {
    const { costs, parents, queue, reachedVertices } = this
    for (let index = 0; index < reachedVertices.length; index++) {
      costs[reachedVertices[index]] = UNREACHED
    }
    queue.clear()
    this.reachedVertices = seeds.map(({ vertex }) => vertex)
    for (const { vertex, cost } of seeds) {
      costs[vertex] = Math.min(costs[vertex], cost)
      parents[vertex] = NO_PARENT
      queue.push(vertex, cost)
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
    const { arcWords, listOffsets } = this.hierarchy
    const list = 2 * vertex + (1 - this.list)
    const endOffset = listOffsets[list + 1]
    for (let offset = listOffsets[list]; offset < endOffset; offset += WORDS_PER_ARC) {
      const neighborCost = costs[arcWords[offset] & VERTEX_MASK]
      if (neighborCost < cost && neighborCost + (arcWords[offset + 1] & COST_MASK) < cost) {
        return true
      }
    }
    return false
  }

  private relaxArcs(vertex: number, cost: number): void {
    const { costs, parents, queue, reachedVertices } = this
    const { arcWords, listOffsets } = this.hierarchy
    const list = 2 * vertex + this.list
    const endOffset = listOffsets[list + 1]
    for (let offset = listOffsets[list]; offset < endOffset; offset += WORDS_PER_ARC) {
      const neighbor = arcWords[offset] & VERTEX_MASK
      const neighborCost = cost + (arcWords[offset + 1] & COST_MASK)
      if (neighborCost < costs[neighbor]) {
        costs[neighbor] = neighborCost
        parents[neighbor] = vertex
        reachedVertices.push(neighbor)
        queue.push(neighbor, neighborCost)
      }
    }
  }
}
