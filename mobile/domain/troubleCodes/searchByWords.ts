// An inverted index in two steps: a word finds glossary texts, and a text finds the codes that contain it.
// Scores are arrays indexed by rank, so reading one in order needs no sort.

import type { SearchIndex, WordIndex } from './catalogTables'
import { findPrefixRange } from './findPrefixRange'
import { getStem, listQueryStems } from './searchWords'

const MAX_STEM_COUNT = 12
const PREFIX_MATCH = 1
const WHOLE_WORD_MATCH = 2
const NUMBER_PATTERN = /^\d+$/

/** Returns the best match of `stem` in each text that has one. A number matches only as a whole word. */
const matchTexts = ({ words, textIndexes }: WordIndex, stem: string): Map<number, number> => {
  const matches = new Map<number, number>()
  const isNumber = NUMBER_PATTERN.test(stem)
  const [start, end] = findPrefixRange(words, stem)
  for (let wordIndex = start; wordIndex < end; wordIndex++) {
    const match = getStem(words[wordIndex]) === stem ? WHOLE_WORD_MATCH : PREFIX_MATCH
    if (match === WHOLE_WORD_MATCH || !isNumber) {
      textIndexes[wordIndex].forEach((textIndex) =>
        matches.set(textIndex, Math.max(match, matches.get(textIndex) ?? 0)),
      )
    }
  }
  return matches
}

/**
 * Returns the indexes of the codes that match the most words of `query`. Codes with more whole-word matches come first,
 * and the likelier code among equals.
 */
export const searchByWords = (index: SearchIndex, query: string): number[] => {
  const { nativeWords, romanizedWords, rankedCodeIndexes, ranksByText } = index
  const codeCount = rankedCodeIndexes.length
  const matchCounts = new Uint8Array(codeCount)
  const scores = new Uint8Array(codeCount)
  let maxMatchCount = 1

  for (const stem of listQueryStems(query).slice(0, MAX_STEM_COUNT)) {
    const nativeMatches = matchTexts(nativeWords, stem)
    const textMatches = nativeMatches.size > 0 ? nativeMatches : matchTexts(romanizedWords, stem)
    const stemMatches = new Uint8Array(codeCount)
    textMatches.forEach((match, textIndex) => {
      const ranks = ranksByText[textIndex]
      for (let position = 0; position < ranks.length; position++) {
        const rank = ranks[position]
        const previousMatch = stemMatches[rank]
        if (previousMatch === 0 && ++matchCounts[rank] > maxMatchCount) {
          maxMatchCount++
        }
        if (match > previousMatch) {
          scores[rank] += match - previousMatch
          stemMatches[rank] = match
        }
      }
    })
  }

  const maxScore = maxMatchCount * WHOLE_WORD_MATCH
  const buckets = Array.from({ length: maxScore }, (): number[] => [])
  for (let rank = 0; rank < codeCount; rank++) {
    if (matchCounts[rank] === maxMatchCount) {
      buckets[maxScore - scores[rank]].push(rankedCodeIndexes[rank])
    }
  }
  return buckets.flat()
}
