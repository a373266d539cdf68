import FlatQueue from 'flatqueue'
import type { ArcLists } from './ArcLists'

/** Ending a witness search early can only add a redundant shortcut; it never changes the cost of a route. */
const MAX_SETTLED_COUNT = 500
const UNREACHED = 0x7fffffff

export interface Shortcut {
  source: number
  target: number
  cost: number
  turnCount: number
}

/** Finds the shortcuts that removing a vertex requires: the paths through it that have no equally cheap witness. */
export class ShortcutFinder {
  private readonly costs: Int32Array
  private readonly reachedVertices: Int32Array
  private reachedCount = 0
  private settledCount = 0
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
    for (let inArc = incoming.starts[vertex]; inArc < incoming.ends[vertex]; inArc++) {
      const source = incoming.neighbors[inArc]
      this.restartSearch(source)
      for (let outArc = outgoing.starts[vertex]; outArc < outgoing.ends[vertex]; outArc++) {
        const target = outgoing.neighbors[outArc]
        const cost = incoming.costs[inArc] + outgoing.costs[outArc]
        if (!this.hasWitness(target, cost, vertex)) {
          shortcuts.push({ source, target, cost, turnCount: incoming.turnCounts[inArc] + outgoing.turnCounts[outArc] })
        }
      }
    }
    return shortcuts
  }

  /** Resumes Dijkstra's algorithm to look for a path to `target` of at most `maxCost` around `avoidedVertex`. */
  private hasWitness(target: number, maxCost: number, avoidedVertex: number): boolean {
    const { costs, queue } = this
    const maxSettledCost = maxCost - this.getMinLastArcCost(target, avoidedVertex)
    while (costs[target] > maxCost && this.settledCount < MAX_SETTLED_COUNT) {
      const cost = queue.peekValue()
      if (cost === undefined || cost > maxSettledCost) {
        break
      }
      const vertex = queue.pop() as number
      if (cost === costs[vertex]) {
        this.relaxArcs(vertex, avoidedVertex)
        this.settledCount++
      }
    }
    return costs[target] <= maxCost
  }

  /** A witness ends with an arc into `target` that does not come from `avoidedVertex`. */
  private getMinLastArcCost(target: number, avoidedVertex: number): number {
    const { starts, ends, neighbors, costs } = this.incoming
    let minCost = UNREACHED
    for (let arc = starts[target]; arc < ends[target]; arc++) {
      if (neighbors[arc] !== avoidedVertex) {
        minCost = Math.min(minCost, costs[arc])
      }
    }
    return minCost
  }

  private restartSearch(source: number): void {
    for (let index = 0; index < this.reachedCount; index++) {
      this.costs[this.reachedVertices[index]] = UNREACHED
    }
    this.reachedCount = 0
    this.settledCount = 0
    this.queue.clear()
    this.reachVertex(source, 0)
  }

  private relaxArcs(vertex: number, avoidedVertex: number): void {
    const { costs, outgoing } = this
    for (let arc = outgoing.starts[vertex]; arc < outgoing.ends[vertex]; arc++) {
      const neighbor = outgoing.neighbors[arc]
      const neighborCost = costs[vertex] + outgoing.costs[arc]
      if (neighborCost < costs[neighbor] && neighbor !== avoidedVertex) {
        this.reachVertex(neighbor, neighborCost)
      }
    }
  }

  private reachVertex(vertex: number, cost: number): void {
    if (this.costs[vertex] === UNREACHED) {
      this.reachedVertices[this.reachedCount++] = vertex
    }
    this.costs[vertex] = cost
    this.queue.push(vertex, cost)
  }
}
