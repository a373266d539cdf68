import { RADIANS_PER_DEGREE } from '../geo/distance'
import { COORDINATE_SCALE, type LatLon } from '../geo/LatLon'
import { MAP_CATEGORIES, type MapCategory } from './categories'
import { getConceptTerm } from './keywords'
import type { IndexEntry, SearchIndex } from './SearchIndex'
import { selectTop } from './selectTop'

/** Scans the category's postings, which is faster than the spatial index for a rare category. */
export const findNearestFeatures = (
  index: SearchIndex,
  category: MapCategory,
  origin: LatLon,
  limit: number,
): IndexEntry[] => {
  const { dictionary, namePostingOffsets, namePostings, categories, lats, lons } = index
  const termIndex = dictionary.findTermIndex(getConceptTerm(category))
  if (termIndex === null) {
    return []
  }
  const categoryIndex = MAP_CATEGORIES.indexOf(category)
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE)
  const entries: (IndexEntry & { score: number })[] = []
  for (let offset = namePostingOffsets[termIndex]; offset < namePostingOffsets[termIndex + 1]; offset++) {
    const featureIndex = namePostings[offset]
    // The postings also hold features of other categories that have the keyword in their name.
    if (categories[featureIndex] === categoryIndex) {
      const northDeg = lats[featureIndex] / COORDINATE_SCALE - origin.lat
      const eastDeg = (lons[featureIndex] / COORDINATE_SCALE - origin.lon) * lonScale
      entries.push({ index, featureIndex, score: -(northDeg * northDeg + eastDeg * eastDeg) })
    }
  }
  return selectTop(entries, limit)
}
