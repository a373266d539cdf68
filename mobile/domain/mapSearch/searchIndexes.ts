import type { LatLon } from '../geo/LatLon'
import { findCandidates } from './findCandidates'
import { findHouses } from './findHouses'
import { matchWord } from './matchWord'
import { parseQuery, type QueryWord } from './parseQuery'
import { scoreFeatures, type Hit } from './scoreFeatures'
import type { SearchIndex } from './SearchIndex'
import { selectTop } from './selectTop'

/** Houses are looked up on this many of the best features. */
const SHORTLIST_LENGTH = 30
const MAX_HOUSES_PER_STREET = 4
/** A hit that needs a typo is dropped when it is this many points below the best hit. */
const MAX_TYPO_DEFICIT = 30
const MAX_PART_COUNT = 4

const findHits = (
  indexes: SearchIndex[],
  words: QueryWord[],
  origin: LatLon | null,
  limit: number,
  missingWordLimit = 0,
): Hit[] => {
  const featureHits = indexes.flatMap((index) => {
    const matches = words.map((word) => matchWord(index.dictionary, word))
    const candidates = findCandidates(index, matches, origin, missingWordLimit)
    const hits = scoreFeatures(index, candidates, matches, origin, missingWordLimit)
    return selectTop(hits, Math.max(limit, SHORTLIST_LENGTH))
  })
  const houseHits = featureHits.flatMap((hit) => selectTop(findHouses(hit, words), MAX_HOUSES_PER_STREET))
  const topHits = selectTop([...houseHits, ...featureHits], limit)
  return topHits.filter((hit) => !hit.hasTypo || hit.score >= topHits[0].score - MAX_TYPO_DEFICIT)
}

/**
 * Looks for features that have every word. When there is none, a shared text such as "Name, Street 5, Town" is searched
 * as its name and as its address, and any other text may lack one word.
 */
export const searchIndexes = (
  indexes: SearchIndex[],
  text: string,
  words: QueryWord[],
  origin: LatLon | null,
  limit: number,
): Hit[] => {
  const hits = findHits(indexes, words, origin, limit)
  if (hits.length > 0 || words.length < 2) {
    return hits
  }
  const [name, ...addressParts] = text.split(/[,\n]/, MAX_PART_COUNT)
  const partHits = (addressParts.length > 0 ? [name, addressParts.join(' ')] : []).flatMap((part) =>
    findHits(indexes, parseQuery(part).words, origin, limit),
  )
  return partHits.length > 0 ? selectTop(partHits, limit) : findHits(indexes, words, origin, limit, 1)
}
