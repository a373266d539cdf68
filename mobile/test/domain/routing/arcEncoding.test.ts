import fc from 'fast-check'
import { encodeArc, getArcEncoding } from '@/domain/routing/graph/arcEncoding'
import { TURN_CODE_COUNT } from '@/domain/routing/graph/turnCodes'

const MAX_COMPACT_VERTEX_COUNT = 4_194_048

describe('getArcEncoding', () => {
  it.each([
    [MAX_COMPACT_VERTEX_COUNT, 2],
    [MAX_COMPACT_VERTEX_COUNT + 1, 3],
  ])('gives a graph of %i vertices %i words an arc', (vertexCount, expected) => {
    expect(getArcEncoding(vertexCount).wordsPerArc).toBe(expected)
  })
})

describe('encodeArc', () => {
  it.each([MAX_COMPACT_VERTEX_COUNT, 8_000_000])('preserves any arc of a graph of %i vertices', (vertexCount) => {
    const encoding = getArcEncoding(vertexCount)
    const { vertexMask, costMask, readPayload } = encoding
    const fields = fc.tuple(fc.nat(vertexCount - 1), fc.nat(costMask), fc.nat(vertexCount - 1 + TURN_CODE_COUNT))

    fc.assert(
      fc.property(fields, (expected) => {
        const words = Int32Array.from(encodeArc(encoding, ...expected))

        expect([words[0] & vertexMask, words[1] & costMask, readPayload(words, 0)]).toEqual(expected)
      }),
    )
  })

  it('rejects a cost that does not fit', () => {
    expect(() => encodeArc(getArcEncoding(10), 1, 1_048_576, 1)).toThrow('cost 1048576')
  })
})
