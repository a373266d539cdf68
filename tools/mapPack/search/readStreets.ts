import { type Bounds, getBounds, getBoundsAround } from '../../../mobile/domain/geo/bounds'
import { getDistanceM } from '../../../mobile/domain/geo/distance'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { projectOnSegment } from '../../../mobile/domain/geo/segment'
import { splitWords } from '../../../mobile/domain/mapSearch/foldText'
import { getTerritoryStatus, type Territory } from '../../../mobile/domain/routing/territory'
import { localizeName } from '../localizeName'
import type { OsmData } from '../osm/OsmData'
import type { OsmTags } from '../osm/OsmElement'
import { clusterByBounds } from './createSpatialLookup'
import { groupBy } from './groupBy'
import { listAliases } from './listAliases'
import { getCenter, getReference, locateElements } from './locateElements'
import { mergeAddressStreets } from './mergeAddressStreets'
import type { SearchFeature } from './SearchFeature'
import { simplifyLine } from './simplifyLine'

/** Ways and houses of one name belong to one street while they are at most this far apart. */
const MAX_GAP_M = 700
const SIMPLIFICATION_TOLERANCE_M = 5

const IMPORTANCE_BY_HIGHWAY: Record<string, number | undefined> = {
  motorway: 22,
  trunk: 28,
  primary: 28,
  secondary: 25,
  tertiary: 21,
  pedestrian: 18,
  residential: 15,
  living_street: 15,
  unclassified: 15,
  service: 12,
  track: 8,
}
const MAX_HOUSE_POINTS = 6
/** A street without ways has only its houses to show its importance. */
const ADDRESS_STREET_FACTOR = 5
/** A longer road connects towns, and its middle is nobody's destination. */
const MAX_STREET_EXTENT_M = 12_000

/** A way, or a house that names the street. */
interface StreetPart {
  tags: OsmTags
  points: LatLon[]
  houseNumber?: string
}

const readWayParts = (osm: OsmData): StreetPart[] => {
  const parts: StreetPart[] = []
  for (const { tags, nodeIndexes } of osm.getWays(['name', 'name:ka', 'name:en', 'name:ru'])) {
    if (IMPORTANCE_BY_HIGHWAY[tags.highway ?? '']) {
      parts.push({ tags, points: simplifyLine(osm.getPoints(nodeIndexes), SIMPLIFICATION_TOLERANCE_M) })
    }
  }
  return parts
}

const readHouseParts = (osm: OsmData): StreetPart[] => {
  const associatedStreets = new Map(
    osm
      .getRelations(['name'])
      .filter(({ tags }) => tags.type === 'associatedStreet' || tags.type === 'street')
      .flatMap(({ tags, members }) => members.map(({ type, ref }) => [getReference(type, ref), tags.name] as const)),
  )
  const parts: StreetPart[] = []
  for (const { reference, tags, point } of locateElements(osm, ['addr:housenumber'])) {
    const name = tags['addr:street'] ?? associatedStreets.get(reference) ?? tags['addr:place']
    if (name) {
      const houseNumbers = tags['addr:housenumber']?.split(';') ?? []
      parts.push(...houseNumbers.map((number) => ({ tags: { name }, points: [point], houseNumber: number.trim() })))
    }
  }
  return parts
}

const getPaddedBounds = ({ points }: StreetPart): Bounds => {
  const bounds = getBounds(points)
  const { west, south } = getBoundsAround({ lat: bounds.south, lon: bounds.west }, MAX_GAP_M / 2)
  const { east, north } = getBoundsAround({ lat: bounds.north, lon: bounds.east }, MAX_GAP_M / 2)
  return { west, south, east, north }
}

/** The point of `lines` that is nearest to their centre. A line may be a single point. */
const findMiddlePoint = (lines: LatLon[][]): LatLon => {
  const center = getCenter(lines.flat())
  return lines
    .flatMap((line) => line.map((start, index) => projectOnSegment(center, start, line[index + 1] ?? start)))
    .reduce((nearest, projection) => (projection.distanceM < nearest.distanceM ? projection : nearest)).point
}

const getImportance = (parts: StreetPart[], houseCount: number): number => {
  const { west, south, east, north } = getBounds(parts.flatMap(({ points }) => points))
  if (houseCount === 0 && getDistanceM({ lat: south, lon: west }, { lat: north, lon: east }) > MAX_STREET_EXTENT_M) {
    return 0
  }
  const roadPoints = parts.reduce(
    (maximum, { tags }) => Math.max(maximum, IMPORTANCE_BY_HIGHWAY[tags.highway ?? ''] ?? 0),
    0,
  )
  const housePoints = Math.min(MAX_HOUSE_POINTS, Math.floor(Math.log2(Math.max(1, houseCount))))
  return roadPoints > 0 ? roadPoints + housePoints : ADDRESS_STREET_FACTOR * housePoints
}

const createStreet = (parts: StreetPart[]): SearchFeature => {
  const lines = parts.filter(({ houseNumber }) => houseNumber === undefined).map(({ points }) => points)
  const houses = groupBy(parts, ({ houseNumber }) => houseNumber).flatMap(([{ houseNumber, points }]) =>
    houseNumber ? [{ number: houseNumber, point: points[0] }] : [],
  )
  // Often only some of a street's ways have the translations.
  const tags = parts.reduceRight<OsmTags>((mergedTags, part) => Object.assign(mergedTags, part.tags), {})
  return {
    category: 'street',
    importance: getImportance(parts, houses.length),
    point: findMiddlePoint(lines.length > 0 ? lines : parts.map(({ points }) => points)),
    name: localizeName(tags),
    ...listAliases(tags),
    lines,
    houses,
  }
}

/** Joins named ways and addresses into streets. Addresses whose street has no way form a street of their own. */
export const readStreets = (osm: OsmData, territory: Territory): SearchFeature[] => {
  const parts = [...readWayParts(osm), ...readHouseParts(osm)].filter(
    ({ points }) => getTerritoryStatus(territory, points[points.length >> 1]) === 'accessible',
  )
  const streets = groupBy(parts, ({ tags }) => splitWords(tags.name ?? localizeName(tags)?.ka ?? '').join(' '))
    .flatMap((group) => clusterByBounds(group, getPaddedBounds))
    .map(createStreet)
  return mergeAddressStreets(streets)
}
