// Both search files have this layout. Features are sorted by descending importance and terms by their ASCII codes.
// A section named `…Offsets` has one element more than it has rows; row `i` spans `offsets[i]` up to `offsets[i + 1]`.
import type { PackId } from '../mapPack/manifest'
import type { SectionLayout } from '../mapPack/sectionFormat'

export const SEARCH_FILE_NAMES: Record<PackId, string> = { base: 'search.bin', streetNames: 'street-search.bin' }

/** The share of a term that is a whole name. */
export const FULL_SHARE = 100

export const FEATURE_LAYOUT = {
  lats: Int32Array,
  lons: Int32Array,
  /** Indexes into `MAP_CATEGORIES`. */
  categories: Uint8Array,
  importances: Uint8Array,
  /** 0 for every feature but a settlement. */
  radiiM: Uint16Array,
  /** A Flatbush tree of the features' bounds. */
  spatialIndex: Uint8Array,
} satisfies SectionLayout

export const TEXT_LAYOUT = {
  /** Text indexes, by feature or house. Text 0 is empty. */
  names: Uint32Array,
  addresses: Uint32Array,
  areas: Uint32Array,
  houseTexts: Uint32Array,

  /** For each text, one string index for each of `LANGUAGES`. */
  textStrings: Uint32Array,
  stringOffsets: Uint32Array,
  stringCodeUnits: Uint16Array,
} satisfies SectionLayout

export const TERM_LAYOUT = {
  termOffsets: Uint32Array,
  termCodes: Uint8Array,

  /** By feature: the terms of its names and its category, each with its share of a name. */
  nameTermOffsets: Uint32Array,
  nameTerms: Uint32Array,
  nameTermShares: Uint8Array,
  /** By feature: the terms of its street, district and settlement. */
  contextTermOffsets: Uint32Array,
  contextTerms: Uint32Array,

  /** By term: the features that have it, in ascending order. */
  namePostingOffsets: Uint32Array,
  namePostings: Uint32Array,
  contextPostingOffsets: Uint32Array,
  contextPostings: Uint32Array,
} satisfies SectionLayout

export const HOUSE_LAYOUT = {
  /** By feature: a street's houses. The first and last number differ for a house such as `9-11`. */
  houseOffsets: Uint32Array,
  houseFirstNumbers: Uint16Array,
  houseLastNumbers: Uint16Array,
  houseLats: Int32Array,
  houseLons: Int32Array,
} satisfies SectionLayout

export const SEGMENT_LAYOUT = {
  /** By feature: a street's segments, as start latitude, start longitude, end latitude and end longitude. */
  segmentOffsets: Uint32Array,
  segmentCoordinates: Int32Array,
} satisfies SectionLayout

export const SEARCH_LAYOUT = { ...FEATURE_LAYOUT, ...TEXT_LAYOUT, ...TERM_LAYOUT, ...HOUSE_LAYOUT, ...SEGMENT_LAYOUT }
