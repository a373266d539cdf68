// An edge-based contraction hierarchy: its vertices are the edges of the road network, and its arcs are turns and
// shortcuts. An arc costs the whole of its source edge plus the turn, and is stored at its end of lower rank.
import type { SectionFile } from '../../mapPack/openSectionFile'
import type { HIERARCHY_LAYOUT } from '../routingFormat'
import { type ArcEncoding, getArcEncoding } from './arcEncoding'
import { groupRecordsByEdge } from './groupRecordsByEdge'
import { NO_INSTRUCTION_CODE, TURN_CODE_COUNT } from './turnCodes'

export const OUTGOING = 0
export const INCOMING = 1

/** Added to 2 * vertex, it gives the index of one of the vertex's two arc lists. */
export type ArcDirection = typeof OUTGOING | typeof INCOMING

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
  readonly encoding: ArcEncoding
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
    this.encoding = getArcEncoding(this.vertexCount)
  }

  /** The edge's own vertex and its copies. */
  getVertices(edge: number): number[] {
    const copies = this.copiesByEdge.get(edge)
    return copies ? [edge, ...copies.map((copyIndex) => this.edgeCount + copyIndex)] : [edge]
  }

  findArcCost(source: number, target: number): number | null {
    const offset = this.findArcOffset(source, target)
    return offset === NO_ARC ? null : this.arcWords[offset + 1] & this.encoding.costMask
  }

  /** Expands the shortcuts between consecutive `vertices`, the first of which is no copy. */
  unpackPath(vertices: number[]): EdgeSequence {
    const sequence = { edges: [vertices[0]], turnCodes: [NO_INSTRUCTION_CODE] }
    for (let index = 1; index < vertices.length; index++) {
      const source = vertices[index - 1]
      const target = vertices[index]
      this.unpackArc(sequence, source, target, this.findArcOffset(source, target))
    }
    return sequence
  }

  /** Appends the turns of the arc at `offset` to `sequence`. Both halves of a shortcut are stored at its middle. */
  private unpackArc(sequence: EdgeSequence, source: number, target: number, offset: number): void {
    const payload = this.encoding.readPayload(this.arcWords, offset)
    if (payload < TURN_CODE_COUNT) {
      sequence.edges.push(target < this.edgeCount ? target : this.copiedEdges[target - this.edgeCount])
      sequence.turnCodes.push(payload)
    } else {
      const middle = payload - TURN_CODE_COUNT
      this.unpackArc(sequence, source, middle, this.findOffsetInList(middle, INCOMING, source))
      this.unpackArc(sequence, middle, target, this.findOffsetInList(middle, OUTGOING, target))
    }
  }

  private findArcOffset(source: number, target: number): number {
    const offset = this.findOffsetInList(source, OUTGOING, target)
    return offset === NO_ARC ? this.findOffsetInList(target, INCOMING, source) : offset
  }

  private findOffsetInList(vertex: number, direction: ArcDirection, neighbor: number): number {
    const { arcWords, listOffsets } = this
    const { wordsPerArc, vertexMask } = this.encoding
    const listIndex = 2 * vertex + direction
    const endOffset = listOffsets[listIndex + 1]
    for (let offset = listOffsets[listIndex]; offset < endOffset; offset += wordsPerArc) {
      if ((arcWords[offset] & vertexMask) === neighbor) {
        return offset
      }
    }
    return NO_ARC
  }
}
