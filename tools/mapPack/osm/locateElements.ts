import { getBounds } from '../../../mobile/domain/geo/bounds'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import type { OsmData } from './OsmData'
import type { OsmMember, OsmTags } from './OsmElement'

export interface LocatedElement {
  /** Such as `way/42`. */
  reference: string
  tags: OsmTags
  point: LatLon
}

export const getReference = (type: OsmMember['type'], id: number): string => `${type}/${id}`

export const getCenter = (points: LatLon[]): LatLon => {
  const { west, south, east, north } = getBounds(points)
  return { lat: (south + north) / 2, lon: (west + east) / 2 }
}

/** The nodes, ways and multipolygons that have any of `keys`, each at the centre of its bounds. */
export function* locateElements(osm: OsmData, keys: string[]): Generator<LocatedElement> {
  for (const { id, tags, lat, lon } of osm.getNodes(keys)) {
    yield { reference: getReference('node', id), tags, point: { lat, lon } }
  }
  for (const { id, tags, nodeIndexes } of osm.getWays(keys)) {
    yield { reference: getReference('way', id), tags, point: getCenter(osm.getPoints(nodeIndexes)) }
  }
  for (const { id, tags, members } of osm.getRelations(keys).filter(({ tags }) => tags.type === 'multipolygon')) {
    const points = members
      .filter(({ type }) => type === 'way')
      .flatMap(({ ref }) => osm.getPoints(osm.findWay(ref)?.nodeIndexes ?? []))
    if (points.length > 0) {
      yield { reference: getReference('relation', id), tags, point: getCenter(points) }
    }
  }
}
