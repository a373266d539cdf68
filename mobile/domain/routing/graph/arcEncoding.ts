// An arc is two 32-bit words:
//   word 0  bits 0-21 the vertex at its other end, bits 22-31 the low 10 bits of its payload
//   word 1  bits 0-19 its cost, bits 20-31 the high 12 bits of its payload
// A payload below TURN_CODE_COUNT is the code of a turn. Any other is a shortcut's middle vertex plus TURN_CODE_COUNT.
const VERTEX_BITS = 22
const COST_BITS = 20
const PAYLOAD_LOW_BITS = 32 - VERTEX_BITS

export const WORDS_PER_ARC = 2
export const VERTEX_MASK = (1 << VERTEX_BITS) - 1
export const COST_MASK = (1 << COST_BITS) - 1

export const encodeArc = (vertex: number, cost: number, payload: number): [number, number] => {
  if (vertex > VERTEX_MASK || payload > VERTEX_MASK || cost > COST_MASK) {
    throw new Error(`Arc with vertex ${vertex}, cost ${cost} and payload ${payload} exceeds the pack format's limits`)
  }
  return [vertex | (payload << VERTEX_BITS), cost | ((payload >>> PAYLOAD_LOW_BITS) << COST_BITS)]
}

export const decodePayload = (firstWord: number, secondWord: number): number =>
  (firstWord >>> VERTEX_BITS) | ((secondWord >>> COST_BITS) << PAYLOAD_LOW_BITS)
