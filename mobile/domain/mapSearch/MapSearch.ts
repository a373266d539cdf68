import type { LatLon } from '../geo/LatLon'
import type { Language } from '../settings/settings'
import type { MapCategory } from './categories'

export interface SearchOptions {
  /** Nearer results rank higher. Null ranks by importance alone. */
  origin: LatLon | null
  /** The language of the results' texts. The query can be in any script. */
  language: Language
  limit: number
}

export interface SearchResult {
  /** Unique within one build of the packs. */
  id: string
  category: MapCategory
  /** Null for an unnamed site, such as most car parks. */
  name: string | null
  /** The street and house number of a point of interest. */
  address: string | null
  /** The settlement that contains the result; for a settlement, its municipality. */
  area: string | null
  coordinate: LatLon
}

export interface CoordinateDescription {
  /** With the house number when an address is within a few metres. Null without the street-names pack. */
  street: string | null
  settlement: string | null
}

/** Every function is synchronous, and throws `MapPackError` when the pack's files can no longer be read in full. */
export interface MapSearch {
  /** Returns the best match first. The last word of `query` may be incomplete. */
  searchText: (query: string, options: SearchOptions) => SearchResult[]
  /** Returns the nearest site first. */
  findNearest: (category: MapCategory, options: SearchOptions & { origin: LatLon }) => SearchResult[]
  describeCoordinate: (coordinate: LatLon, language: Language) => CoordinateDescription
}
