import type { ByteRangeReader } from '../mapPack/ByteRangeReader'
import { assertSameBuild } from '../mapPack/compatibility'
import { NEARBY_CATEGORIES, type MapCategory } from './categories'
import { findNearestFeatures } from './findNearestFeatures'
import type { MapSearch, SearchResult } from './MapSearch'
import { parseQuery } from './parseQuery'
import { findAddressAt, findSettlementAt } from './reverseGeocode'
import { openSearchIndex, readResult } from './SearchIndex'
import { searchIndexes } from './searchIndexes'

const MAX_QUERY_LENGTH = 300
/** The part of a category's results that may be other sites of that name, such as a café named "Fuel". */
const MAX_NAMESAKE_RATIO = 0.2

/** A query that is only the keyword of one of these lists its sites by distance. */
const DISTANCE_RANKED_CATEGORIES: MapCategory[] = [...NEARBY_CATEGORIES, 'carParts', 'pharmacy', 'atm', 'police']

/** A text that is searched as a name and as an address can find one feature twice. */
const removeDuplicates = (results: SearchResult[]): SearchResult[] =>
  results.filter((result, position) => results.findIndex(({ id }) => id === result.id) === position)

/** Takes the files named in `SEARCH_FILE_NAMES`. Throws `MapPackError`. */
export const openMapSearch = (baseReader: ByteRangeReader, streetNamesReader: ByteRangeReader | null): MapSearch => {
  const baseIndex = openSearchIndex(baseReader)
  const streetIndex = streetNamesReader && openSearchIndex(streetNamesReader)
  if (streetIndex) {
    assertSameBuild(baseIndex.buildId, streetIndex.buildId)
  }
  const indexes = streetIndex ? [baseIndex, streetIndex] : [baseIndex]

  const findNearest: MapSearch['findNearest'] = (category, { origin, language, limit }) =>
    findNearestFeatures(baseIndex, category, origin, limit).map((entry) => readResult(entry, language))

  return {
    findNearest,

    searchText: (query, { origin, language, limit }) => {
      const text = query.slice(0, MAX_QUERY_LENGTH)
      const { words, concept } = parseQuery(text)
      const category = DISTANCE_RANKED_CATEGORIES.find((rankedCategory) => rankedCategory === concept)
      const results = searchIndexes(indexes, text, words, origin, limit).map((hit) => readResult(hit, language))
      if (!category || !origin) {
        return removeDuplicates(results)
      }
      const namesakes = results.filter((result) => result.category !== category).slice(0, limit * MAX_NAMESAKE_RATIO)
      return [...findNearest(category, { origin, language, limit: limit - namesakes.length }), ...namesakes]
    },

    describeCoordinate: (coordinate, language) => {
      const address = streetIndex && findAddressAt(streetIndex, coordinate)
      const settlement = findSettlementAt(baseIndex, coordinate)
      return {
        street: address && readResult(address, language).name,
        settlement: settlement && readResult(settlement, language).name,
      }
    },
  }
}
