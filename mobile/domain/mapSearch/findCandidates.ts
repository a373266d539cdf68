// Selects the features that are worth scoring, from the postings of the query's rarest words.
import { getBoundsAround } from '../geo/bounds'
import { COORDINATE_SCALE, type LatLon } from '../geo/LatLon'
import type { WordMatch } from './matchWord'
import type { SearchIndex } from './SearchIndex'

/** A word with more postings yields only its most important features, those near the origin, and a sample. */
const TARGET_CANDIDATE_COUNT = 800
/** A word with more postings, such as a first letter, yields only its most important features and a sample. */
const MAX_SCANNED_POSTING_COUNT = 20_000
/** The sample gives results for a chain whose branches are all minor and far away. */
const SAMPLE_SIZE = 40
const MAX_NEARBY_RADIUS_M = 2500

interface PostingTable {
  /** By term index. */
  offsets: Uint32Array
  postings: Uint32Array
}

interface WordPostings {
  /** One for each range of matching terms. */
  tables: PostingTable[]
  postingCount: number
}

const getRangePostings = ({ offsets, postings }: PostingTable): Uint32Array =>
  postings.subarray(offsets[0], offsets[offsets.length - 1])

const findWordPostings = (indexTables: PostingTable[], { ranges }: WordMatch): WordPostings => {
  const tables = indexTables.flatMap(({ offsets, postings }) =>
    ranges.map(({ start, end }) => ({ offsets: offsets.subarray(start, end + 1), postings })),
  )
  return { tables, postingCount: tables.reduce((sum, table) => sum + getRangePostings(table).length, 0) }
}

const listFeatures = ({ tables, postingCount }: WordPostings): Uint32Array => {
  const featureIndexes = new Uint32Array(postingCount)
  let offset = 0
  for (const postings of tables.map(getRangePostings)) {
    featureIndexes.set(postings, offset)
    offset += postings.length
  }
  return featureIndexes
}

const intersectFeatures = ({ lats }: SearchIndex, featureIndexes: Uint32Array, word: WordPostings): Uint32Array => {
  const hasWord = new Uint8Array(lats.length)
  const wordFeatures = listFeatures(word)
  for (let position = 0; position < wordFeatures.length; position++) {
    hasWord[wordFeatures[position]] = 1
  }
  return featureIndexes.filter((featureIndex) => hasWord[featureIndex] === 1)
}

const sampleEvenly = (featureIndexes: Uint32Array): number[] =>
  Array.from(
    { length: SAMPLE_SIZE },
    (_, position) => featureIndexes[Math.floor((position * featureIndexes.length) / SAMPLE_SIZE)],
  )

/** Reads only the start of each term's postings, because a lower feature index is a more important feature. */
const selectImportant = ({ lats }: SearchIndex, { tables, postingCount }: WordPostings): number[] => {
  const importantFeatureCount = (lats.length * TARGET_CANDIDATE_COUNT) / postingCount
  const selected: number[] = []
  for (const { offsets, postings } of tables) {
    for (let row = 0; row < offsets.length - 1; row++) {
      for (let offset = offsets[row]; offset < offsets[row + 1] && postings[offset] < importantFeatureCount; offset++) {
        selected.push(postings[offset])
      }
    }
  }
  return selected
}

const selectImportantOrNearby = (
  { lats, lons }: SearchIndex,
  featureIndexes: Uint32Array,
  origin: LatLon | null,
): number[] => {
  const keptFraction = TARGET_CANDIDATE_COUNT / featureIndexes.length
  const importantFeatureCount = lats.length * keptFraction
  const nearby = origin && getBoundsAround(origin, MAX_NEARBY_RADIUS_M * Math.sqrt(keptFraction))
  const selected: number[] = []
  for (let position = 0; position < featureIndexes.length; position++) {
    const featureIndex = featureIndexes[position]
    const lat = lats[featureIndex] / COORDINATE_SCALE
    const lon = lons[featureIndex] / COORDINATE_SCALE
    const isNearby = nearby && lat > nearby.south && lat < nearby.north && lon > nearby.west && lon < nearby.east
    if (isNearby || featureIndex < importantFeatureCount) {
      selected.push(featureIndex)
    }
  }
  return selected
}

/** `otherWord` narrows a query of two common words, such as "pharmacy batumi", before anything is left out. */
const selectCandidates = (
  index: SearchIndex,
  word: WordPostings,
  otherWord: WordPostings | undefined,
  origin: LatLon | null,
): number[] => {
  let featureIndexes = listFeatures(word)
  if (word.postingCount > MAX_SCANNED_POSTING_COUNT) {
    return selectImportant(index, word).concat(sampleEvenly(featureIndexes))
  }
  if (word.postingCount > TARGET_CANDIDATE_COUNT && otherWord && otherWord.postingCount <= MAX_SCANNED_POSTING_COUNT) {
    featureIndexes = intersectFeatures(index, featureIndexes, otherWord)
  }
  return featureIndexes.length > TARGET_CANDIDATE_COUNT
    ? selectImportantOrNearby(index, featureIndexes, origin).concat(sampleEvenly(featureIndexes))
    : Array.from(featureIndexes)
}

/**
 * Returns features that have the rarest required word. When a result may lack `missingWordLimit` required words,
 * it has one of the `missingWordLimit + 1` rarest.
 */
export const findCandidates = (
  index: SearchIndex,
  matches: WordMatch[],
  origin: LatLon | null,
  missingWordLimit: number,
): Set<number> => {
  const tables = [{ offsets: index.namePostingOffsets, postings: index.namePostings }]
  if (matches.length > 1) {
    tables.push({ offsets: index.contextPostingOffsets, postings: index.contextPostings })
  }
  const words = matches
    .filter(({ word }) => word.optionalFor === 'none')
    .map((match) => findWordPostings(tables, match))
    .sort((left, right) => left.postingCount - right.postingCount)
  const otherWord = missingWordLimit === 0 ? words[1] : undefined
  return new Set(
    words.slice(0, missingWordLimit + 1).flatMap((word) => selectCandidates(index, word, otherWord, origin)),
  )
}
