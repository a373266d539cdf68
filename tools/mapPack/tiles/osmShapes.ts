import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { type AreaRings, assembleRings } from '../osm/assembleRings'
import type { OsmData } from '../osm/OsmData'
import type { OsmTags } from '../osm/OsmElement'
import { locateElements } from '../osm/locateElements'
import type { TagClassifier } from './createTagClassifier'

interface Classified<Kind> {
  kind: Kind
  tags: OsmTags
}

/** The closed ways and multipolygons that have a kind. A multipolygon that the extract's edge has broken is skipped. */
export function* readAreas<Kind>(
  osm: OsmData,
  { keys, findKind }: TagClassifier<Kind>,
): Generator<Classified<Kind> & { rings: AreaRings }> {
  for (const { tags, nodeIndexes } of osm.getWays(keys)) {
    const kind = findKind(tags)
    if (kind && nodeIndexes.length > 3 && nodeIndexes[0] === nodeIndexes.at(-1)) {
      yield { kind, tags, rings: { outerRings: [osm.getPoints(nodeIndexes)], innerRings: [] } }
    }
  }
  for (const relation of osm.getRelations(keys)) {
    const kind = relation.tags.type === 'multipolygon' && findKind(relation.tags)
    const rings = kind && assembleRings(osm, relation)
    if (rings) {
      yield { kind, tags: relation.tags, rings }
    }
  }
}

/** The nodes that have a kind, and the centres of such ways and multipolygons. */
export function* readPoints<Kind>(
  osm: OsmData,
  classifier: TagClassifier<Kind>,
): Generator<Classified<Kind> & { point: LatLon }> {
  for (const { tags, point } of locateElements(osm, classifier.keys)) {
    const kind = classifier.findKind(tags)
    if (kind) {
      yield { kind, tags, point }
    }
  }
}
