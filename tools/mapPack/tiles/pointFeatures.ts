import { POI_KINDS, type PoiKind, type SettlementKind } from '../../../mobile/domain/mapStyle/tileSchema'
import { getTerritoryStatus, type Territory } from '../../../mobile/domain/routing/territory'
import type { OsmData } from '../osm/OsmData'
import { parsePopulation } from '../osm/parsePopulation'
import { createTagClassifier, type TagClassifier } from './createTagClassifier'
import { getLabelNames, toDrawableText } from './labelText'
import { readPoints } from './osmShapes'
import { type TileFeature, toPoint } from './TileFeature'

const SETTLEMENTS = createTagClassifier<Exclude<SettlementKind, 'capital'>>({
  city: ['place=city'],
  town: ['place=town'],
  village: ['place=village'],
  hamlet: ['place=hamlet'],
  district: ['place=suburb|quarter|neighbourhood'],
})

const SETTLEMENT_MIN_ZOOMS: Record<SettlementKind, number> = {
  capital: 4,
  city: 4,
  town: 6,
  village: 9,
  district: 11,
  hamlet: 12,
}

const POIS = createTagClassifier<PoiKind>({
  airport: ['aeroway=aerodrome'],
  pass: ['mountain_pass=yes'],
  station: ['railway=station'],
  fuel: ['amenity=fuel'],
  inspection: ['amenity=vehicle_inspection'],
  charging: ['amenity=charging_station'],
  landmark: ['tourism=attraction|museum', 'historic=castle', 'amenity=theatre'],
  hospital: ['amenity=hospital'],
  park: ['leisure=park'],
  peak: ['natural=peak|volcano'],
  mall: ['shop=mall', 'amenity=marketplace'],
  worship: ['amenity=place_of_worship|monastery'],
  repair: ['shop=car_repair|tyres|car_parts'],
  carWash: ['amenity=car_wash'],
  parking: ['amenity=parking'],
  police: ['amenity=police'],
  school: ['amenity=school|university|college'],
  hotel: ['tourism=hotel'],
  shop: ['shop=supermarket'],
  pharmacy: ['amenity=pharmacy'],
  food: ['amenity=restaurant|cafe|fast_food'],
})

const POI_MIN_ZOOMS: Record<PoiKind, number> = {
  airport: 10,
  pass: 10,
  station: 13,
  fuel: 14,
  inspection: 14,
  charging: 15,
  landmark: 15,
  hospital: 15,
  park: 15,
  peak: 11,
  mall: 15,
  worship: 16,
  repair: 16,
  carWash: 16,
  parking: 16,
  police: 16,
  school: 17,
  hotel: 17,
  shop: 17,
  pharmacy: 18,
  food: 18,
}

/** A driver looks for these whether or not they have a name. */
const UNNAMED_POI_KINDS: PoiKind[] = ['fuel', 'inspection', 'charging', 'repair', 'carWash', 'parking']

const HOUSE_NUMBER_MIN_ZOOM = 17

const HOUSE_NUMBERS: TagClassifier<string> = {
  keys: ['addr:housenumber'],
  findKind: (tags) => tags['addr:housenumber'],
}

export function* createSettlementFeatures(osm: OsmData, territory: Territory): Generator<TileFeature> {
  for (const node of osm.getNodes(SETTLEMENTS.keys)) {
    // The seats of the occupied regions may be tagged as capitals too.
    const isCapital = node.tags.capital === 'yes' && getTerritoryStatus(territory, node) === 'accessible'
    const kind = isCapital ? 'capital' : SETTLEMENTS.findKind(node.tags)
    const names = getLabelNames(node.tags)
    if (kind && names) {
      const minZoom = SETTLEMENT_MIN_ZOOMS[kind]
      // A lower rank wins a collision: by kind, then by population.
      const rank = Math.round(100 * minZoom - 10 * Math.log10(parsePopulation(node.tags) ?? 1))
      yield { layer: 'settlement', minZoom, geometry: toPoint(node), properties: { kind, rank, ...names } }
    }
  }
}

export function* createPoiFeatures(osm: OsmData): Generator<TileFeature> {
  for (const { kind, tags, point } of readPoints(osm, POIS)) {
    const names = getLabelNames(tags)
    if ((names || UNNAMED_POI_KINDS.includes(kind)) && tags.access !== 'private') {
      const minZoom = POI_MIN_ZOOMS[kind]
      yield {
        layer: 'poi',
        minZoom,
        geometry: toPoint(point),
        properties: { kind, minZoom, rank: POI_KINDS.indexOf(kind), ...names },
      }
    }
  }
}

export function* createHouseNumberFeatures(osm: OsmData): Generator<TileFeature> {
  for (const { kind: houseNumber, point } of readPoints(osm, HOUSE_NUMBERS)) {
    yield {
      layer: 'houseNumber',
      minZoom: HOUSE_NUMBER_MIN_ZOOM,
      geometry: toPoint(point),
      properties: { number: toDrawableText(houseNumber) },
    }
  }
}
