// An inverted index in two steps: a word finds glossary texts, and a text finds the codes that contain it.
// Scores are arrays indexed by rank, so reading one in order needs no sort.

import type { SearchIndex, TextIndex, WordIndex } from './catalogTables'
import { findPrefixRange } from './findPrefixRange'
import { getStem, listQueryStems } from './wordStems'

/** The matches of a query's stems, up to and including `stem`. */
interface QueryMatches {
  stem: string
  matchCounts: Uint8Array
  scores: Uint8Array
  maxMatchCount: number
}

const MAX_STEM_COUNT = 12
const PREFIX_SCORE = 1
const WHOLE_WORD_SCORE = 2
const NUMBER_PATTERN = /^\d+$/

/** Returns the best score of `stem` in each text that matches. A number matches only as a whole word. */
const scoreTexts = ({ words, textIndexes }: WordIndex, stem: string): Map<TextIndex, number> => {
  const scores = new Map<TextIndex, number>()
  const isNumber = NUMBER_PATTERN.test(stem)
  const [start, end] = findPrefixRange(words, stem)
  for (let wordIndex = start; wordIndex < end; wordIndex++) {
    const score = getStem(words[wordIndex]) === stem ? WHOLE_WORD_SCORE : PREFIX_SCORE
    if (score === WHOLE_WORD_SCORE || !isNumber) {
      for (const textIndex of JSON.parse(textIndexes[wordIndex])) {
        scores.set(textIndex, Math.max(score, scores.get(textIndex) ?? 0))
      }
    }
  }
  return scores
}

const addStem = (
  { nativeWords, romanizedWords, ranksByText }: SearchIndex,
  previous: QueryMatches,
  stem: string,
): QueryMatches => {
  const nativeScores = scoreTexts(nativeWords, stem)
  const textScores = nativeScores.size > 0 ? nativeScores : scoreTexts(romanizedWords, stem)
  const matchCounts = previous.matchCounts.slice()
  const scores = previous.scores.slice()
  const stemScores = new Uint8Array(scores.length)
  let { maxMatchCount } = previous

  for (const [textIndex, score] of textScores) {
    const ranks: number[] = JSON.parse(ranksByText[textIndex])
    for (let position = 0; position < ranks.length; position++) {
      const rank = ranks[position]
      const previousScore = stemScores[rank]
      if (score > previousScore) {
        stemScores[rank] = score
        scores[rank] += score - previousScore
        if (previousScore === 0 && ++matchCounts[rank] > maxMatchCount) {
          maxMatchCount++
        }
      }
    }
  }
  return { stem, matchCounts, scores, maxMatchCount }
}

const listBestCodes = ({ matchCounts, scores, maxMatchCount }: QueryMatches, rankedCodes: string[]): string[] => {
  if (maxMatchCount === 0) {
    return []
  }
  const maxScore = maxMatchCount * WHOLE_WORD_SCORE
  const buckets = Array.from({ length: maxScore }, (): string[] => [])
  for (let rank = matchCounts.indexOf(maxMatchCount); rank >= 0; rank = matchCounts.indexOf(maxMatchCount, rank + 1)) {
    buckets[maxScore - scores[rank]].push(rankedCodes[rank])
  }
  return buckets.reduce((codes, bucket) => codes.concat(bucket))
}

/**
 * Returns a search for the codes that match the most words of a query. Codes with more whole-word matches come first,
 * and the likelier code among equals. It keeps the last query's matches, so a keystroke scores only the changed word.
 */
export const createWordSearch = (index: SearchIndex, codes: string[]): ((query: string) => string[]) => {
  const rankedCodes: string[] = JSON.parse(index.rankedCodeIndexes).map((codeIndex: number) => codes[codeIndex])
  const zeros = new Uint8Array(codes.length)
  const noMatches: QueryMatches = { stem: '', matchCounts: zeros, scores: zeros, maxMatchCount: 0 }
  let cachedMatches: QueryMatches[] = []

  return (query) => {
    let matches = noMatches
    for (const [stemIndex, stem] of listQueryStems(query).slice(0, MAX_STEM_COUNT).entries()) {
      if (cachedMatches[stemIndex]?.stem !== stem) {
        cachedMatches = [...cachedMatches.slice(0, stemIndex), addStem(index, matches, stem)]
      }
      matches = cachedMatches[stemIndex]
    }
    return listBestCodes(matches, rankedCodes)
  }
}
