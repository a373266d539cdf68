// An edge-based contraction hierarchy: its vertices are the edges of the road network, and its arcs are turns and
// shortcuts. An arc costs the whole of its source edge plus the turn, and is stored at its end of lower rank.
import type { SectionFile } from '../../mapPack/openSectionFile'
import type { HIERARCHY_LAYOUT } from '../routingFormat'
import { COST_MASK, decodePayload, VERTEX_MASK, WORDS_PER_ARC } from './arcEncoding'
import { groupRecordsByEdge } from './edges'
import { NO_INSTRUCTION_CODE, TURN_CODE_COUNT } from './turnCodes'

/** Added to 2 * vertex to select one of its two arc lists. */
export const OUTGOING_LIST = 0
export const INCOMING_LIST = 1

const NO_ARC = -1

export interface EdgeSequence {
  edges: number[]
  /** The code of the turn onto each edge. */
  turnCodes: number[]
}

export class Hierarchy {
  readonly vertexCount: number
  readonly listOffsets: Uint32Array
  readonly arcWords: Int32Array
  private readonly edgeCount: number
  private readonly copiedEdges: Uint32Array
  private readonly copiesByEdge: Map<number, number[]>

  constructor(file: SectionFile<typeof HIERARCHY_LAYOUT>) {
    this.listOffsets = file.readSection('arcListOffsets')
    this.arcWords = file.readSection('arcWords')
    this.copiedEdges = file.readSection('copiedEdges')
    this.copiesByEdge = groupRecordsByEdge(this.copiedEdges)
    this.vertexCount = (this.listOffsets.length - 1) / 2
    this.edgeCount = this.vertexCount - this.copiedEdges.length
  }

  /** The edge's own vertex and its copies. */
  getVertices(edge: number): number[] {
    const copies = this.copiesByEdge.get(edge)
    return copies ? [edge, ...copies.map((copyIndex) => this.edgeCount + copyIndex)] : [edge]
  }

  findArcCost(source: number, target: number): number | null {
    const offset = this.findArc(source, target)
    return offset === NO_ARC ? null : this.arcWords[offset + 1] & COST_MASK
  }

  /** Expands the shortcuts between consecutive `vertices`, the first of which is no copy. */
  unpackPath(vertices: number[]): EdgeSequence {
    const { arcWords, edgeCount, copiedEdges } = this
    const edges = [vertices[0]]
    const turnCodes = [NO_INSTRUCTION_CODE]

    const unpackArc = (source: number, target: number, offset: number): void => {
      const payload = decodePayload(arcWords[offset], arcWords[offset + 1])
      if (payload < TURN_CODE_COUNT) {
        edges.push(target < edgeCount ? target : copiedEdges[target - edgeCount])
        turnCodes.push(payload)
      } else {
        const middle = payload - TURN_CODE_COUNT
        unpackArc(source, middle, this.findInList(2 * middle + INCOMING_LIST, source))
        unpackArc(middle, target, this.findInList(2 * middle + OUTGOING_LIST, target))
      }
    }

    for (let index = 1; index < vertices.length; index++) {
      unpackArc(vertices[index - 1], vertices[index], this.findArc(vertices[index - 1], vertices[index]))
    }
    return { edges, turnCodes }
  }

  private findArc(source: number, target: number): number {
    const offset = this.findInList(2 * source + OUTGOING_LIST, target)
    return offset === NO_ARC ? this.findInList(2 * target + INCOMING_LIST, source) : offset
  }

  private findInList(list: number, vertex: number): number {
    const { arcWords, listOffsets } = this
    const endOffset = listOffsets[list + 1]
    for (let offset = listOffsets[list]; offset < endOffset; offset += WORDS_PER_ARC) {
      if ((arcWords[offset] & VERTEX_MASK) === vertex) {
        return offset
      }
    }
    return NO_ARC
  }
}
