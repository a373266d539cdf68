import { TURN_CODE_COUNT } from '../../../../mobile/domain/routing/graph/turnCodes'
import type { ArcGraph } from '../turns/ArcGraph'
import { ArcLists, type ArcValues } from './ArcLists'
import type { Shortcut } from './ShortcutFinder'

const LEVEL_WEIGHT = 1
const ARC_RATIO_WEIGHT = 4
const TURN_RATIO_WEIGHT = 2

/** A graph whose vertices are removed one by one. A removed vertex keeps its arcs to and from those that remained. */
export class ContractionGraph {
  readonly outgoing: ArcLists
  readonly incoming: ArcLists
  /** The height of the hierarchy below each vertex. */
  private readonly levels: Uint16Array

  constructor({ vertexCount, sources, targets, costs, turnCodes }: ArcGraph) {
    this.outgoing = new ArcLists(vertexCount)
    this.incoming = new ArcLists(vertexCount)
    this.levels = new Uint16Array(vertexCount)
    sources.forEach((source, arc) => {
      this.addArc(source, targets[arc], { cost: costs[arc], payload: turnCodes[arc], turnCount: 1 })
    })
  }

  /** Low for a vertex whose removal shrinks the graph and keeps the hierarchy flat. */
  getPriority(vertex: number, shortcuts: Shortcut[]): number {
    // Both divisors start at 1, because a vertex can have no arcs.
    let removedArcCount = 1
    let removedTurnCount = 1
    for (const { starts, ends, turnCounts } of [this.outgoing, this.incoming]) {
      for (let arc = starts[vertex]; arc < ends[vertex]; arc++) {
        removedArcCount++
        removedTurnCount += turnCounts[arc]
      }
    }
    const addedTurnCount = shortcuts.reduce((sum, { turnCount }) => sum + turnCount, 0)
    return (
      LEVEL_WEIGHT * this.levels[vertex] +
      (ARC_RATIO_WEIGHT * shortcuts.length) / removedArcCount +
      (TURN_RATIO_WEIGHT * addedTurnCount) / removedTurnCount
    )
  }

  removeVertex(vertex: number, shortcuts: Shortcut[]): void {
    this.detachFromNeighbors(vertex, this.outgoing, this.incoming)
    this.detachFromNeighbors(vertex, this.incoming, this.outgoing)
    const payload = vertex + TURN_CODE_COUNT
    for (const { source, target, cost, turnCount } of shortcuts) {
      this.addArc(source, target, { cost, payload, turnCount })
    }
  }

  private addArc(source: number, target: number, values: ArcValues): void {
    this.outgoing.addArc(source, target, values)
    this.incoming.addArc(target, source, values)
  }

  private detachFromNeighbors(vertex: number, { starts, ends, neighbors }: ArcLists, neighborLists: ArcLists): void {
    for (let arc = starts[vertex]; arc < ends[vertex]; arc++) {
      const neighbor = neighbors[arc]
      neighborLists.removeArc(neighbor, vertex)
      this.levels[neighbor] = Math.max(this.levels[neighbor], this.levels[vertex] + 1)
    }
  }
}
