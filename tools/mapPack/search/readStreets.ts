import { type Bounds, getBounds, getBoundsAround } from '../../../mobile/domain/geo/bounds'
import { getDistanceM } from '../../../mobile/domain/geo/distance'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { projectOnSegment } from '../../../mobile/domain/geo/segment'
import { splitWords } from '../../../mobile/domain/mapSearch/foldText'
import { getTerritoryStatus, type Territory } from '../../../mobile/domain/routing/territory'
import { groupBy } from '../groupBy'
import { localizeName } from '../localizeName'
import { getCenter } from '../osm/locateElements'
import type { OsmData } from '../osm/OsmData'
import type { OsmTags } from '../osm/OsmElement'
import { clusterByBounds } from './createSpatialLookup'
import { listAliases } from './listAliases'
import { mergeAddressStreets } from './mergeAddressStreets'
import { IMPORTANCE_BY_HIGHWAY, readStreetParts, type StreetPart } from './readStreetParts'
import type { Street } from './SearchFeature'

/** Ways and houses of one name belong to one street while they are at most this far apart. */
const MAX_GAP_M = 700
const MAX_HOUSE_POINTS = 6
/** A street without ways has only its houses to show its importance. */
const ADDRESS_STREET_FACTOR = 5
/** A longer road connects towns, and its middle is nobody's destination. */
const MAX_STREET_EXTENT_M = 12_000

/** A name in a script that search does not read, such as Armenian, has no words and is its own key. */
const getNameKey = ({ tags }: StreetPart): string => {
  const name = tags.name ?? localizeName(tags)?.ka ?? ''
  return splitWords(name).join(' ') || name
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

const createStreet = (parts: StreetPart[]): Street => {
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
export const readStreets = (osm: OsmData, territory: Territory): Street[] => {
  const parts = readStreetParts(osm).filter(
    ({ points }) => getTerritoryStatus(territory, points[points.length >> 1]) === 'accessible',
  )
  const streets = groupBy(parts, getNameKey)
    .flatMap((group) => clusterByBounds(group, getPaddedBounds))
    .map(createStreet)
  return mergeAddressStreets(streets)
}
