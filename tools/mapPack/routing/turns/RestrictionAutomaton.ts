import type { TurnRestriction } from './readRestrictions'

const appendEdge = (edgesByKey: Map<string, number[]>, key: string, edge: number): void => {
  edgesByKey.set(key, [...(edgesByKey.get(key) ?? []), edge])
}

/**
 * Applies turn restrictions to vertices. A vertex stands for a history: the edges last driven. An edge's own vertex
 * stands for that edge alone. Each longer prefix of a via-way restriction gets a further vertex, a copy of its last edge.
 */
export class RestrictionAutomaton {
  private readonly copyHistories: number[][] = []
  /** The keys of these maps are histories, joined by commas. */
  private readonly copyVertices = new Map<string, number>()
  private readonly forbiddenEdges = new Map<string, number[]>()
  private readonly mandatoryEdges = new Map<string, number[]>()
  private readonly fromEdges = new Set<number>()

  constructor(
    private readonly edgeCount: number,
    restrictions: TurnRestriction[],
  ) {
    restrictions.forEach((restriction) => this.addRestriction(restriction))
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
    if (!suffixKeys.every((key) => this.isPermitted(key, nextEdge))) {
      return null
    }
    return suffixKeys.map((key) => this.copyVertices.get(`${key},${nextEdge}`)).find(Boolean) ?? nextEdge
  }

  private addRestriction({ kind, edges }: TurnRestriction): void {
    this.fromEdges.add(edges[0])
    for (let length = 1; length < edges.length; length++) {
      const history = edges.slice(0, length)
      const key = history.join()
      if (length > 1 && !this.copyVertices.has(key)) {
        this.copyVertices.set(key, this.vertexCount)
        this.copyHistories.push(history)
      }
      if (kind === 'only') {
        appendEdge(this.mandatoryEdges, key, edges[length])
      } else if (length === edges.length - 1) {
        appendEdge(this.forbiddenEdges, key, edges[length])
      }
    }
  }

  private isPermitted(key: string, nextEdge: number): boolean {
    if (this.forbiddenEdges.get(key)?.includes(nextEdge)) {
      return false
    }
    return this.mandatoryEdges.get(key)?.includes(nextEdge) ?? true
  }

  private getHistory(vertex: number): number[] {
    return vertex < this.edgeCount ? [vertex] : this.copyHistories[vertex - this.edgeCount]
  }
}
