/** The fields of an arc, as offsets from its start in `ArcLists.values`. */
export const NEIGHBOR = 0
export const COST = 1
export const PAYLOAD = 2
/** The number of turns that the arc stands for. */
export const HOP_COUNT = 3
export const ARC_SIZE = 4

const INITIAL_LIST_SIZE = 3 * ARC_SIZE

/** One mutable list of arcs for each vertex, all in one typed array. A full list moves to the array's end. */
export class ArcLists {
  values: Int32Array
  /** The arcs of a vertex occupy `values` from its start up to its end. */
  readonly starts: Int32Array
  readonly ends: Int32Array
  private readonly limits: Int32Array
  private usedLength: number

  constructor(vertexCount: number) {
    this.usedLength = vertexCount * INITIAL_LIST_SIZE
    this.values = new Int32Array(this.usedLength * 2)
    this.starts = new Int32Array(vertexCount).map((_, vertex) => vertex * INITIAL_LIST_SIZE)
    this.ends = this.starts.slice()
    this.limits = this.starts.map((start) => start + INITIAL_LIST_SIZE)
  }

  /** Of two arcs between the same vertices, keeps the cheaper. */
  addArc(vertex: number, neighbor: number, cost: number, payload: number, hopCount: number): void {
    let offset = this.findArc(vertex, neighbor)
    if (offset === null) {
      offset = this.appendArc(vertex)
    } else if (this.values[offset + COST] <= cost) {
      return
    }
    this.values[offset + NEIGHBOR] = neighbor
    this.values[offset + COST] = cost
    this.values[offset + PAYLOAD] = payload
    this.values[offset + HOP_COUNT] = hopCount
  }

  removeArc(vertex: number, neighbor: number): void {
    const offset = this.findArc(vertex, neighbor)
    if (offset !== null) {
      this.values.copyWithin(offset, this.ends[vertex] - ARC_SIZE, this.ends[vertex])
      this.ends[vertex] -= ARC_SIZE
    }
  }

  private findArc(vertex: number, neighbor: number): number | null {
    for (let offset = this.starts[vertex]; offset < this.ends[vertex]; offset += ARC_SIZE) {
      if (this.values[offset + NEIGHBOR] === neighbor) {
        return offset
      }
    }
    return null
  }

  private appendArc(vertex: number): number {
    if (this.ends[vertex] === this.limits[vertex]) {
      this.growList(vertex)
    }
    this.ends[vertex] += ARC_SIZE
    return this.ends[vertex] - ARC_SIZE
  }

  private growList(vertex: number): void {
    const listSize = this.ends[vertex] - this.starts[vertex]
    const start = this.usedLength
    this.usedLength += listSize * 2
    if (this.usedLength > this.values.length) {
      const grownValues = new Int32Array(Math.ceil(this.usedLength * 1.5))
      grownValues.set(this.values)
      this.values = grownValues
    }
    this.values.copyWithin(start, this.starts[vertex], this.ends[vertex])
    this.starts[vertex] = start
    this.ends[vertex] = start + listSize
    this.limits[vertex] = this.usedLength
  }
}
