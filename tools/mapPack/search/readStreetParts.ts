import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { getReference, locateElements } from '../osm/locateElements'
import type { OsmData } from '../osm/OsmData'
import type { OsmTags } from '../osm/OsmElement'
import { simplifyLine } from '../simplifyLine'

const SIMPLIFICATION_TOLERANCE_M = 5

/** A way of any other `highway` value is not a street. */
export const IMPORTANCE_BY_HIGHWAY: Record<string, number | undefined> = {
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

/** A way, or a house that names the street. */
export interface StreetPart {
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

export const readStreetParts = (osm: OsmData): StreetPart[] => [...readWayParts(osm), ...readHouseParts(osm)]
