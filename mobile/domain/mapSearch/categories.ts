const SETTLEMENT_CATEGORIES = ['city', 'town', 'village'] as const

/** The kinds of site that the Navigator offers to find nearby. They are indexed even without a name. */
export const NEARBY_CATEGORIES = ['fuel', 'parking', 'repair', 'inspection', 'charging', 'carWash'] as const

/** A pack stores the index in this list, so any change but appending needs a new format version. */
export const MAP_CATEGORIES = [
  ...SETTLEMENT_CATEGORIES,
  'district',
  'locality',
  'street',
  'address',
  ...NEARBY_CATEGORIES,
  'carParts',
  'airport',
  'railwayStation',
  'metroStation',
  'busStation',
  'busStop',
  'borderCrossing',
  'hospital',
  'pharmacy',
  'police',
  'bank',
  'atm',
  'restaurant',
  'cafe',
  'hotel',
  'mall',
  'grocery',
  'shop',
  'education',
  'government',
  'worship',
  'castle',
  'museum',
  'attraction',
  'park',
  'mountain',
  'nature',
  'sport',
  'other',
] as const

export type MapCategory = (typeof MAP_CATEGORIES)[number]
export type NearbyCategory = (typeof NEARBY_CATEGORIES)[number]

export const isSettlement = (category: MapCategory): boolean =>
  SETTLEMENT_CATEGORIES.some((settlementCategory) => settlementCategory === category)
