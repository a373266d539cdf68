import FlatQueue from 'flatqueue'
import { ARC_SIZE, type ArcLists, COST, HOP_COUNT, NEIGHBOR } from './ArcLists'

/** Ending a witness search early can only add a redundant shortcut; it never changes the cost of a route. */
const MAX_SETTLED_COUNT = 500
const UNREACHED = 0x7fffffff

export interface Shortcut {
  source: number
  target: number
  cost: number
  hopCount: number
}

/** Finds the shortcuts that removing a vertex requires: the paths through it that have no equally cheap witness. */
export class ShortcutFinder {
  private readonly costs: Int32Array
  private readonly reachedVertices: Int32Array
  private reachedCount = 0
  private readonly queue = new FlatQueue<number>()

  constructor(
    private readonly outgoing: ArcLists,
    private readonly incoming: ArcLists,
  ) {
    this.costs = new Int32Array(outgoing.starts.length).fill(UNREACHED)
    this.reachedVertices = new Int32Array(outgoing.starts.length)
  }

  findShortcuts(vertex: number): Shortcut[] {
    const { outgoing, incoming } = this
    const shortcuts: Shortcut[] = []
    for (let inOffset = incoming.starts[vertex]; inOffset < incoming.ends[vertex]; inOffset += ARC_SIZE) {
      const source = incoming.values[inOffset + NEIGHBOR]
      this.restartSearch(source)
      let remainingCount = MAX_SETTLED_COUNT

      for (let outOffset = outgoing.starts[vertex]; outOffset < outgoing.ends[vertex]; outOffset += ARC_SIZE) {
        const target = outgoing.values[outOffset + NEIGHBOR]
        const cost = incoming.values[inOffset + COST] + outgoing.values[outOffset + COST]
        const maxSettledCost = cost - this.getMinLastArcCost(target, vertex)
        while (remainingCount > 0 && this.costs[target] > cost && this.settleNextVertex(maxSettledCost, vertex)) {
          remainingCount--
        }
        if (this.costs[target] > cost) {
          const hopCount = incoming.values[inOffset + HOP_COUNT] + outgoing.values[outOffset + HOP_COUNT]
          shortcuts.push({ source, target, cost, hopCount })
        }
      }
    }
    return shortcuts
  }

  /** A witness ends with an arc into `target` that does not come from `avoidedVertex`. */
  private getMinLastArcCost(target: number, avoidedVertex: number): number {
    const { values, starts, ends } = this.incoming
    let minCost = UNREACHED
    for (let offset = starts[target]; offset < ends[target]; offset += ARC_SIZE) {
      if (values[offset + NEIGHBOR] !== avoidedVertex) {
        minCost = Math.min(minCost, values[offset + COST])
      }
    }
    return minCost
  }

  private restartSearch(source: number): void {
    while (this.reachedCount > 0) {
      this.costs[this.reachedVertices[--this.reachedCount]] = UNREACHED
    }
    this.queue.clear()
    this.reachVertex(source, 0)
  }

  private reachVertex(vertex: number, cost: number): void {
    if (this.costs[vertex] === UNREACHED) {
      this.reachedVertices[this.reachedCount++] = vertex
    }
    this.costs[vertex] = cost
    this.queue.push(vertex, cost)
  }

  /** One step of Dijkstra's algorithm. Returns false when no queued vertex costs `maxCost` or less. */
  private settleNextVertex(maxCost: number, avoidedVertex: number): boolean {
    const { costs, queue } = this
    const cost = queue.peekValue()
    if (cost === undefined || cost > maxCost) {
      return false
    }
    const vertex = queue.pop() as number
    if (cost === costs[vertex]) {
      const { values, starts, ends } = this.outgoing
      for (let offset = starts[vertex]; offset < ends[vertex]; offset += ARC_SIZE) {
        const neighbor = values[offset + NEIGHBOR]
        const neighborCost = cost + values[offset + COST]
        if (neighborCost < costs[neighbor] && neighbor !== avoidedVertex) {
          this.reachVertex(neighbor, neighborCost)
        }
      }
    }
    return true
  }
}
