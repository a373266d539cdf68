const INITIAL_LIST_CAPACITY = 3
const GROWTH_FACTOR = 1.5

export interface ArcValues {
  cost: number
  /** See arcEncoding.ts. */
  payload: number
  /** The number of turns that the arc stands for. */
  turnCount: number
}

const growArray = (values: Int32Array, length: number): Int32Array => {
  const grownValues = new Int32Array(length)
  grownValues.set(values)
  return grownValues
}

/** One mutable list of arcs for each vertex, all in the same parallel arrays. A full list moves to the arrays' end. */
export class ArcLists {
  /** By vertex. Its arcs are those from its start up to its end. */
  readonly starts: Int32Array
  readonly ends: Int32Array
  private readonly capacities: Int32Array
  /** By arc. */
  neighbors: Int32Array
  costs: Int32Array
  payloads: Int32Array
  turnCounts: Int32Array
  private allocatedCount: number

  constructor(vertexCount: number) {
    this.starts = new Int32Array(vertexCount).map((_, vertex) => vertex * INITIAL_LIST_CAPACITY)
    this.ends = this.starts.slice()
    this.capacities = new Int32Array(vertexCount).fill(INITIAL_LIST_CAPACITY)
    this.allocatedCount = vertexCount * INITIAL_LIST_CAPACITY
    this.neighbors = new Int32Array(this.allocatedCount)
    this.costs = new Int32Array(this.allocatedCount)
    this.payloads = new Int32Array(this.allocatedCount)
    this.turnCounts = new Int32Array(this.allocatedCount)
  }

  /** Of two arcs between the same vertices, keeps the cheaper. */
  addArc(vertex: number, neighbor: number, { cost, payload, turnCount }: ArcValues): void {
    const existingArc = this.findArc(vertex, neighbor)
    if (existingArc !== null && this.costs[existingArc] <= cost) {
      return
    }
    const arc = existingArc ?? this.appendArc(vertex)
    this.neighbors[arc] = neighbor
    this.costs[arc] = cost
    this.payloads[arc] = payload
    this.turnCounts[arc] = turnCount
  }

  /** The list's last arc fills the gap. */
  removeArc(vertex: number, neighbor: number): void {
    const arc = this.findArc(vertex, neighbor)
    if (arc !== null) {
      this.copyArcs(arc, this.ends[vertex] - 1, this.ends[vertex])
      this.ends[vertex]--
    }
  }

  private findArc(vertex: number, neighbor: number): number | null {
    for (let arc = this.starts[vertex]; arc < this.ends[vertex]; arc++) {
      if (this.neighbors[arc] === neighbor) {
        return arc
      }
    }
    return null
  }

  private appendArc(vertex: number): number {
    if (this.ends[vertex] - this.starts[vertex] === this.capacities[vertex]) {
      this.growList(vertex)
    }
    return this.ends[vertex]++
  }

  private growList(vertex: number): void {
    const arcCount = this.capacities[vertex]
    const start = this.allocateArcs(arcCount * 2)
    this.copyArcs(start, this.starts[vertex], this.ends[vertex])
    this.starts[vertex] = start
    this.ends[vertex] = start + arcCount
    this.capacities[vertex] = arcCount * 2
  }

  /** Returns the first of `arcCount` unused arcs. */
  private allocateArcs(arcCount: number): number {
    const start = this.allocatedCount
    this.allocatedCount += arcCount
    if (this.allocatedCount > this.neighbors.length) {
      const length = Math.ceil(this.allocatedCount * GROWTH_FACTOR)
      this.neighbors = growArray(this.neighbors, length)
      this.costs = growArray(this.costs, length)
      this.payloads = growArray(this.payloads, length)
      this.turnCounts = growArray(this.turnCounts, length)
    }
    return start
  }

  private copyArcs(targetStart: number, start: number, end: number): void {
    for (const values of [this.neighbors, this.costs, this.payloads, this.turnCounts]) {
      values.copyWithin(targetStart, start, end)
    }
  }
}
