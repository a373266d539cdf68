import { getBoundsAround } from '../geo/bounds'
import { COORDINATE_SCALE, type LatLon } from '../geo/LatLon'
import type { WordMatch } from './matchWord'
import type { SearchIndex } from './SearchIndex'

/** A word with more postings yields only its most important features, and those near the origin. */
const TARGET_CANDIDATE_COUNT = 800
/** A word with more postings, such as a first letter, yields only its most important features. */
const MAX_SCANNED_POSTING_COUNT = 20_000
const MAX_NEARBY_RADIUS_M = 2500

interface PostingLists {
  offsets: Uint32Array
  postings: Uint32Array
}

const countPostings = (lists: PostingLists[], { ranges }: WordMatch): number => {
  let postingCount = 0
  for (const { offsets } of lists) {
    for (const { start, end } of ranges) {
      postingCount += offsets[end] - offsets[start]
    }
  }
  return postingCount
}

const collectFeatures = (
  { lats, lons }: SearchIndex,
  lists: PostingLists[],
  match: WordMatch,
  origin: LatLon | null,
  candidates: Set<number>,
): void => {
  const postingCount = countPostings(lists, match)
  const keptFraction = Math.min(1, TARGET_CANDIDATE_COUNT / postingCount)
  const importantFeatureCount = lats.length * keptFraction
  const canScanAll = origin !== null && postingCount <= MAX_SCANNED_POSTING_COUNT
  const nearby = canScanAll ? getBoundsAround(origin, MAX_NEARBY_RADIUS_M * Math.sqrt(keptFraction)) : null

  for (const { offsets, postings } of lists) {
    for (const { start, end } of match.ranges) {
      for (let termIndex = start; termIndex < end; termIndex++) {
        const endOffset = offsets[termIndex + 1]
        for (let offset = offsets[termIndex]; offset < endOffset; offset++) {
          const featureIndex = postings[offset]
          if (featureIndex < importantFeatureCount) {
            candidates.add(featureIndex)
            continue
          }
          if (!nearby) {
            break
          }
          const lat = lats[featureIndex] / COORDINATE_SCALE
          const lon = lons[featureIndex] / COORDINATE_SCALE
          if (lat > nearby.south && lat < nearby.north && lon > nearby.west && lon < nearby.east) {
            candidates.add(featureIndex)
          }
        }
      }
    }
  }
}

/**
 * Returns the features that have the rarest required word. When a result may lack `missingWordLimit` required words,
 * it has one of the `missingWordLimit + 1` rarest.
 */
export const findCandidates = (
  index: SearchIndex,
  matches: WordMatch[],
  origin: LatLon | null,
  missingWordLimit: number,
): Set<number> => {
  const lists = [{ offsets: index.namePostingOffsets, postings: index.namePostings }]
  if (matches.length > 1) {
    lists.push({ offsets: index.contextPostingOffsets, postings: index.contextPostings })
  }
  const candidates = new Set<number>()
  matches
    .filter(({ word }) => word.optionalFor === 'none')
    .sort((left, right) => countPostings(lists, left) - countPostings(lists, right))
    .slice(0, missingWordLimit + 1)
    .forEach((match) => collectFeatures(index, lists, match, origin, candidates))
  return candidates
}
