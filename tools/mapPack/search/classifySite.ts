import type { MapCategory } from '../../../mobile/domain/mapSearch/categories'
import type { OsmTags } from '../osm/OsmElement'

/** The first matching row applies. `*` matches any value. */
const SITE_TYPES: [key: string, values: string, category: MapCategory, importance: number][] = [
  ['place', 'suburb borough', 'district', 48],
  ['place', 'quarter neighbourhood', 'district', 36],
  ['place', 'square', 'attraction', 26],
  ['place', 'locality isolated_dwelling', 'locality', 12],
  ['aeroway', 'terminal', 'airport', 62],
  ['aeroway', 'aerodrome', 'airport', 20],
  ['amenity', 'fuel', 'fuel', 12],
  ['amenity', 'parking parking_entrance', 'parking', 4],
  ['amenity', 'vehicle_inspection', 'inspection', 12],
  ['amenity', 'charging_station', 'charging', 8],
  ['amenity', 'car_wash', 'carWash', 8],
  ['shop', 'car_repair tyres', 'repair', 10],
  ['shop', 'car_parts', 'carParts', 8],
  ['station', 'subway', 'metroStation', 4],
  ['railway', 'station halt', 'railwayStation', 12],
  ['amenity', 'bus_station', 'busStation', 16],
  ['highway', 'bus_stop', 'busStop', 0],
  ['barrier', 'border_control', 'borderCrossing', 34],
  ['amenity', 'hospital', 'hospital', 18],
  ['amenity', 'clinic doctors dentist', 'hospital', 10],
  ['amenity', 'pharmacy', 'pharmacy', 8],
  ['amenity', 'police', 'police', 10],
  ['amenity', 'bank bureau_de_change', 'bank', 8],
  ['amenity', 'atm', 'atm', 0],
  ['amenity', 'restaurant fast_food food_court', 'restaurant', 8],
  ['amenity', 'cafe bar pub ice_cream', 'cafe', 6],
  ['tourism', 'hotel motel', 'hotel', 9],
  ['tourism', 'guest_house hostel apartment chalet camp_site', 'hotel', 4],
  ['shop', 'mall', 'mall', 26],
  ['amenity', 'marketplace', 'grocery', 16],
  ['shop', 'supermarket', 'grocery', 10],
  ['shop', 'convenience', 'grocery', 6],
  ['amenity', 'university', 'education', 18],
  ['amenity', 'school college kindergarten', 'education', 8],
  ['amenity', 'townhall courthouse', 'government', 14],
  ['office', 'government diplomatic', 'government', 10],
  ['amenity', 'monastery', 'worship', 24],
  ['amenity', 'place_of_worship', 'worship', 20],
  ['historic', 'church monastery', 'worship', 16],
  ['historic', 'castle fort', 'castle', 24],
  ['tourism', 'museum gallery', 'museum', 14],
  ['tourism', 'attraction zoo theme_park', 'attraction', 22],
  ['amenity', 'theatre cinema arts_centre', 'attraction', 14],
  ['tourism', 'viewpoint', 'attraction', 10],
  ['leisure', 'park garden', 'park', 14],
  ['leisure', 'stadium', 'sport', 20],
  ['leisure', 'sports_centre fitness_centre swimming_pool', 'sport', 8],
  ['mountain_pass', 'yes', 'mountain', 16],
  ['natural', 'peak volcano glacier', 'mountain', 6],
  ['natural', 'water beach cave_entrance hot_spring gorge', 'nature', 18],
  ['waterway', 'waterfall', 'nature', 16],
  ['leisure', 'nature_reserve', 'nature', 18],
  ['historic', '*', 'attraction', 0],
  ['shop', '*', 'shop', 5],
  ['healthcare', '*', 'hospital', 6],
  ['amenity', '*', 'other', 4],
  ['office', '*', 'other', 4],
  ['craft', '*', 'other', 4],
  ['leisure', '*', 'other', 4],
]

/** `*` matches neither street furniture, which nobody drives to, nor the absence of a site, as in `shop=vacant`. */
const IGNORED_VALUES = new Set([
  ...'payment_terminal vending_machine post_box recycling drinking_water bench waste_basket telephone shelter'.split(
    ' ',
  ),
  'no',
  'vacant',
])

/** For a site that has its own Wikidata or Wikipedia entry. */
const NOTABILITY_POINTS = 12

/** The stop that is named after an airport stands at its terminal. */
const AIRPORT_STOP_NAME = /აეროპორტი$/

export const SITE_KEYS = [...new Set(SITE_TYPES.map(([key]) => key))]

const isPassengerAirport = ({ aeroway, iata, highway, name = '' }: OsmTags): boolean =>
  (aeroway === 'aerodrome' && iata !== undefined) || (highway === 'bus_stop' && AIRPORT_STOP_NAME.test(name))

const matchesValue = (values: string, value: string | undefined): boolean =>
  value !== undefined && (values === '*' ? !IGNORED_VALUES.has(value) : values.split(' ').includes(value))

export const classifySite = (tags: OsmTags): { category: MapCategory; importance: number } | null => {
  const typeTags: OsmTags = isPassengerAirport(tags) ? { aeroway: 'terminal' } : tags
  const siteType = SITE_TYPES.find(([key, values]) => matchesValue(values, typeTags[key]))
  if (!siteType) {
    return null
  }
  const [, , category, importance] = siteType
  return { category, importance: importance + (tags.wikidata || tags.wikipedia ? NOTABILITY_POINTS : 0) }
}
