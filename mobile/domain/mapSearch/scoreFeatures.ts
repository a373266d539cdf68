// A score is the sum of the words' mean quality, the part of the name that they cover, importance and proximity.
import { getMetersPerLonDegree, METERS_PER_LAT_DEGREE } from '../geo/distance'
import { COORDINATE_SCALE, type LatLon } from '../geo/LatLon'
import { MAP_CATEGORIES } from './categories'
import { QUALITY, type WordMatch } from './matchWord'
import { FULL_SHARE } from './searchFormat'
import type { IndexEntry, SearchIndex } from './SearchIndex'

const STREET_CATEGORY = MAP_CATEGORIES.indexOf('street')

const COVERAGE_POINTS = 50
/** For a query of several words that covers a whole name, such as "Tbilisi Mall". Street names repeat in every town. */
const FULL_NAME_POINTS = 12
const MISSING_OPTIONAL_WORD_QUALITY = 80
const PROXIMITY_POINTS = 36
/** Each doubling of the distance, counted from 1 km, costs this many points. */
const DISTANCE_PENALTY = 6

export interface Hit extends IndexEntry {
  score: number
  hasTypo: boolean
}

/** Returns null unless the feature has the required words, at least one of them in its name or category. */
const scoreText = (
  index: SearchIndex,
  featureIndex: number,
  matches: WordMatch[],
  missingWordLimit: number,
): Hit | null => {
  const { nameTerms, nameTermShares, contextTerms } = index
  const nameStart = index.nameTermOffsets[featureIndex]
  const nameEnd = index.nameTermOffsets[featureIndex + 1]
  const contextStart = index.contextTermOffsets[featureIndex]
  const contextEnd = matches.length > 1 ? index.contextTermOffsets[featureIndex + 1] : contextStart
  const isStreet = index.categories[featureIndex] === STREET_CATEGORY
  let qualitySum = 0
  let coverage = 0
  let missingWordCount = 0
  let hasNameMatch = false
  let hasTypo = false

  for (let matchIndex = 0; matchIndex < matches.length; matchIndex++) {
    const { qualities, word } = matches[matchIndex]
    let nameQuality = 0
    let wordCoverage = 0
    for (let offset = nameStart; offset < nameEnd; offset++) {
      const termQuality = qualities[nameTerms[offset]]
      if (termQuality > 0) {
        nameQuality = Math.max(nameQuality, termQuality)
        wordCoverage = Math.max(wordCoverage, (termQuality / QUALITY.exact) * (nameTermShares[offset] / FULL_SHARE))
      }
    }
    let quality = nameQuality
    for (let offset = contextStart; offset < contextEnd && quality < QUALITY.inflected; offset++) {
      const termQuality = qualities[contextTerms[offset]]
      if (termQuality > quality) {
        quality = termQuality
      }
    }

    if (quality === 0) {
      if (word.optionalFor === 'all' || (word.optionalFor === 'streets' && isStreet)) {
        qualitySum += MISSING_OPTIONAL_WORD_QUALITY
      } else if (++missingWordCount > missingWordLimit) {
        return null
      }
      continue
    }
    qualitySum += quality
    hasTypo ||= quality <= QUALITY.typo
    if (quality === nameQuality) {
      coverage += wordCoverage
      hasNameMatch ||= wordCoverage > 0
    }
  }
  const fullNamePoints = matches.length > 1 && coverage >= 1 && !isStreet ? FULL_NAME_POINTS : 0
  const score = qualitySum / matches.length + COVERAGE_POINTS * Math.min(1, coverage) + fullNamePoints
  return hasNameMatch ? { index, featureIndex, score, hasTypo } : null
}

export const scoreFeatures = (
  index: SearchIndex,
  candidates: Set<number>,
  matches: WordMatch[],
  origin: LatLon | null,
  missingWordLimit: number,
): Hit[] => {
  const metersPerLonDegree = getMetersPerLonDegree(origin?.lat ?? 0)
  const scoreProximity = (featureIndex: number, { lat, lon }: LatLon): number => {
    const northM = (index.lats[featureIndex] / COORDINATE_SCALE - lat) * METERS_PER_LAT_DEGREE
    const eastM = (index.lons[featureIndex] / COORDINATE_SCALE - lon) * metersPerLonDegree
    return PROXIMITY_POINTS - DISTANCE_PENALTY * Math.log2(1 + Math.sqrt(northM * northM + eastM * eastM) / 1000)
  }

  const hits: Hit[] = []
  candidates.forEach((featureIndex) => {
    const hit = scoreText(index, featureIndex, matches, missingWordLimit)
    if (hit) {
      hit.score += index.importances[featureIndex] + (origin ? scoreProximity(featureIndex, origin) : 0)
      hits.push(hit)
    }
  })
  return hits
}
