import { getDistanceM } from '../../../mobile/domain/geo/distance'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import { type MapCategory, NEARBY_CATEGORIES } from '../../../mobile/domain/mapSearch/categories'
import { getTerritoryStatus, type Territory } from '../../../mobile/domain/routing/territory'
import { localizeName } from '../localizeName'
import { type LocatedElement, locateElements } from '../osm/locateElements'
import type { OsmData } from '../osm/OsmData'
import type { OsmTags } from '../osm/OsmElement'
import { classifySite, SITE_KEYS } from './classifySite'
import { listAliases } from './listAliases'
import { removeDuplicateFeatures } from './removeDuplicateFeatures'
import type { SearchFeature } from './SearchFeature'

const DUPLICATE_GAP_M = 80
const BUS_STOP_DUPLICATE_GAP_M = 600
const MAX_TERMINAL_DISTANCE_M = 3000
const CLOSED_ACCESS_VALUES = ['private', 'no', 'permit', 'residents', 'employees']

/** A stop that is named after an address or a street adds nothing to the street's own entry. */
const ADDRESS_LIKE_NAME = /[#№,]|ქუჩა|გამზირი|შესახვევი|ჩიხი|გზატკეცილი|ხეივანი/

const isSearchable = (category: MapCategory, name: LocalizedName | null, tags: OsmTags): boolean => {
  if (NEARBY_CATEGORIES.some((nearbyCategory) => nearbyCategory === category)) {
    return !CLOSED_ACCESS_VALUES.includes(tags.access ?? '')
  }
  return name !== null && !(category === 'busStop' && ADDRESS_LIKE_NAME.test(name.ka))
}

/** By Georgian name. Of several streets with one name, the one with the most tagged spellings supplies the others. */
const indexStreetNames = (streets: SearchFeature[]): Map<string, LocalizedName> =>
  new Map(
    streets
      .toSorted((left, right) => left.aliases.length - right.aliases.length)
      .flatMap(({ name }) => (name ? [[name.ka, name] as const] : [])),
  )

const getAddress = (tags: OsmTags, streetNames: Map<string, LocalizedName>): LocalizedName | null => {
  const street = streetNames.get(tags['addr:street'] ?? '') ?? localizeName({ name: tags['addr:street'] })
  const number = localizeName({ name: tags['addr:housenumber'] })
  return street && number
    ? { ka: `${street.ka} ${number.ka}`, en: `${street.en} ${number.en}`, ru: `${street.ru} ${number.ru}` }
    : street
}

/** The centre of an aerodrome is on its runway, far from the road that passengers use. */
const findTerminalPoint = (center: LatLon, terminals: LocatedElement[]): LatLon =>
  terminals.find(({ point }) => getDistanceM(center, point) <= MAX_TERMINAL_DISTANCE_M)?.point ?? center

/** Reads the points of interest and districts that a car can reach. `streets` supply the addresses' translations. */
export const readSites = (osm: OsmData, territory: Territory, streets: SearchFeature[]): SearchFeature[] => {
  const streetNames = indexStreetNames(streets)
  const terminals = [...locateElements(osm, ['aeroway'])].filter(({ tags }) => tags.aeroway === 'terminal')
  const sites: SearchFeature[] = []
  const busStops: SearchFeature[] = []
  for (const { tags, point: center } of locateElements(osm, SITE_KEYS)) {
    const point = tags.aeroway === 'aerodrome' ? findTerminalPoint(center, terminals) : center
    const type = classifySite(tags)
    const name = localizeName(tags) ?? localizeName({ name: tags.brand })
    if (type && isSearchable(type.category, name, tags) && getTerritoryStatus(territory, point) === 'accessible') {
      const list = tags.highway === 'bus_stop' ? busStops : sites
      list.push({ ...type, point, name, ...listAliases(tags), address: getAddress(tags, streetNames) })
    }
  }
  return [
    ...removeDuplicateFeatures(sites, DUPLICATE_GAP_M),
    ...removeDuplicateFeatures(busStops, BUS_STOP_DUPLICATE_GAP_M),
  ]
}
