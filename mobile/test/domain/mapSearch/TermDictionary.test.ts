import fc from 'fast-check'
import { encodeStringTable } from '@/domain/mapPack/stringTable'
import { TermDictionary } from '@/domain/mapSearch/TermDictionary'

const words = fc.stringMatching(/^[abc]{1,5}$/)
const termLists = fc.uniqueArray(words, { maxLength: 60, size: 'max' }).map((terms) => terms.sort())

const createDictionary = (terms) => {
  const { offsets, codeUnits } = encodeStringTable(terms)
  return new TermDictionary(offsets, Uint8Array.from(codeUnits))
}

const listEdits = (word) =>
  [...word].flatMap((letter, index) => {
    const [head, tail] = [word.slice(0, index), word.slice(index + 1)]
    const replacements = [...'abc'].flatMap((other) => [head + other + tail, head + other + letter + tail])
    return [head + tail, head + tail.slice(0, 1) + letter + tail.slice(1), ...replacements]
  })

describe('TermDictionary', () => {
  it('finds exactly the terms with a prefix', () => {
    fc.assert(
      fc.property(termLists, words, (terms, prefix) => {
        const { start, end } = createDictionary(terms).findPrefixRange(prefix)

        expect(terms.slice(start, end)).toEqual(terms.filter((term) => term.startsWith(prefix)))
      }),
    )
  })

  it('finds exactly the terms that start with one edit of a key', () => {
    fc.assert(
      fc.property(termLists, words, (terms, key) => {
        const ranges = createDictionary(terms).findTypoRanges(key)

        expect(new Set(ranges.flatMap(({ start, end }) => terms.slice(start, end)))).toEqual(
          new Set(terms.filter((term) => listEdits(key).some((edit) => term.startsWith(edit)))),
        )
      }),
    )
  })
})
