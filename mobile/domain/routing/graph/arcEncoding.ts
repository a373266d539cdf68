// An arc holds the vertex at its other end, its cost and a payload, in 32-bit words.
// A payload below TURN_CODE_COUNT is the code of a turn. Any other is a shortcut's middle vertex plus TURN_CODE_COUNT.
import { TURN_CODE_COUNT } from './turnCodes'

export interface ArcEncoding {
  wordsPerArc: number
  /** Selects the vertex from an arc's first word. It is also the largest vertex and the largest payload. */
  vertexMask: number
  /** Selects the cost from an arc's second word. It is also the largest cost. */
  costMask: number
  packWords: (vertex: number, cost: number, payload: number) => number[]
  /** `offset` is that of the arc's first word. */
  readPayload: (arcWords: Int32Array, offset: number) => number
}

const VERTEX_BITS = 22
const COST_BITS = 20
const PAYLOAD_LOW_BITS = 32 - VERTEX_BITS

/** The payload's low 10 bits stand above the vertex, and its high 12 bits above the cost. */
const COMPACT_ENCODING: ArcEncoding = {
  wordsPerArc: 2,
  vertexMask: (1 << VERTEX_BITS) - 1,
  costMask: (1 << COST_BITS) - 1,
  packWords: (vertex, cost, payload) => [
    vertex | (payload << VERTEX_BITS),
    cost | ((payload >>> PAYLOAD_LOW_BITS) << COST_BITS),
  ],
  readPayload: (arcWords, offset) =>
    (arcWords[offset] >>> VERTEX_BITS) | ((arcWords[offset + 1] >>> COST_BITS) << PAYLOAD_LOW_BITS),
}

const WIDE_ENCODING: ArcEncoding = {
  wordsPerArc: 3,
  vertexMask: 0x3fffffff,
  costMask: 0x3fffffff,
  packWords: (vertex, cost, payload) => [vertex, cost, payload],
  readPayload: (arcWords, offset) => arcWords[offset + 2],
}

/** Arcs are compact up to 4 million vertices, which is more than five times Georgia's. */
export const getArcEncoding = (vertexCount: number): ArcEncoding => {
  const maxPayload = vertexCount - 1 + TURN_CODE_COUNT
  return maxPayload <= COMPACT_ENCODING.vertexMask ? COMPACT_ENCODING : WIDE_ENCODING
}

export const encodeArc = (encoding: ArcEncoding, vertex: number, cost: number, payload: number): number[] => {
  if (cost > encoding.costMask) {
    throw new Error(`Arc cost ${cost} exceeds the pack format's limit of ${encoding.costMask}`)
  }
  return encoding.packWords(vertex, cost, payload)
}
