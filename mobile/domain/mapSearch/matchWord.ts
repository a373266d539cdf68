import { listInflections } from './foldText'
import { getConceptTerm } from './keywords'
import type { QueryWord } from './parseQuery'
import type { TermDictionary, TermRange } from './TermDictionary'

/** How well a term matches a word of the query, in ranking points. */
export const QUALITY = { exact: 100, concept: 98, inflected: 94, prefix: 72, typo: 50, typoPrefix: 36 }

const MIN_TYPO_LENGTH = 4
const MIN_TYPO_PREFIX_LENGTH = 5

export interface WordMatch {
  word: QueryWord
  /** By term index; 0 for a term that does not match. */
  qualities: Uint8Array
  /** The matching terms, in ascending order and without overlaps. */
  ranges: TermRange[]
}

/** Ranges of prefixes are either nested or disjoint. */
const removeNestedRanges = (ranges: TermRange[]): TermRange[] => {
  const outerRanges: TermRange[] = []
  for (const range of ranges.sort((left, right) => left.start - right.start || right.end - left.end)) {
    if (outerRanges.length === 0 || range.start >= outerRanges[outerRanges.length - 1].end) {
      outerRanges.push(range)
    }
  }
  return outerRanges
}

export const matchWord = (dictionary: TermDictionary, word: QueryWord): WordMatch => {
  const qualities = new Uint8Array(dictionary.termCount)
  const ranges: TermRange[] = []

  const addRanges = (matchingRanges: TermRange[], quality: number): void => {
    for (const range of matchingRanges) {
      qualities.fill(quality, range.start, range.end)
      ranges.push(range)
    }
  }
  const findRanges = (keys: string[]): TermRange[] => keys.map((key) => dictionary.findPrefixRange(key))
  const selectWholeTerms = (prefixRanges: TermRange[]): TermRange[] =>
    prefixRanges
      .filter((range) => dictionary.startsWithWholeTerm(range))
      .map((range) => ({ ...range, end: range.start + 1 }))

  const prefixRanges = findRanges([...word.keys, ...word.extendedKeys])
  const typoKeys = word.keys.filter((key) => key.length >= MIN_TYPO_LENGTH)
  const typoRanges = typoKeys.flatMap((key) => dictionary.findTypoRanges(key))
  const allowsTypoPrefix = typoKeys.some((key) => key.length >= MIN_TYPO_PREFIX_LENGTH)

  // In ascending order of quality, so that a term keeps its best.
  addRanges(allowsTypoPrefix ? typoRanges : [], QUALITY.typoPrefix)
  addRanges(selectWholeTerms(typoRanges), QUALITY.typo)
  addRanges(prefixRanges, QUALITY.prefix)
  addRanges(selectWholeTerms(findRanges(word.keys.flatMap(listInflections))), QUALITY.inflected)
  addRanges(selectWholeTerms(findRanges(word.concepts.map(getConceptTerm))), QUALITY.concept)
  addRanges(selectWholeTerms([...prefixRanges, ...findRanges(word.numberKey ? [word.numberKey] : [])]), QUALITY.exact)

  return { word, qualities, ranges: removeNestedRanges(ranges.filter(({ start, end }) => start < end)) }
}
