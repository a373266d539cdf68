import fc from 'fast-check'
import { COST_MASK, decodePayload, encodeArc, VERTEX_MASK } from '@/domain/routing/graph/arcEncoding'

describe('encodeArc', () => {
  it('preserves any vertex, cost and payload within the limits', () => {
    fc.assert(
      fc.property(fc.nat(VERTEX_MASK), fc.nat(COST_MASK), fc.nat(VERTEX_MASK), (...fields) => {
        const words = encodeArc(...fields)

        expect([words[0] & VERTEX_MASK, words[1] & COST_MASK, decodePayload(...words)]).toEqual(fields)
      }),
    )
  })

  it('rejects a cost that does not fit', () => {
    expect(() => encodeArc(1, COST_MASK + 1, 1)).toThrow('cost 1048576')
  })
})
