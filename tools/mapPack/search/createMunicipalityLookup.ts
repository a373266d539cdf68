import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { Polygon } from '../../../mobile/domain/geo/Polygon'
import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import { foldText, listInflections } from '../../../mobile/domain/mapSearch/foldText'
import { localizeName } from '../localizeName'
import { assembleRings } from '../osm/assembleRings'
import type { OsmData } from '../osm/OsmData'
import type { OsmTags } from '../osm/OsmElement'
import type { SearchFeature } from './SearchFeature'

const MUNICIPALITY_ADMIN_LEVEL = '6'

/** The genitive in "მცხეთის მუნიციპალიტეტი" hides the last vowel of "Mtskheta", so the translations use the town's name. */
const localizeMunicipality = (tags: OsmTags, towns: SearchFeature[]): LocalizedName | null => {
  const seatKeys = listInflections(foldText(tags.name ?? '')[0] ?? '')
  const seat = towns.find(({ name }) => name && seatKeys.includes(foldText(name.ka)[0]))?.name
  return localizeName(
    seat ? { 'name:en': `${seat.en} Municipality`, 'name:ru': `муниципалитет ${seat.ru}`, ...tags } : tags,
  )
}

export const createMunicipalityLookup = (
  osm: OsmData,
  settlements: SearchFeature[],
): ((point: LatLon) => LocalizedName | null) => {
  const towns = settlements.filter(({ category }) => category !== 'village')
  const municipalities = osm.getRelations(['admin_level']).flatMap((relation) => {
    const rings = relation.tags.admin_level === MUNICIPALITY_ADMIN_LEVEL && assembleRings(osm, relation)
    if (!rings) {
      return []
    }
    const polygon = Polygon.fromRings([...rings.outerRings, ...rings.innerRings])
    return [{ name: localizeMunicipality(relation.tags, towns), polygon }]
  })
  return (point) => municipalities.find(({ polygon }) => polygon.containsPoint(point))?.name ?? null
}
