import type { TurnRestriction } from './readRestrictions'

/**
 * Applies turn restrictions to vertices. A vertex stands for the edges last driven: an edge's own vertex for that edge
 * alone, and a further vertex, a copy of its last edge, for each longer prefix of a via-way restriction.
 */
export class RestrictionAutomaton {
  private readonly copyHistories: number[][] = []
  private readonly copyVertices = new Map<string, number>()
  private readonly nextEdges = { no: new Map<string, number[]>(), only: new Map<string, number[]>() }
  private readonly fromEdges = new Set<number>()

  constructor(
    private readonly edgeCount: number,
    restrictions: TurnRestriction[],
  ) {
    for (const { kind, edges } of restrictions) {
      this.fromEdges.add(edges[0])
      for (let length = 1; length < edges.length; length++) {
        const history = edges.slice(0, length)
        const key = history.join()
        if (length > 1 && !this.copyVertices.has(key)) {
          this.copyVertices.set(key, this.vertexCount)
          this.copyHistories.push(history)
        }
        if (kind === 'only' || length === edges.length - 1) {
          this.nextEdges[kind].set(key, [...(this.nextEdges[kind].get(key) ?? []), edges[length]])
        }
      }
    }
  }

  get vertexCount(): number {
    return this.edgeCount + this.copyHistories.length
  }

  getEdge(vertex: number): number {
    const history = this.getHistory(vertex)
    return history[history.length - 1]
  }

  /** The vertex that a turn from `vertex` onto `nextEdge` leads to, or null when the turn is forbidden. */
  findNextVertex(vertex: number, nextEdge: number): number | null {
    if (vertex < this.edgeCount && !this.fromEdges.has(vertex)) {
      return nextEdge
    }
    // Restrictions can overlap, so every suffix of the history applies. The longest comes first.
    const suffixKeys = this.getHistory(vertex).map((_, index, history) => history.slice(index).join())
    const isForbidden = suffixKeys.some(
      (key) =>
        this.nextEdges.no.get(key)?.includes(nextEdge) || this.nextEdges.only.get(key)?.includes(nextEdge) === false,
    )
    if (isForbidden) {
      return null
    }
    return suffixKeys.map((key) => this.copyVertices.get(`${key},${nextEdge}`)).find(Boolean) ?? nextEdge
  }

  private getHistory(vertex: number): number[] {
    return vertex < this.edgeCount ? [vertex] : this.copyHistories[vertex - this.edgeCount]
  }
}
