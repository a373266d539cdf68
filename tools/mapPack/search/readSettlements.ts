import { getBounds } from '../../../mobile/domain/geo/bounds'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import type { MapCategory } from '../../../mobile/domain/mapSearch/categories'
import {
  getSettlementBounds,
  selectSettlement,
  type SettlementExtent,
} from '../../../mobile/domain/mapSearch/settlementExtent'
import type { Territory } from '../../../mobile/domain/routing/territory'
import { localizeName } from '../localizeName'
import { locateElements } from '../osm/locateElements'
import type { OsmData } from '../osm/OsmData'
import { parsePopulation } from '../osm/parsePopulation'
import { createMunicipalityLookup } from './createMunicipalityLookup'
import { createSpatialLookup } from './createSpatialLookup'
import { listAliases } from './listAliases'
import { removeDuplicateFeatures } from './removeDuplicateFeatures'
import type { SearchFeature } from './SearchFeature'

type Settlement = SearchFeature & SettlementExtent

/** By `place` tag. `population` applies when the tag of that name is missing. */
const SETTLEMENT_TYPES: Record<string, { category: MapCategory; importance: number; population: number } | undefined> =
  {
    city: { category: 'city', importance: 64, population: 50_000 },
    town: { category: 'town', importance: 60, population: 5000 },
    village: { category: 'village', importance: 40, population: 300 },
    hamlet: { category: 'village', importance: 32, population: 30 },
  }

const POINTS_PER_POPULATION_DECADE = 4
const DUPLICATE_GAP_M = 2000

/** Gives Tbilisi 14 km, Kutaisi 5 km and a village of 500 people 700 m. */
const estimateRadiusM = (population: number): number => Math.min(20_000, Math.round(400 + 12 * Math.sqrt(population)))

/** Includes the settlements of the occupied regions, for which the router explains that there is no route. */
export const readSettlements = (osm: OsmData, territory: Territory): Settlement[] => {
  const settlements = [...locateElements(osm, ['place'])].flatMap(({ tags, point }): Settlement[] => {
    const type = SETTLEMENT_TYPES[tags.place ?? '']
    const name = localizeName(tags)
    if (!type || !name || !territory.country.containsPoint(point)) {
      return []
    }
    const population = parsePopulation(tags) ?? type.population
    return [
      {
        category: type.category,
        importance: Math.round(type.importance + POINTS_PER_POPULATION_DECADE * Math.log10(population)),
        point,
        name,
        ...listAliases(tags),
        radiusM: estimateRadiusM(population),
      },
    ]
  })
  const findMunicipality = createMunicipalityLookup(osm, settlements)
  return removeDuplicateFeatures(settlements, DUPLICATE_GAP_M).map((settlement) => {
    // The districts that are mapped in the occupied regions are not Georgia's municipalities.
    const hasMunicipality = settlement.category !== 'city' && !territory.occupied.containsPoint(settlement.point)
    return { ...settlement, area: hasMunicipality ? findMunicipality(settlement.point) : null }
  })
}

export const createAreaLookup = (areas: Settlement[]): ((point: LatLon) => LocalizedName | null) => {
  const findAreas = createSpatialLookup(areas, getSettlementBounds)
  return (point) => selectSettlement(findAreas(getBounds([point])), point)?.name ?? null
}
