import { getDistanceM } from '@/domain/geo/distance'
import type { MapSearch, SearchResult } from '@/domain/mapSearch/MapSearch'

const createResult = (category: SearchResult['category'], name: string, lat: number, lon: number): SearchResult => ({
  id: name,
  category,
  name,
  address: null,
  area: category === 'city' ? null : 'Tbilisi',
  coordinate: { lat, lon },
})

const RESULTS = [
  createResult('city', 'Tbilisi', 41.6938, 44.8015),
  createResult('city', 'Batumi', 41.6509, 41.636),
  createResult('castle', 'Narikala', 41.68782, 44.80856),
  createResult('fuel', 'Wissol', 41.71, 44.78),
  createResult('fuel', 'Gulf', 41.7, 44.8),
]

/** Searches five fixed results by the start of their names. */
export const createFakeMapSearch = (): MapSearch => ({
  searchText: (query) => RESULTS.filter(({ name }) => name!.toLowerCase().startsWith(query.toLowerCase())),
  findNearest: (category, { origin }) =>
    RESULTS.filter((result) => result.category === category).sort(
      (first, second) => getDistanceM(origin, first.coordinate) - getDistanceM(origin, second.coordinate),
    ),
  describeCoordinate: () => ({ street: 'Kostava Street 12', settlement: 'Tbilisi' }),
})
